import { z } from 'zod';
import { createTextSchema, idSchema, scheduledTimestampSchema } from '../common/schemas.js';
import { createStaffListSchema, staffListQuerySchema } from '../common/staff-list.js';
import { articleTopicEnum } from './news.table.js';

const statusSchema = z.enum(['draft', 'scheduled', 'published']);

const articleFieldsSchema = z.object({
  title: createTextSchema(1, 120),
  summary: createTextSchema(0, 240),
  body: createTextSchema(0, 20_000).describe('Markdown'),
  topics: z.array(z.enum(articleTopicEnum.enumValues)).max(articleTopicEnum.enumValues.length),
  imageId: idSchema,
  videoId: idSchema.nullable(),
  horseIds: z.array(idSchema).max(30),
  publishedAt: scheduledTimestampSchema.nullable().describe('Null for a draft'),
});

export const articleChangesSchema = articleFieldsSchema
  .refine(({ body, videoId }) => body || videoId, {
    path: ['body'],
    error: 'required unless videoId is set',
  })
  .refine(({ topics, videoId }) => topics.length > 0 || videoId, {
    path: ['topics'],
    error: 'needs at least 1 item unless videoId is set',
  })
  .meta({ id: 'StaffArticleChanges' });

export const staffArticleSchema = articleFieldsSchema
  .extend({ id: idSchema, status: statusSchema })
  .meta({ id: 'StaffArticle' });

export const staffArticleListSchema = createStaffListSchema(staffArticleSchema, 'StaffArticleList');

export const staffArticleQuerySchema = staffListQuerySchema.extend({
  status: statusSchema.optional(),
});

export type ArticleStatus = z.infer<typeof statusSchema>;
export type ArticleChanges = z.infer<typeof articleChangesSchema>;
export type StaffArticle = z.infer<typeof staffArticleSchema>;
export type StaffArticleQuery = z.infer<typeof staffArticleQuerySchema>;
