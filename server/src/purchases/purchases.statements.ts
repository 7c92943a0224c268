import { and, count, eq, gt } from 'drizzle-orm';
import { bindParameter, prepareStatement } from '../database/prepared-statement.js';
import { purchases } from './purchases.table.js';

const hasPurchaseId = eq(purchases.id, bindParameter('purchaseId'));
const hasUserId = eq(purchases.userId, bindParameter('userId'));

export const insertPurchase = prepareStatement('insert_purchase', (transaction) =>
  transaction
    .insert(purchases)
    .values({
      userId: bindParameter('userId'),
      idempotencyKey: bindParameter('idempotencyKey'),
      kind: bindParameter('kind'),
      description: bindParameter('description'),
      totalCents: bindParameter('totalCents'),
      taxCents: bindParameter('taxCents'),
      createdAt: bindParameter('createdAt'),
      expiresAt: bindParameter('expiresAt'),
    })
    .returning(),
);

export const findPurchase = prepareStatement('find_purchase', (transaction) =>
  transaction.select().from(purchases).where(hasPurchaseId),
);

export const lockPurchase = prepareStatement('lock_purchase', (transaction) =>
  transaction.select().from(purchases).where(hasPurchaseId).for('no key update'),
);

export const findByIdempotencyKey = prepareStatement('find_purchase_by_key', (transaction) =>
  transaction
    .select()
    .from(purchases)
    .where(and(hasUserId, eq(purchases.idempotencyKey, bindParameter('idempotencyKey')))),
);

export const countFailedSince = prepareStatement('count_failed_purchases', (transaction) =>
  transaction
    .select({ failedCount: count() })
    .from(purchases)
    .where(
      and(
        hasUserId,
        eq(purchases.state, 'failed'),
        gt(purchases.createdAt, bindParameter('since')),
      ),
    ),
);

export const cancelPendingPurchases = prepareStatement('cancel_pending_purchases', (transaction) =>
  transaction
    .update(purchases)
    .set({ state: 'failed', failureReason: 'cancelled' })
    .where(
      and(hasUserId, eq(purchases.kind, bindParameter('kind')), eq(purchases.state, 'pending')),
    )
    .returning(),
);

export const attachPayment = prepareStatement('attach_payment', (transaction) =>
  transaction
    .update(purchases)
    .set({ paymentRef: bindParameter('paymentRef'), checkoutUrl: bindParameter('checkoutUrl') })
    .where(hasPurchaseId)
    .returning(),
);

export const markPaid = prepareStatement('mark_purchase_paid', (transaction) =>
  transaction
    .update(purchases)
    .set({
      state: 'paid',
      failureReason: null,
      paymentRef: bindParameter('paymentRef'),
      settledAt: bindParameter('settledAt'),
    })
    .where(hasPurchaseId)
    .returning(),
);
