import { index, integer, jsonb, pgEnum, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../database/columns.js';
import { purchases } from '../purchases/purchases.table.js';
import { users } from '../users/users.table.js';
import { pois } from '../venue/pois.table.js';

export const foodOrderStateEnum = pgEnum('food_order_state', [
  'placed',
  'preparing',
  'ready',
  'collected',
  'cancelled',
]);

/** A copy of a menu item as it was sold, so a later menu edit changes no order. */
export interface OrderLine {
  menuItemId: string;
  name: string;
  imageId: string | null;
  quantity: number;
  unitPriceCents: number;
  ageRestricted: boolean;
}

/** What a food purchase asked for. It becomes an order only when its payment is verified. */
export const foodReservations = pgTable('food_reservations', {
  purchaseId: uuid()
    .primaryKey()
    .references(() => purchases.id),
  standPoiId: text().notNull(),
  lines: jsonb().$type<OrderLine[]>().notNull(),
});

export const foodOrders = pgTable(
  'food_orders',
  {
    /** Also the id of the purchase that paid for it. */
    id: uuid()
      .primaryKey()
      .references(() => purchases.id),
    number: integer().notNull().generatedAlwaysAsIdentity({ startWith: 1001 }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    standPoiId: text()
      .notNull()
      .references(() => pois.id),
    lines: jsonb().$type<OrderLine[]>().notNull(),
    pickupCode: text().notNull(),
    state: foodOrderStateEnum().notNull().default('placed'),
    placedAt: timestamptz().notNull(),
    estimatedReadyAt: timestamptz().notNull(),
    preparingAt: timestamptz(),
    readyAt: timestamptz(),
    collectedAt: timestamptz(),
    cancelledAt: timestamptz(),
    /** The end of the business day on which it was placed. */
    closesAt: timestamptz().notNull(),
  },
  (table) => [
    index().on(table.userId, table.number),
    index().on(table.closesAt, table.standPoiId, table.state),
    index().on(table.state),
    // Unique for the whole day, so an undone collection cannot collide with a newer order.
    unique().on(table.standPoiId, table.closesAt, table.pickupCode),
  ],
);

export type FoodOrder = typeof foodOrders.$inferSelect;
export type NewFoodOrder = typeof foodOrders.$inferInsert;
export type FoodOrderState = FoodOrder['state'];
export type FoodReservation = typeof foodReservations.$inferSelect;

/** The states in which a stand still owes the visitor their food. */
export const ACTIVE_ORDER_STATES: FoodOrderState[] = ['placed', 'preparing', 'ready'];
