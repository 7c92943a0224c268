import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { UnauthorizedProblem } from '../auth/unauthorized.problem.js';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../common/time.js';
import { Clock } from '../config/clock.js';
import { Database, type Transaction } from '../database/database.js';
import { GroupCommit, settleAll } from '../database/group-commit.js';
import { ConflictProblem, ProblemException } from '../http/problem.js';
import type { Price } from '../purchases/pricing.js';
import { type CheckoutValues, PurchasesRepository } from '../purchases/purchases.repository.js';
import type { Purchase, PurchaseKind } from '../purchases/purchases.table.js';
import { UsersRepository } from '../users/users.repository.js';
import { FulfilmentRegistry } from './fulfilment-registry.js';
import { SettlementService } from './settlement.service.js';

const CHECKOUT_DURATION_MS = 10 * MINUTE_MS;
const MAX_FAILED_CHECKOUTS_PER_HOUR = 30;

/** Its callbacks run again after a rollback of the transaction that it shared with others. */
export interface CheckoutRequest<Goods = unknown> {
  userId: string;
  idempotencyKey: string;
  kind: PurchaseKind;
  /** The ticket type or stand. Concurrent requests for the same one share a transaction. */
  goodsId: string;
  findGoods(transaction: Transaction): Promise<Goods>;
  /** Validates and prices the goods. Throws a ProblemException when they cannot be sold. */
  createQuote(goods: Goods): Price & { description: string };
  /** Reserves the goods for the new purchase. Throwing rolls the purchase back. */
  reserveGoods(transaction: Transaction, purchase: CheckoutValues): Promise<void>;
}

type CheckoutPlan =
  | { existing: Purchase }
  | { request: CheckoutRequest; values: CheckoutValues; isReplacement: boolean };

/** Creates a pending purchase with its reservation, and releases that reservation. */
@Injectable()
export class PendingPurchasesService {
  private readonly groupCommit: GroupCommit<CheckoutRequest, Purchase>;

  constructor(
    database: Database,
    private readonly users: UsersRepository,
    private readonly purchases: PurchasesRepository,
    private readonly fulfilments: FulfilmentRegistry,
    private readonly settlement: SettlementService,
    private readonly clock: Clock,
  ) {
    this.groupCommit = new GroupCommit(database, (transaction, requests) =>
      this.findOrCreatePurchases(transaction, requests),
    );
  }

  /** Returns the user's purchase with this idempotency key, or else a new one. */
  findOrCreatePurchase(request: CheckoutRequest): Promise<Purchase> {
    return this.groupCommit.commitItem(request.goodsId, request);
  }

  async releasePurchase(transaction: Transaction, purchase: Purchase): Promise<void> {
    await this.fulfilments.getFulfilment(purchase.kind).releaseReservation(transaction, purchase);
    await this.settlement.scheduleReconciliation(transaction, purchase.id, 0);
  }

  /** Locks users, then their purchases, then the goods: the order that settlement also follows. */
  private async findOrCreatePurchases(
    transaction: Transaction,
    requests: CheckoutRequest[],
  ): Promise<Purchase[]> {
    const userIds = requests.map(({ userId }) => userId);
    // The user's lock keeps two of their checkouts apart only when the transactions differ.
    if (new Set(userIds).size < userIds.length) throw new Error('Expected distinct userIds');
    const lockedUserIds = await this.users.lockUsers(transaction, userIds);
    if (lockedUserIds.length < userIds.length) throw new UnauthorizedProblem();

    const plans = await settleAll(
      requests.map((request) => this.planCheckout(transaction, request)),
    );
    // Replacements reserve first, or a new checkout could take the seats that they just released.
    const replacements = plans.map((plan) =>
      'isReplacement' in plan && plan.isReplacement ? this.applyPlan(transaction, plan) : undefined,
    );
    return settleAll(
      plans.map((plan, index) => replacements[index] ?? this.applyPlan(transaction, plan)),
    );
  }

  private async planCheckout(
    transaction: Transaction,
    request: CheckoutRequest,
  ): Promise<CheckoutPlan> {
    const { userId, idempotencyKey, kind } = request;
    const anHourAgo = addMilliseconds(this.clock.getTime(), -HOUR_MS);
    const [history, goods] = await Promise.all([
      this.purchases.findCheckoutHistory(transaction, userId, idempotencyKey, anHourAgo),
      request.findGoods(transaction),
    ]);
    // PostgreSQL returns a UUID in lower case.
    const existing = history.find(
      (purchase) => purchase.idempotencyKey === idempotencyKey.toLowerCase(),
    );
    if (existing && existing.kind !== kind) {
      throw new ConflictProblem('idempotency_key_reused', 'Start the checkout again.');
    }
    if (existing) return { existing: await this.purchases.lockPurchase(transaction, existing.id) };

    assertWithinRateLimit(history.filter(({ state }) => state === 'failed').length);
    const quote = request.createQuote(goods);
    // An account has one open checkout per kind, so it cannot hold more than one order's goods.
    const isReplacement = history.some(
      (purchase) => purchase.state === 'pending' && purchase.kind === kind,
    );
    if (isReplacement) await this.cancelPendingPurchases(transaction, userId, kind);
    const createdAt = this.clock.getTime();
    const expiresAt = addMilliseconds(createdAt, CHECKOUT_DURATION_MS);
    const id = randomUUID();
    return {
      request,
      isReplacement,
      values: { ...quote, id, userId, idempotencyKey, kind, createdAt, expiresAt },
    };
  }

  private async applyPlan(transaction: Transaction, plan: CheckoutPlan): Promise<Purchase> {
    if ('existing' in plan) return plan.existing;
    const [purchase] = await Promise.all([
      this.purchases.insertPurchase(transaction, plan.values),
      this.settlement.scheduleReconciliation(transaction, plan.values.id),
      plan.request.reserveGoods(transaction, plan.values),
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
}

/** Each checkout opens a gateway payment, so an unlimited account could test stolen cards. */
function assertWithinRateLimit(failedCount: number): void {
  if (failedCount < MAX_FAILED_CHECKOUTS_PER_HOUR) return;
  const detail = 'Too many checkouts were left unpaid. Try again in an hour.';
  throw new ProblemException(429, 'too_many_checkouts', detail);
}
