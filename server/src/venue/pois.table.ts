import { boolean, doublePrecision, integer, pgEnum, pgTable, text } from 'drizzle-orm/pg-core';
import { POI_TYPES } from './import/venue-file.schema.js';

export const poiTypeEnum = pgEnum('poi_type', POI_TYPES);

export const pois = pgTable('pois', {
  id: text().primaryKey(),
  type: poiTypeEnum().notNull(),
  name: text().notNull(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  level: integer().notNull(),
  open: boolean().notNull().default(true),
  /** Only a parking lot can be full. */
  full: boolean().notNull().default(false),
  /** No longer in the venue file. The row stays, closed, because past records refer to it. */
  isRetired: boolean().notNull().default(false),
});

export type Poi = typeof pois.$inferSelect;
