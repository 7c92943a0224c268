import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';
import { PaymentGateway } from '../purchases/payment-gateway.js';
import { PurchasesRepository } from '../purchases/purchases.repository.js';
import type { Purchase } from '../purchases/purchases.table.js';
import { type CheckoutRequest, PendingPurchasesService } from './pending-purchases.service.js';

@Injectable()
export class CheckoutService {
  constructor(
    private readonly database: Database,
    private readonly purchases: PurchasesRepository,
    private readonly pendingPurchases: PendingPurchasesService,
    private readonly gateway: PaymentGateway,
  ) {}

  /** Creates a pending purchase and its payment, or resumes the one with this idempotency key. */
  async startCheckout<Goods>(request: CheckoutRequest<Goods>): Promise<Purchase> {
    this.gateway.assertConfigured();
    const purchase = await this.pendingPurchases.findOrCreatePurchase(request);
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
      await this.pendingPurchases.releasePurchase(transaction, purchase);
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
      await this.pendingPurchases.releasePurchase(transaction, purchase);
      await this.purchases.updatePurchase(transaction, purchaseId, {
        state: 'failed',
        failureReason: 'cancelled',
        idempotencyKey: randomUUID(),
      });
    });
  }
}
