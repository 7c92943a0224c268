import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../common/cursor.js';
import { idSchema, timestampSchema } from '../common/schemas.js';
import { articleTopicEnum } from './news.table.js';

const tagSchema = z.enum([...articleTopicEnum.enumValues, 'videos']);

export const newsQuerySchema = pageQuerySchema.extend({
  tag: tagSchema.optional(),
  horseId: idSchema.optional(),
});

export const articleSchema = z
  .object({
    id: idSchema,
    type: z.enum(['article', 'video']),
    tags: z.array(tagSchema),
    title: z.string(),
    summary: z.string(),
    body: z.string().describe('Markdown. Lists include it, so that each item is readable offline'),
    imageUrl: z.string().nullable(),
    videoUrl: z.string().nullable(),
    shareUrl: z.string().describe('A web page for people who do not have the app'),
    horses: z.array(z.object({ id: idSchema, name: z.string(), photoUrl: z.string().nullable() })),
    publishedAt: timestampSchema,
  })
  .meta({ id: 'Article' });

export const articlePageSchema = createPageSchema(articleSchema, 'ArticlePage');

export type NewsQuery = z.infer<typeof newsQuerySchema>;
export type ArticleResponse = z.infer<typeof articleSchema>;
