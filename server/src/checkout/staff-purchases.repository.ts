import { Injectable } from '@nestjs/common';
import { and, count, desc, eq, getTableColumns, ilike, or, type SQL, sql } from 'drizzle-orm';
import { emailSchema } from '../common/schemas.js';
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
    const filter = and(
      query.search ? createSearchFilter(query.search) : undefined,
      query.kind && eq(purchases.kind, query.kind),
      query.state && eq(purchases.state, query.state),
    );
    const items = await transaction
      .select(COLUMNS)
      .from(purchases)
      .leftJoin(users, isBuyer)
      .where(filter)
      .orderBy(desc(purchases.createdAt), desc(purchases.id))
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

/** A whole email address uses an index. Any other text reads every purchase. */
function createSearchFilter(search: string): SQL | undefined {
  const { data: email } = emailSchema.safeParse(search);
  if (email) return eq(users.email, email);
  const pattern = createSearchPattern(search);
  const searchedColumns = [users.email, purchases.description, purchases.paymentRef];
  return or(
    sql`${purchases.id}::text ilike ${pattern}`,
    ...searchedColumns.map((column) => ilike(column, pattern)),
  );
}
