import { Injectable } from '@nestjs/common';
import { and, eq, gt } from 'drizzle-orm';
import { getOnlyRow, type Transaction } from '../database/database.js';
import {
  type NewPurchase,
  type Purchase,
  type PurchaseKind,
  purchases,
} from './purchases.table.js';

@Injectable()
export class PurchasesRepository {
  async insertPurchase(transaction: Transaction, values: NewPurchase): Promise<Purchase> {
    return getOnlyRow(await transaction.insert(purchases).values(values).returning());
  }

  async findPurchase(transaction: Transaction, purchaseId: string): Promise<Purchase | undefined> {
    const [purchase] = await transaction
      .select()
      .from(purchases)
      .where(eq(purchases.id, purchaseId));
    return purchase;
  }

  async findByIdempotencyKey(
    transaction: Transaction,
    userId: string,
    idempotencyKey: string,
  ): Promise<Purchase | undefined> {
    const [purchase] = await transaction
      .select()
      .from(purchases)
      .where(and(eq(purchases.userId, userId), eq(purchases.idempotencyKey, idempotencyKey)));
    return purchase;
  }

  async countFailedSince(transaction: Transaction, userId: string, since: Date): Promise<number> {
    return transaction.$count(
      purchases,
      and(
        eq(purchases.userId, userId),
        eq(purchases.state, 'failed'),
        gt(purchases.createdAt, since),
      ),
    );
  }

  async lockPurchase(transaction: Transaction, purchaseId: string): Promise<Purchase> {
    const rows = await transaction
      .select()
      .from(purchases)
      .where(eq(purchases.id, purchaseId))
      .for('no key update');
    return getOnlyRow(rows);
  }

  /** Marks the user's pending purchases of one kind as cancelled, and returns them. */
  cancelPendingPurchases(
    transaction: Transaction,
    userId: string,
    kind: PurchaseKind,
  ): Promise<Purchase[]> {
    return transaction
      .update(purchases)
      .set({ state: 'failed', failureReason: 'cancelled' })
      .where(
        and(eq(purchases.userId, userId), eq(purchases.kind, kind), eq(purchases.state, 'pending')),
      )
      .returning();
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
