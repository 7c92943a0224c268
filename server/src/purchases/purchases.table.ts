import { index, integer, pgEnum, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../database/columns.js';
import { users } from '../users/users.table.js';

export const purchaseKindEnum = pgEnum('purchase_kind', ['ticket', 'food']);

export const purchaseStateEnum = pgEnum('purchase_state', [
  'pending',
  'paid',
  'failed',
  'refunded',
]);

export const failureReasonEnum = pgEnum('failure_reason', ['cancelled', 'declined', 'expired']);

export const purchases = pgTable(
  'purchases',
  {
    /** Also the payment's reference at the gateway. */
    id: uuid().primaryKey().defaultRandom(),
    /** Null after account deletion, which keeps the totals. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    idempotencyKey: uuid().notNull(),
    kind: purchaseKindEnum().notNull(),
    description: text().notNull(),
    totalCents: integer().notNull(),
    taxCents: integer().notNull(),
    currency: text().notNull().default('USD'),
    state: purchaseStateEnum().notNull().default('pending'),
    failureReason: failureReasonEnum(),
    /** A sentence for the visitor. */
    refundReason: text(),
    /** The gateway's own id of the payment. */
    paymentRef: text(),
    checkoutUrl: text(),
    createdAt: timestamptz().notNull(),
    expiresAt: timestamptz().notNull(),
    /** Null while money can still move: the payment is open, or its refund is not yet confirmed. */
    settledAt: timestamptz(),
  },
  (table) => [
    unique().on(table.userId, table.idempotencyKey),
    index().on(table.createdAt, table.id),
  ],
);

export type Purchase = typeof purchases.$inferSelect;
export type NewPurchase = typeof purchases.$inferInsert;
export type PurchaseKind = Purchase['kind'];
export type FailureReason = (typeof failureReasonEnum.enumValues)[number];
