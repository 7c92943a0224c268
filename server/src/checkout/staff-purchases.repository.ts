import { Injectable } from '@nestjs/common';
import { and, asc, count, desc, eq, getTableColumns, ilike, or, sql } from 'drizzle-orm';
import { createSearchPattern, getPageOffset, type StaffList } from '../common/staff-list.js';
import { getOnlyRow, type Transaction } from '../database/database.js';
import { type Purchase, purchases } from '../purchases/purchases.table.js';
import { users } from '../users/users.table.js';
import type { StaffPurchaseQuery } from './staff-purchases.dto.js';

export interface PurchaseWithBuyer extends Purchase {
  buyerEmail: string | null;
}

const COLUMNS = { ...getTableColumns(purchases), buyerEmail: users.email };
const isBuyer = eq(users.id, purchases.userId);

@Injectable()
export class StaffPurchasesRepository {
  async findPurchases(
    transaction: Transaction,
    query: StaffPurchaseQuery,
  ): Promise<StaffList<PurchaseWithBuyer>> {
    const pattern = query.search && createSearchPattern(query.search);
    const searchedColumns = [users.email, purchases.description, purchases.paymentRef];
    const filter = and(
      pattern
        ? or(
            sql`${purchases.id}::text ilike ${pattern}`,
            ...searchedColumns.map((column) => ilike(column, pattern)),
          )
        : undefined,
      query.kind && eq(purchases.kind, query.kind),
      query.state && eq(purchases.state, query.state),
    );
    const items = await transaction
      .select(COLUMNS)
      .from(purchases)
      .leftJoin(users, isBuyer)
      .where(filter)
      .orderBy(desc(purchases.createdAt), asc(purchases.id))
      .limit(query.perPage)
      .offset(getPageOffset(query));
    const totals = await transaction
      .select({ total: count() })
      .from(purchases)
      .leftJoin(users, isBuyer)
      .where(filter);
    return { items, total: getOnlyRow(totals).total };
  }

  async findPurchase(
    transaction: Transaction,
    purchaseId: string,
  ): Promise<PurchaseWithBuyer | undefined> {
    const [purchase] = await transaction
      .select(COLUMNS)
      .from(purchases)
      .leftJoin(users, isBuyer)
      .where(eq(purchases.id, purchaseId));
    return purchase;
  }
}
