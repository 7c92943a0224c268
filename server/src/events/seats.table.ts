import { sql } from 'drizzle-orm';
import { index, integer, pgEnum, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../database/columns.js';
import { purchases } from '../purchases/purchases.table.js';
import { ticketTypes } from './events.table.js';

/** A removed seat keeps its row, with a negative sortOrder, because a void ticket can refer to it. */
export const seatStateEnum = pgEnum('seat_state', ['free', 'held', 'sold', 'removed']);

/** One row per unit of capacity. A standing area's rows have no row name or seat number. */
export const seats = pgTable(
  'seats',
  {
    id: uuid().primaryKey().defaultRandom(),
    ticketTypeId: uuid()
      .notNull()
      .references(() => ticketTypes.id, { onDelete: 'cascade' }),
    /** Best seat first. Two seats are side by side exactly when their values differ by 1. */
    sortOrder: integer().notNull(),
    row: text(),
    seat: text(),
    state: seatStateEnum().notNull().default('free'),
    purchaseId: uuid().references(() => purchases.id),
    /** A held seat counts as free from this time, whether or not its state was updated. */
    heldUntil: timestamptz(),
  },
  (table) => [
    unique().on(table.ticketTypeId, table.sortOrder),
    index('seats_free_index')
      .on(table.ticketTypeId, table.sortOrder)
      .where(sql`${table.state} = 'free'`),
    index('seats_held_index')
      .on(table.ticketTypeId, table.heldUntil)
      .where(sql`${table.state} = 'held'`),
    index()
      .on(table.purchaseId)
      .where(sql`${table.purchaseId} is not null`),
  ],
);

export type Seat = typeof seats.$inferSelect;
