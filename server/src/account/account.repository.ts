import { Injectable } from '@nestjs/common';
import { and, desc, eq, inArray } from 'drizzle-orm';
import { isAfterCursor, type PageQuery } from '../common/cursor.js';
import type { Transaction } from '../database/database.js';
import { type Purchase, purchases } from '../purchases/purchases.table.js';

@Injectable()
export class AccountRepository {
  /** Newest first, limit + 1 rows. Checkouts that took no money are left out. */
  findChargedPurchases(
    transaction: Transaction,
    userId: string,
    { cursor, limit }: PageQuery,
  ): Promise<Purchase[]> {
    return transaction
      .select()
      .from(purchases)
      .where(
        and(
          eq(purchases.userId, userId),
          inArray(purchases.state, ['paid', 'refunded']),
          isAfterCursor(purchases.createdAt, purchases.id, cursor),
        ),
      )
      .orderBy(desc(purchases.createdAt), desc(purchases.id))
      .limit(limit + 1);
  }
}
