import { index, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../database/columns.js';
import { media } from '../media/media.table.js';
import { horses } from '../racing/horses.table.js';

/** The tags that staff choose. The fourth tag, `videos`, follows from videoId. */
export const articleTopicEnum = pgEnum('article_topic', ['news', 'horses', 'lifestyle']);

export const articles = pgTable(
  'articles',
  {
    id: uuid().primaryKey().defaultRandom(),
    title: text().notNull(),
    summary: text().notNull().default(''),
    /** Markdown. */
    body: text().notNull().default(''),
    topics: articleTopicEnum().array().notNull(),
    /** The cover, which is also a video's poster. */
    imageId: uuid()
      .notNull()
      .references(() => media.id),
    videoId: uuid().references(() => media.id),
    /** Null for a draft. Visitors see an article from this time. */
    publishedAt: timestamptz(),
    idempotencyKey: uuid().unique(),
  },
  (table) => [index().on(table.publishedAt, table.id)],
);

export const articleHorses = pgTable(
  'article_horses',
  {
    articleId: uuid()
      .notNull()
      .references(() => articles.id, { onDelete: 'cascade' }),
    horseId: uuid()
      .notNull()
      .references(() => horses.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.articleId, table.horseId] }), index().on(table.horseId)],
);

export type Article = typeof articles.$inferSelect;
export type NewArticle = typeof articles.$inferInsert;
