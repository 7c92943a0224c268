import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { bytea } from '../database/columns.js';
import { users } from '../users/users.table.js';

export const media = pgTable(
  'media',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Set for a visitor's upload, which GET /media/:id never serves. */
    ownerId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    contentType: text().notNull(),
    byteLength: integer().notNull(),
    content: bytea().notNull(),
  },
  (table) => [index().on(table.ownerId)],
);

export type NewMedia = Omit<typeof media.$inferInsert, 'byteLength'>;
