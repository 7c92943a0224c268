import { Injectable } from '@nestjs/common';
import { Clock } from '../config/clock.js';
import { Database, type Transaction } from '../database/database.js';
import { JobHandler } from '../jobs/job-handler.decorator.js';
import { JobQueue } from '../jobs/job-queue.js';
import { PaymentGateway } from '../purchases/payment-gateway.js';
import { PurchasesRepository } from '../purchases/purchases.repository.js';
import type { Purchase } from '../purchases/purchases.table.js';
import { TransferClosingService } from '../transfers/transfer-closing.service.js';
import { FulfilmentRegistry } from './fulfilment-registry.js';
import { RefundNotifier } from './refund-notifier.js';

const SEND_REFUND_JOB = { name: 'send_refund' };

@Injectable()
export class RefundsService {
  constructor(
    private readonly database: Database,
    private readonly purchases: PurchasesRepository,
    private readonly fulfilments: FulfilmentRegistry,
    private readonly transfers: TransferClosingService,
    private readonly notifier: RefundNotifier,
    private readonly gateway: PaymentGateway,
    private readonly jobs: JobQueue,
    private readonly clock: Clock,
  ) {}

  /** Takes back what the purchase bought and queues the refund and its mail. The caller holds its lock. */
  async refundPurchase(
    transaction: Transaction,
    purchase: Purchase,
    refundReason: string,
  ): Promise<Purchase> {
    if (purchase.state === 'refunded') return purchase;

    const fulfilment = this.fulfilments.getFulfilment(purchase.kind);
    if (purchase.state === 'paid') {
      await fulfilment.revokePurchase(transaction, purchase);
      await this.transfers.recheckPurchaseTransfers(transaction, purchase.id);
    } else {
      await fulfilment.releaseReservation(transaction, purchase);
    }
    await this.jobs.enqueueJob(transaction, SEND_REFUND_JOB, { purchaseId: purchase.id });
    await this.notifier.enqueueMail(transaction, purchase.id);
    return this.purchases.updatePurchase(transaction, purchase.id, {
      state: 'refunded',
      failureReason: null,
      refundReason,
      settledAt: null,
    });
  }

  @JobHandler(SEND_REFUND_JOB)
  async sendRefund({ purchaseId }: { purchaseId: string }): Promise<void> {
    await this.gateway.refundPayment(purchaseId);
    const settledAt = this.clock.getTime();
    await this.purchases.updatePurchase(this.database, purchaseId, { settledAt });
  }
}
