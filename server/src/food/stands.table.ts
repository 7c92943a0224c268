import { boolean, index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { media } from '../media/media.table.js';
import { pois } from '../venue/pois.table.js';

export const allergenEnum = pgEnum('allergen', [
  'egg',
  'fish',
  'milk',
  'peanut',
  'sesame',
  'shellfish',
  'soy',
  'tree_nut',
  'wheat',
]);

/** Every concession POI is a stand, and holds its open state. A row exists once a wait is set. */
export const standWaits = pgTable('stand_waits', {
  standPoiId: text()
    .primaryKey()
    .references(() => pois.id, { onDelete: 'cascade' }),
  waitMinutes: integer().notNull(),
});

export const menuItems = pgTable(
  'menu_items',
  {
    id: uuid().primaryKey().defaultRandom(),
    idempotencyKey: uuid().unique(),
    standPoiId: text()
      .notNull()
      .references(() => pois.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    description: text().notNull().default(''),
    category: text().notNull(),
    imageId: uuid().references(() => media.id),
    priceCents: integer().notNull(),
    available: boolean().notNull().default(true),
    ageRestricted: boolean().notNull().default(false),
    allergens: allergenEnum().array().notNull().default([]),
    /** Ascending. A category appears where its first item does. */
    sortOrder: integer().notNull().default(0),
  },
  (table) => [index().on(table.standPoiId, table.sortOrder)],
);

export type MenuItem = typeof menuItems.$inferSelect;
export type NewMenuItem = typeof menuItems.$inferInsert;
