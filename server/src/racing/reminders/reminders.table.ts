import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../../database/columns.js';

/** One row per device, tied to no account, because guests also set reminders. */
export const reminderSubscriptions = pgTable(
  'reminder_subscriptions',
  {
    id: uuid().primaryKey().defaultRandom(),
    pushToken: text().notNull().unique(),
    raceIds: uuid().array().notNull(),
    horseIds: uuid().array().notNull(),
    updatedAt: timestamptz().notNull(),
  },
  (table) => [
    index().using('gin', table.raceIds),
    index().using('gin', table.horseIds),
    index().on(table.updatedAt),
  ],
);

export type ReminderSubscription = typeof reminderSubscriptions.$inferSelect;
