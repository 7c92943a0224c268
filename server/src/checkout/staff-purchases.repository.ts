import { Injectable } from '@nestjs/common';
import { and, desc, eq, getTableColumns, ilike, or, type SQL, sql } from 'drizzle-orm';
import { emailSchema, idSchema } from '../common/schemas.js';
import {
  createSearchPattern,
  findUncountedPage,
  type UncountedStaffList,
} from '../common/staff-list.js';
import type { Transaction } from '../database/database.js';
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
  findPurchases(
    transaction: Transaction,
    query: StaffPurchaseQuery,
  ): Promise<UncountedStaffList<PurchaseWithBuyer>> {
    const filter = and(
      query.search ? createSearchFilter(query.search) : undefined,
      query.kind && eq(purchases.kind, query.kind),
      query.state && eq(purchases.state, query.state),
    );
    return findUncountedPage(query, (limit, offset) =>
      transaction
        .select(COLUMNS)
        .from(purchases)
        .leftJoin(users, isBuyer)
        .where(filter)
        .orderBy(desc(purchases.createdAt), desc(purchases.id))
        .limit(limit)
        .offset(offset),
    );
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

/** A whole email address or UUID is compared for equality, which is far cheaper than a pattern. */
function createSearchFilter(search: string): SQL | undefined {
  const { data: email } = emailSchema.safeParse(search);
  if (email) return eq(users.email, email);
  if (idSchema.safeParse(search).success) {
    return or(eq(purchases.id, search), eq(purchases.paymentRef, search));
  }
  const pattern = createSearchPattern(search);
  const searchedColumns = [users.email, purchases.description, purchases.paymentRef];
  return or(
    sql`${purchases.id}::text ilike ${pattern}`,
    ...searchedColumns.map((column) => ilike(column, pattern)),
  );
}
