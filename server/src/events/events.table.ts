import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../database/columns.js';
import { media } from '../media/media.table.js';
import { pois } from '../venue/pois.table.js';

export const events = pgTable(
  'events',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    description: text().notNull().default(''),
    imageId: uuid().references(() => media.id),
    gatesOpenAt: timestamptz().notNull(),
    startsAt: timestamptz().notNull(),
    endsAt: timestamptz().notNull(),
    onSale: boolean().notNull(),
  },
  (table) => [index().on(table.endsAt)],
);

export const ticketTypes = pgTable(
  'ticket_types',
  {
    id: uuid().primaryKey().defaultRandom(),
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    description: text().notNull().default(''),
    /** As printed on the ticket: 114. */
    section: text().notNull(),
    seatPoiId: text()
      .notNull()
      .references(() => pois.id),
    gatePoiId: text()
      .notNull()
      .references(() => pois.id),
    isStanding: boolean().notNull().default(false),
    /** Wheelchair and companion seats. */
    isAccessible: boolean().notNull().default(false),
    priceCents: integer().notNull(),
    /** The counts of this type's seats rows, kept here so that reads do not count a section. */
    capacity: integer().notNull().default(0),
    soldCount: integer().notNull().default(0),
  },
  (table) => [
    index().on(table.eventId),
    check('ticket_types_not_oversold', sql`${table.soldCount} between 0 and ${table.capacity}`),
  ],
);

export type Event = typeof events.$inferSelect;
export type TicketType = typeof ticketTypes.$inferSelect;
