import { Injectable } from '@nestjs/common';
import { SECOND_MS } from '../common/time.js';
import { Clock } from '../config/clock.js';
import { Database, type Transaction } from '../database/database.js';
import { JobHandler } from '../jobs/job-handler.decorator.js';
import { JobQueue } from '../jobs/job-queue.js';
import { PaymentGateway, type Receipt } from '../purchases/payment-gateway.js';
import { PurchasesRepository } from '../purchases/purchases.repository.js';
import type { FailureReason, Purchase } from '../purchases/purchases.table.js';
import { FulfilmentRegistry } from './fulfilment-registry.js';
import { ReceiptMailService } from './receipt-mail.service.js';
import { RefundsService } from './refunds.service.js';

const RECONCILE_JOB = { name: 'reconcile_purchase' };
const RECONCILE_INTERVAL_MS = 20 * SECOND_MS;

/** The one path from a gateway receipt to a purchase's outcome, for every kind of purchase. */
@Injectable()
export class SettlementService {
  constructor(
    private readonly database: Database,
    private readonly purchases: PurchasesRepository,
    private readonly fulfilments: FulfilmentRegistry,
    private readonly refunds: RefundsService,
    private readonly receiptMail: ReceiptMailService,
    private readonly gateway: PaymentGateway,
    private readonly jobs: JobQueue,
    private readonly clock: Clock,
  ) {}

  /** Fetches the receipt and applies it once, however many callers race. */
  async settlePurchase(purchase: Purchase): Promise<Purchase> {
    if (!isAwaitingReceipt(purchase)) return purchase;
    const hasExpired = purchase.expiresAt <= this.clock.getTime();
    const receipt =
      purchase.state === 'failed' || hasExpired
        ? await this.gateway.cancelPayment(purchase.id)
        : await this.gateway.getReceipt(purchase.id);
    // Before expiry, a missing payment can still be on its way to the gateway.
    if (receipt ? receipt.status === 'pending' : !hasExpired) return purchase;

    return this.database.transaction(async (transaction) => {
      const lockedPurchase = await this.purchases.lockPurchase(transaction, purchase.id);
      if (!isAwaitingReceipt(lockedPurchase)) return lockedPurchase;
      if (receipt?.status === 'paid')
        return this.applyPayment(transaction, lockedPurchase, receipt);
      const failureReason = getFailureReason(lockedPurchase, receipt, hasExpired);
      return this.applyFailure(transaction, lockedPurchase, failureReason);
    });
  }

  scheduleReconciliation(
    transaction: Transaction,
    purchaseId: string,
    delayMs: number = RECONCILE_INTERVAL_MS,
  ): Promise<void> {
    const options = { delayMs, key: `${RECONCILE_JOB.name}:${purchaseId}` };
    return this.jobs.enqueueJob(transaction, RECONCILE_JOB, { purchaseId }, options);
  }

  /** Repeats until the gateway reports a final state, so the phone need not return. */
  @JobHandler(RECONCILE_JOB)
  async reconcilePurchase({ purchaseId }: { purchaseId: string }): Promise<void> {
    const purchase = await this.purchases.findPurchase(this.database, purchaseId);
    if (purchase && isAwaitingReceipt(await this.settlePurchase(purchase))) {
      await this.scheduleReconciliation(this.database, purchaseId);
    }
  }

  private async applyPayment(
    transaction: Transaction,
    purchase: Purchase,
    receipt: Receipt,
  ): Promise<Purchase> {
    if (!isMatchingReceipt(receipt, purchase)) {
      const refundReason = 'The payment did not match your order.';
      return this.refunds.refundPurchase(transaction, purchase, refundReason);
    }
    const fulfilment = this.fulfilments.getFulfilment(purchase.kind);
    const result = await fulfilment.fulfilPurchase(transaction, purchase);
    if (!result.isFulfilled) {
      return this.refunds.refundPurchase(transaction, purchase, result.refundReason);
    }
    const settlement = { paymentRef: receipt.id, settledAt: this.clock.getTime() };
    const [paidPurchase] = await Promise.all([
      this.purchases.markPaid(transaction, purchase.id, settlement),
      this.receiptMail.enqueueReceipt(transaction, purchase.id),
    ]);
    return paidPurchase;
  }

  private async applyFailure(
    transaction: Transaction,
    purchase: Purchase,
    failureReason: FailureReason,
  ): Promise<Purchase> {
    await this.fulfilments.getFulfilment(purchase.kind).releaseReservation(transaction, purchase);
    return this.purchases.updatePurchase(transaction, purchase.id, {
      state: 'failed',
      failureReason,
      settledAt: this.clock.getTime(),
    });
  }
}

function isAwaitingReceipt({ state, settledAt }: Purchase): boolean {
  return settledAt === null && state !== 'refunded';
}

function isMatchingReceipt(receipt: Receipt, purchase: Purchase): boolean {
  return (
    receipt.reference === purchase.id &&
    receipt.amountCents === purchase.totalCents &&
    receipt.currency === purchase.currency
  );
}

function getFailureReason(
  purchase: Purchase,
  receipt: Receipt | undefined,
  hasExpired: boolean,
): FailureReason {
  if (receipt?.status === 'declined') return 'declined';
  return purchase.failureReason ?? (hasExpired ? 'expired' : 'cancelled');
}
