import { bigint, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { sessions } from '../auth/auth.table.js';
import { timestamptz } from '../database/columns.js';
import { transfers } from '../transfers/transfers.table.js';
import { users } from '../users/users.table.js';

export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Orders rows that share a createdAt. */
    sequenceNumber: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** A transfer's notification names the other party, so it is deleted with the transfer. */
    transferId: uuid().references(() => transfers.id, { onDelete: 'cascade' }),
    title: text().notNull(),
    body: text().notNull(),
    /** The app route that a tap opens: /orders/<id>. */
    path: text().notNull(),
    createdAt: timestamptz().notNull(),
    readAt: timestamptz(),
  },
  (table) => [index().on(table.userId, table.sequenceNumber), index().on(table.transferId)],
);

export const pushTokens = pgTable('push_tokens', {
  /** Signing out deletes the session, and with it the token. */
  sessionId: uuid()
    .primaryKey()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  token: text().notNull().unique(),
});

export type Notification = typeof notifications.$inferSelect;
export type PushToken = typeof pushTokens.$inferSelect;
