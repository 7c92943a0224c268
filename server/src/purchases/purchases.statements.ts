import { and, eq, gt, or } from 'drizzle-orm';
import { bindParameter, prepareStatement } from '../database/prepared-statement.js';
import { purchases } from './purchases.table.js';

const hasPurchaseId = eq(purchases.id, bindParameter('purchaseId'));
const hasUserId = eq(purchases.userId, bindParameter('userId'));

export const insertPurchase = prepareStatement('insert_purchase', (transaction) =>
  transaction
    .insert(purchases)
    .values({
      id: bindParameter('id'),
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

export const findCheckoutHistory = prepareStatement('find_checkout_history', (transaction) =>
  transaction
    .select({
      id: purchases.id,
      idempotencyKey: purchases.idempotencyKey,
      kind: purchases.kind,
      state: purchases.state,
    })
    .from(purchases)
    .where(
      and(
        hasUserId,
        or(
          eq(purchases.idempotencyKey, bindParameter('idempotencyKey')),
          eq(purchases.state, 'pending'),
          and(eq(purchases.state, 'failed'), gt(purchases.createdAt, bindParameter('failedSince'))),
        ),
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
