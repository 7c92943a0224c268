import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { media } from '../media/media.table.js';

export const horses = pgTable(
  'horses',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    /** Stored instead of the age, which rises for every Thoroughbred on 1 January. */
    foalingYear: integer(),
    /** Coat and sex, as a program prints them: Bay colt. */
    description: text().notNull().default(''),
    sire: text().notNull().default(''),
    dam: text().notNull().default(''),
    trainer: text().notNull().default(''),
    jockey: text().notNull().default(''),
    /** Qualifying points for the flagship race. A horse with any is a contender. */
    points: integer().notNull().default(0),
    photoId: uuid().references(() => media.id),
    idempotencyKey: uuid().unique(),
  },
  (table) => [
    uniqueIndex('horses_name_unique').on(sql`lower(${table.name})`),
    index().on(table.points),
  ],
);

export type Horse = typeof horses.$inferSelect;
export type NewHorse = typeof horses.$inferInsert;
