import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { getOnlyRow, type Transaction } from '../database/database.js';
import * as statements from './purchases.statements.js';
import {
  type NewPurchase,
  type Purchase,
  type PurchaseKind,
  purchases,
} from './purchases.table.js';

export type CheckoutValues = Pick<
  Purchase,
  | 'id'
  | 'userId'
  | 'idempotencyKey'
  | 'kind'
  | 'description'
  | 'totalCents'
  | 'taxCents'
  | 'createdAt'
  | 'expiresAt'
>;

@Injectable()
export class PurchasesRepository {
  async insertPurchase(transaction: Transaction, values: CheckoutValues): Promise<Purchase> {
    return getOnlyRow(await statements.insertPurchase(transaction, values));
  }

  async findPurchase(transaction: Transaction, purchaseId: string): Promise<Purchase | undefined> {
    const [purchase] = await statements.findPurchase(transaction, { purchaseId });
    return purchase;
  }

  /** The user's purchase with this key, their pending ones, and those failed since `failedSince`. */
  findCheckoutHistory(
    transaction: Transaction,
    userId: string,
    idempotencyKey: string,
    failedSince: Date,
  ): Promise<Pick<Purchase, 'id' | 'idempotencyKey' | 'kind' | 'state'>[]> {
    return statements.findCheckoutHistory(transaction, { userId, idempotencyKey, failedSince });
  }

  async lockPurchase(transaction: Transaction, purchaseId: string): Promise<Purchase> {
    return getOnlyRow(await statements.lockPurchase(transaction, { purchaseId }));
  }

  /** Marks the user's pending purchases of one kind as cancelled, and returns them. */
  cancelPendingPurchases(
    transaction: Transaction,
    userId: string,
    kind: PurchaseKind,
  ): Promise<Purchase[]> {
    return statements.cancelPendingPurchases(transaction, { userId, kind });
  }

  async attachPayment(
    transaction: Transaction,
    purchaseId: string,
    payment: Pick<Purchase, 'paymentRef' | 'checkoutUrl'>,
  ): Promise<Purchase> {
    return getOnlyRow(await statements.attachPayment(transaction, { purchaseId, ...payment }));
  }

  async markPaid(
    transaction: Transaction,
    purchaseId: string,
    settlement: Pick<Purchase, 'paymentRef' | 'settledAt'>,
  ): Promise<Purchase> {
    return getOnlyRow(await statements.markPaid(transaction, { purchaseId, ...settlement }));
  }

  async updatePurchase(
    transaction: Transaction,
    purchaseId: string,
    changes: Partial<NewPurchase>,
  ): Promise<Purchase> {
    const rows = await transaction
      .update(purchases)
      .set(changes)
      .where(eq(purchases.id, purchaseId))
      .returning();
    return getOnlyRow(rows);
  }
}
