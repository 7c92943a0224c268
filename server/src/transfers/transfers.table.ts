import { index, pgEnum, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../database/columns.js';
import { events } from '../events/events.table.js';
import { tickets } from '../tickets/tickets.table.js';
import { users } from '../users/users.table.js';

export const transferStateEnum = pgEnum('transfer_state', [
  'pending',
  'accepted',
  'cancelled',
  'expired',
]);

export const transfers = pgTable(
  'transfers',
  {
    id: uuid().primaryKey().defaultRandom(),
    fromUserId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    idempotencyKey: uuid().notNull(),
    eventId: uuid()
      .notNull()
      .references(() => events.id),
    /** Has no foreign key, because the recipient needs no account until they accept. */
    toEmail: text().notNull(),
    note: text(),
    /** Read through getTransferState, which applies expiresAt and voided tickets. */
    state: transferStateEnum().notNull().default('pending'),
    createdAt: timestamptz().notNull(),
    expiresAt: timestamptz().notNull(),
  },
  (table) => [
    unique().on(table.fromUserId, table.idempotencyKey),
    index().on(table.fromUserId, table.createdAt),
    index().on(table.toEmail),
    index().on(table.eventId, table.state),
  ],
);

export const transferTickets = pgTable(
  'transfer_tickets',
  {
    transferId: uuid()
      .notNull()
      .references(() => transfers.id, { onDelete: 'cascade' }),
    ticketId: uuid()
      .notNull()
      .references(() => tickets.id),
  },
  (table) => [
    primaryKey({ columns: [table.transferId, table.ticketId] }),
    index().on(table.ticketId),
  ],
);

export type Transfer = typeof transfers.$inferSelect;
export type TransferState = Transfer['state'];
