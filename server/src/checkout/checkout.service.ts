import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { UnauthorizedProblem } from '../auth/unauthorized.problem.js';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../common/time.js';
import { Clock } from '../config/clock.js';
import { Database, type Transaction } from '../database/database.js';
import { ConflictProblem, ProblemException } from '../http/problem.js';
import { PaymentGateway } from '../purchases/payment-gateway.js';
import type { Price } from '../purchases/pricing.js';
import { type CheckoutValues, PurchasesRepository } from '../purchases/purchases.repository.js';
import type { Purchase, PurchaseKind } from '../purchases/purchases.table.js';
import { UsersRepository } from '../users/users.repository.js';
import { FulfilmentRegistry } from './fulfilment-registry.js';
import { SettlementService } from './settlement.service.js';

const CHECKOUT_DURATION_MS = 10 * MINUTE_MS;
const MAX_FAILED_CHECKOUTS_PER_HOUR = 30;

interface CheckoutRequest<Goods> {
  userId: string;
  idempotencyKey: string;
  kind: PurchaseKind;
  findGoods: (transaction: Transaction) => Promise<Goods>;
  /** Validates and prices the goods. Throws a ProblemException when they cannot be sold. */
  createQuote: (goods: Goods) => Price & { description: string };
  /** Reserves the goods for the new purchase. Throwing rolls the purchase back. */
  reserveGoods: (transaction: Transaction, purchase: CheckoutValues) => Promise<void>;
}

@Injectable()
export class CheckoutService {
  constructor(
    private readonly database: Database,
    private readonly users: UsersRepository,
    private readonly purchases: PurchasesRepository,
    private readonly fulfilments: FulfilmentRegistry,
    private readonly settlement: SettlementService,
    private readonly gateway: PaymentGateway,
    private readonly clock: Clock,
  ) {}

  /** Creates a pending purchase and its payment, or resumes the one with this idempotency key. */
  async startCheckout<Goods>(request: CheckoutRequest<Goods>): Promise<Purchase> {
    this.gateway.assertConfigured();
    const purchase = await this.database.transaction((transaction) =>
      this.findOrCreatePurchase(transaction, request),
    );
    if (purchase.state !== 'pending' || purchase.checkoutUrl) return purchase;

    const { id: paymentRef, checkoutUrl } = await this.gateway
      .createPayment(purchase)
      .catch(async (error: unknown) => {
        await this.abandonCheckout(purchase.id);
        throw error;
      });
    return this.purchases.attachPayment(this.database, purchase.id, { paymentRef, checkoutUrl });
  }

  /** Releases the goods at once. The payment can still complete, so reconciliation continues. */
  cancelCheckout(purchaseId: string): Promise<Purchase> {
    return this.database.transaction(async (transaction) => {
      const purchase = await this.purchases.lockPurchase(transaction, purchaseId);
      if (purchase.state !== 'pending') return purchase;
      await this.releasePurchase(transaction, purchase);
      return this.purchases.updatePurchase(transaction, purchaseId, {
        state: 'failed',
        failureReason: 'cancelled',
      });
    });
  }

  /** Releases the goods and the idempotency key, so that a retry starts a new checkout. */
  private abandonCheckout(purchaseId: string): Promise<void> {
    return this.database.transaction(async (transaction) => {
      const purchase = await this.purchases.lockPurchase(transaction, purchaseId);
      // A concurrent repeat of the request can have created the payment.
      if (purchase.state !== 'pending' || purchase.checkoutUrl) return;
      await this.releasePurchase(transaction, purchase);
      await this.purchases.updatePurchase(transaction, purchaseId, {
        state: 'failed',
        failureReason: 'cancelled',
        idempotencyKey: randomUUID(),
      });
    });
  }

  private async findOrCreatePurchase<Goods>(
    transaction: Transaction,
    { userId, idempotencyKey, kind, findGoods, createQuote, reserveGoods }: CheckoutRequest<Goods>,
  ): Promise<Purchase> {
    const anHourAgo = addMilliseconds(this.clock.getTime(), -HOUR_MS);
    const [user, history, goods] = await Promise.all([
      this.users.lockUser(transaction, userId),
      this.purchases.findCheckoutHistory(transaction, userId, idempotencyKey, anHourAgo),
      findGoods(transaction),
    ]);
    if (!user) throw new UnauthorizedProblem();
    // PostgreSQL returns a UUID in lower case.
    const existing = history.find(
      (purchase) => purchase.idempotencyKey === idempotencyKey.toLowerCase(),
    );
    if (existing && existing.kind !== kind) {
      throw new ConflictProblem('idempotency_key_reused', 'Start the checkout again.');
    }
    if (existing) return this.purchases.lockPurchase(transaction, existing.id);

    assertWithinRateLimit(history.filter(({ state }) => state === 'failed').length);
    const quote = createQuote(goods);
    // An account has one open checkout per kind, so it cannot hold more than one order's goods.
    if (history.some(({ state }) => state === 'pending')) {
      await this.cancelPendingPurchases(transaction, userId, kind);
    }
    const now = this.clock.getTime();
    const values: CheckoutValues = {
      ...quote,
      id: randomUUID(),
      userId,
      idempotencyKey,
      kind,
      createdAt: now,
      expiresAt: addMilliseconds(now, CHECKOUT_DURATION_MS),
    };
    const [purchase] = await Promise.all([
      this.purchases.insertPurchase(transaction, values),
      this.settlement.scheduleReconciliation(transaction, values.id),
      reserveGoods(transaction, values),
    ]);
    return purchase;
  }

  private async cancelPendingPurchases(
    transaction: Transaction,
    userId: string,
    kind: PurchaseKind,
  ): Promise<void> {
    const cancelledPurchases = await this.purchases.cancelPendingPurchases(
      transaction,
      userId,
      kind,
    );
    for (const purchase of cancelledPurchases) await this.releasePurchase(transaction, purchase);
  }

  private async releasePurchase(transaction: Transaction, purchase: Purchase): Promise<void> {
    await this.fulfilments.getFulfilment(purchase.kind).releaseReservation(transaction, purchase);
    await this.settlement.scheduleReconciliation(transaction, purchase.id, 0);
  }
}

/** Each checkout opens a gateway payment, so an unlimited account could test stolen cards. */
function assertWithinRateLimit(failedCount: number): void {
  if (failedCount < MAX_FAILED_CHECKOUTS_PER_HOUR) return;
  const detail = 'Too many checkouts were left unpaid. Try again in an hour.';
  throw new ProblemException(429, 'too_many_checkouts', detail);
}
