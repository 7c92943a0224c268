import { sql } from 'drizzle-orm';
import { index, integer, pgEnum, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../database/columns.js';
import { ticketTypes } from '../events/events.table.js';
import { seats } from '../events/seats.table.js';
import { purchases } from '../purchases/purchases.table.js';
import { users } from '../users/users.table.js';
import { pois } from '../venue/pois.table.js';

export const ticketStateEnum = pgEnum('ticket_state', [
  'active',
  'transfer_pending',
  'used',
  'void',
]);

/** What a ticket purchase asked for. It outlives the hold, so a late payment can be seated. */
export const ticketReservations = pgTable(
  'ticket_reservations',
  {
    purchaseId: uuid()
      .primaryKey()
      .references(() => purchases.id),
    ticketTypeId: uuid()
      .notNull()
      .references(() => ticketTypes.id),
    quantity: integer().notNull(),
  },
  (table) => [index().on(table.ticketTypeId)],
);

export const tickets = pgTable(
  'tickets',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Null after account deletion, which keeps the sold and admitted counts. */
    ownerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    purchaseId: uuid()
      .notNull()
      .references(() => purchases.id),
    ticketTypeId: uuid()
      .notNull()
      .references(() => ticketTypes.id),
    seatId: uuid()
      .notNull()
      .references(() => seats.id),
    /** Read through getTicketState, which applies transferExpiresAt. */
    state: ticketStateEnum().notNull().default('active'),
    transferExpiresAt: timestamptz(),
    entrySecret: text().notNull(),
    purchasedAt: timestamptz().notNull(),
    admittedAt: timestamptz(),
    admittedGatePoiId: text().references(() => pois.id),
  },
  (table) => [
    index().on(table.ownerId),
    index().on(table.purchaseId),
    // Deleting an unsold section checks this foreign key once per seat.
    index().on(table.seatId),
    index().on(table.ticketTypeId, table.state),
    uniqueIndex('tickets_one_per_seat_index')
      .on(table.seatId)
      .where(sql`${table.state} <> 'void'`),
  ],
);

export type Ticket = typeof tickets.$inferSelect;
export type TicketState = Ticket['state'];
export type TicketReservation = typeof ticketReservations.$inferSelect;
