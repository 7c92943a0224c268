import { Injectable } from '@nestjs/common';
import {
  and,
  asc,
  desc,
  eq,
  gt,
  ilike,
  inArray,
  lt,
  lte,
  notInArray,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';
import { createSearchPattern, getPageOffset, type StaffList } from '../common/staff-list.js';
import { getOnlyRow, type Transaction } from '../database/database.js';
import { type Purchase, purchases } from '../purchases/purchases.table.js';
import { type Poi, pois } from '../venue/pois.table.js';
import type { StaffOrderQuery } from './orders.dto.js';
import {
  ACTIVE_ORDER_STATES,
  type FoodOrder,
  foodOrders,
  type FoodReservation,
  foodReservations,
  type NewFoodOrder,
} from './orders.table.js';

export interface OrderDetails {
  order: FoodOrder;
  stand: Pick<Poi, 'id' | 'name' | 'level'>;
  purchase: Purchase;
}

interface DetailsQuery {
  condition: SQL | undefined;
  sortOrder?: SQL;
  limit: number;
  offset?: number;
}

const STATUS_CONDITIONS = {
  active: inArray(foodOrders.state, ACTIVE_ORDER_STATES),
  finished: notInArray(foodOrders.state, ACTIVE_ORDER_STATES),
};

// The order that finished last comes first, because it is the one that staff may want to undo.
const STATUS_SORT_ORDERS = {
  active: asc(foodOrders.number),
  finished: desc(sql`coalesce(${foodOrders.collectedAt}, ${foodOrders.cancelledAt})`),
};

@Injectable()
export class OrdersRepository {
  async insertReservation(transaction: Transaction, values: FoodReservation): Promise<void> {
    await transaction.insert(foodReservations).values(values);
  }

  /** Deletes the reservation and returns it. */
  async takeReservation(transaction: Transaction, purchaseId: string): Promise<FoodReservation> {
    const rows = await transaction
      .delete(foodReservations)
      .where(eq(foodReservations.purchaseId, purchaseId))
      .returning();
    return getOnlyRow(rows);
  }

  /** Undefined when the stand has already used the pickupCode on this business day. */
  async insertOrder(
    transaction: Transaction,
    values: NewFoodOrder,
  ): Promise<FoodOrder | undefined> {
    const [order] = await transaction
      .insert(foodOrders)
      .values(values)
      .onConflictDoNothing({
        target: [foodOrders.standPoiId, foodOrders.closesAt, foodOrders.pickupCode],
      })
      .returning();
    return order;
  }

  /** A caller that also locks the purchase locks it first. */
  async lockOrder(transaction: Transaction, orderId: string): Promise<FoodOrder | undefined> {
    const [order] = await transaction
      .select()
      .from(foodOrders)
      .where(eq(foodOrders.id, orderId))
      .for('no key update');
    return order;
  }

  async updateOrder(
    transaction: Transaction,
    orderId: string,
    changes: Partial<NewFoodOrder>,
  ): Promise<void> {
    await transaction.update(foodOrders).set(changes).where(eq(foodOrders.id, orderId));
  }

  async cancelActiveOrder(transaction: Transaction, orderId: string, now: Date): Promise<void> {
    await transaction
      .update(foodOrders)
      .set({ state: 'cancelled', cancelledAt: now })
      .where(and(eq(foodOrders.id, orderId), STATUS_CONDITIONS.active));
  }

  async findOrder(transaction: Transaction, orderId: string): Promise<OrderDetails | undefined> {
    const condition = eq(foodOrders.id, orderId);
    const [details] = await this.findDetails(transaction, { condition, limit: 1 });
    return details;
  }

  /** Newest first, starting below `beforeNumber`. */
  findVisitorOrders(
    transaction: Transaction,
    userId: string,
    limit: number,
    beforeNumber?: number,
  ): Promise<OrderDetails[]> {
    const condition = and(
      eq(foodOrders.userId, userId),
      beforeNumber ? lt(foodOrders.number, beforeNumber) : undefined,
    );
    return this.findDetails(transaction, { condition, limit });
  }

  /** The current business day's orders. */
  async findKitchenOrders(
    transaction: Transaction,
    query: StaffOrderQuery,
    now: Date,
  ): Promise<StaffList<OrderDetails>> {
    const condition = and(
      gt(foodOrders.closesAt, now),
      query.standPoiId ? eq(foodOrders.standPoiId, query.standPoiId) : undefined,
      query.status && STATUS_CONDITIONS[query.status],
      query.search ? matchCodeOrNumber(query.search) : undefined,
    );
    const items = await this.findDetails(transaction, {
      condition,
      sortOrder: query.status && STATUS_SORT_ORDERS[query.status],
      limit: query.perPage,
      offset: getPageOffset(query),
    });
    return { items, total: await transaction.$count(foodOrders, condition) };
  }

  async findOverdueOrderIds(transaction: Transaction, now: Date): Promise<string[]> {
    const rows = await transaction
      .select({ id: foodOrders.id })
      .from(foodOrders)
      .where(and(lte(foodOrders.closesAt, now), STATUS_CONDITIONS.active));
    return rows.map(({ id }) => id);
  }

  private findDetails(
    transaction: Transaction,
    { condition, sortOrder = desc(foodOrders.number), limit, offset = 0 }: DetailsQuery,
  ): Promise<OrderDetails[]> {
    return transaction
      .select({
        order: foodOrders,
        stand: { id: pois.id, name: pois.name, level: pois.level },
        purchase: purchases,
      })
      .from(foodOrders)
      .innerJoin(pois, eq(pois.id, foodOrders.standPoiId))
      .innerJoin(purchases, eq(purchases.id, foodOrders.id))
      .where(condition)
      .orderBy(sortOrder)
      .limit(limit)
      .offset(offset);
  }
}

function matchCodeOrNumber(search: string): SQL | undefined {
  return or(
    ilike(foodOrders.pickupCode, createSearchPattern(search)),
    sql`${foodOrders.number}::text = ${search}`,
  );
}
