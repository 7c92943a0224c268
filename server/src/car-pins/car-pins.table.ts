import { jsonb, pgTable, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../database/columns.js';
import { users } from '../users/users.table.js';
import type { CarPin } from './car-pins.dto.js';

export const carPins = pgTable('car_pins', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  /** Null once cleared. The row stays so that an older pin from another phone cannot return. */
  pin: jsonb().$type<CarPin>(),
  changedAt: timestamptz().notNull(),
});

export type CarPinRecord = typeof carPins.$inferSelect;
