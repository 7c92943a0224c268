import { sql } from 'drizzle-orm';
import { boolean, check, integer, jsonb, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { media } from '../media/media.table.js';
import { CONNECTOR_TYPES, PATH_TYPES } from './import/venue-file.schema.js';
import type { VenueMap } from './import/venue-map.js';
import { pois } from './pois.table.js';

export type VenueGeometry = Omit<VenueMap, 'landmarks'>;

/** Only an import writes the geometry, and it is always read whole, so it is one document. */
export const venueMaps = pgTable(
  'venue_maps',
  {
    /** Always true: the primary key limits the table to one row. */
    isSingleton: boolean().primaryKey().default(true),
    geometry: jsonb().$type<VenueGeometry>().notNull(),
  },
  (table) => [check('venue_maps_single_row', sql`${table.isSingleton}`)],
);

export const pathTypeEnum = pgEnum('path_type', [...PATH_TYPES, ...CONNECTOR_TYPES]);

/** The walkways, stairs and elevators that staff can close. */
export const paths = pgTable('paths', {
  id: text().primaryKey(),
  name: text().notNull(),
  type: pathTypeEnum().notNull(),
  levels: integer().array().notNull(),
  accessible: boolean().notNull(),
  open: boolean().notNull().default(true),
});

export const landmarks = pgTable('landmarks', {
  poiId: text()
    .primaryKey()
    .references(() => pois.id),
  order: integer().notNull(),
  title: text().notNull(),
  story: text().notNull(),
  imageId: uuid()
    .notNull()
    .references(() => media.id),
  /** An import leaves such a landmark unchanged. */
  isEditedByStaff: boolean().notNull().default(false),
});

export type Path = typeof paths.$inferSelect;
export type Landmark = Omit<typeof landmarks.$inferSelect, 'isEditedByStaff'>;
