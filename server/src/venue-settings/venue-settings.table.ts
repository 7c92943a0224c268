import { sql } from 'drizzle-orm';
import { boolean, check, doublePrecision, integer, pgTable, text } from 'drizzle-orm/pg-core';

export const venueSettings = pgTable(
  'venue_settings',
  {
    /** Always true: the primary key limits the table to one row. */
    isSingleton: boolean().primaryKey().default(true),
    name: text().notNull(),
    timeZone: text().notNull(),
    /** 600 is 6%, and 887.5 is 8.875%. */
    taxRateBasisPoints: doublePrecision().notNull(),
    alcoholMinimumAge: integer().notNull(),
    emergencyPhone: text().notNull(),
    flagshipRaceName: text(),
    wagerPartnerName: text(),
    /** The partner's race page, with {date} and {race} placeholders. */
    wagerUrlTemplate: text(),
    wagerMinimumAge: integer().notNull(),
    gamblingHelplinePhone: text(),
  },
  (table) => [check('venue_settings_single_row', sql`${table.isSingleton}`)],
);

export type VenueSettings = Omit<typeof venueSettings.$inferSelect, 'isSingleton'>;
