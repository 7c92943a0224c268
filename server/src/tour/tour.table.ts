import { boolean, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../database/columns.js';
import { users } from '../users/users.table.js';
import { pois } from '../venue/pois.table.js';

export const tourVisits = pgTable(
  'tour_visits',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    landmarkPoiId: text()
      .notNull()
      .references(() => pois.id),
    /** False once undone. The row stays so that an older visit from another phone cannot return. */
    visited: boolean().notNull(),
    /** The time of the visit, or of its undoing. */
    changedAt: timestamptz().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.landmarkPoiId] })],
);

export type TourVisit = typeof tourVisits.$inferSelect;
