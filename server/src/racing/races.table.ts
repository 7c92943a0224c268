import {
  boolean,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { timestamptz } from '../database/columns.js';
import { horses } from './horses.table.js';

export const raceStatusEnum = pgEnum('race_status', ['upcoming', 'off', 'official', 'cancelled']);

export const races = pgTable(
  'races',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** The venue date of the card. The postTime of a night card's last races can be on the next. */
    date: date().notNull(),
    number: integer().notNull(),
    postTime: timestamptz().notNull(),
    name: text().notNull().default(''),
    distance: text().notNull().default(''),
    surface: text().notNull().default(''),
    /** Fast, muddy, firm, yielding and so on. */
    trackCondition: text().notNull().default(''),
    purseDollars: integer(),
    status: raceStatusEnum().notNull().default('upcoming'),
    remindedAt: timestamptz(),
    idempotencyKey: uuid().unique(),
  },
  (table) => [
    unique('races_number_unique').on(table.date, table.number),
    index().on(table.postTime),
  ],
);

export const entries = pgTable(
  'entries',
  {
    id: uuid().primaryKey().defaultRandom(),
    raceId: uuid()
      .notNull()
      .references(() => races.id, { onDelete: 'cascade' }),
    programNumber: text().notNull(),
    horseId: uuid()
      .notNull()
      .references(() => horses.id),
    jockey: text().notNull().default(''),
    trainer: text().notNull().default(''),
    morningLine: text(),
    scratched: boolean().notNull().default(false),
    /** A reserve that runs only if another entry is scratched. */
    alsoEligible: boolean().notNull().default(false),
    /** Staff turned alsoEligible off, which an import must not undo. */
    drawnIn: boolean().notNull().default(false),
    /** Entries in a dead heat share a position. Published only while the race is official. */
    finishPosition: integer(),
    idempotencyKey: uuid().unique(),
  },
  (table) => [
    unique('entries_program_number_unique').on(table.raceId, table.programNumber),
    unique('entries_horse_unique').on(table.horseId, table.raceId),
  ],
);

export const picks = pgTable(
  'picks',
  {
    id: uuid().primaryKey().defaultRandom(),
    raceId: uuid()
      .notNull()
      .references(() => races.id, { onDelete: 'cascade' }),
    analyst: text().notNull(),
    /** Three entry ids in the analyst's order, so a corrected program number changes no pick. */
    selections: uuid().array().notNull(),
    comment: text().notNull().default(''),
    idempotencyKey: uuid().unique(),
  },
  (table) => [unique('picks_analyst_unique').on(table.raceId, table.analyst)],
);

export type Race = typeof races.$inferSelect;
export type NewRace = typeof races.$inferInsert;
export type Entry = typeof entries.$inferSelect;
export type NewEntry = typeof entries.$inferInsert;
export type ExpertPick = typeof picks.$inferSelect;
export type NewExpertPick = typeof picks.$inferInsert;
