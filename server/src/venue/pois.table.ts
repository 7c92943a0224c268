import { boolean, doublePrecision, integer, pgEnum, pgTable, text } from 'drizzle-orm/pg-core';

export const poiTypeEnum = pgEnum('poi_type', [
  'parking',
  'restroom',
  'atm',
  'wager_window',
  'concession',
  'landmark',
  'seat_section',
  'gate',
]);

export const pois = pgTable('pois', {
  id: text().primaryKey(),
  type: poiTypeEnum().notNull(),
  name: text().notNull(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  level: integer().notNull(),
  open: boolean().notNull().default(true),
});

export type Poi = typeof pois.$inferSelect;
