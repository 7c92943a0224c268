import { Injectable } from '@nestjs/common';
import { and, asc, eq, ilike } from 'drizzle-orm';
import { createSearchPattern, getPageOffset, type StaffList } from '../common/staff-list.js';
import { getOnlyRow, type Transaction } from '../database/database.js';
import type { MenuItemQuery } from './menu-items.dto.js';
import { type MenuItem, menuItems, type NewMenuItem } from './stands.table.js';

const MENU_ORDER = [asc(menuItems.sortOrder), asc(menuItems.name), asc(menuItems.id)];

@Injectable()
export class MenuItemsRepository {
  findStandItems(transaction: Transaction, standPoiId: string): Promise<MenuItem[]> {
    return transaction
      .select()
      .from(menuItems)
      .where(eq(menuItems.standPoiId, standPoiId))
      .orderBy(...MENU_ORDER);
  }

  async findItemPage(transaction: Transaction, query: MenuItemQuery): Promise<StaffList<MenuItem>> {
    const condition = and(
      query.standPoiId ? eq(menuItems.standPoiId, query.standPoiId) : undefined,
      query.search ? ilike(menuItems.name, createSearchPattern(query.search)) : undefined,
    );
    const items = await transaction
      .select()
      .from(menuItems)
      .where(condition)
      .orderBy(asc(menuItems.standPoiId), ...MENU_ORDER)
      .limit(query.perPage)
      .offset(getPageOffset(query));
    return { items, total: await transaction.$count(menuItems, condition) };
  }

  async findItem(transaction: Transaction, itemId: string): Promise<MenuItem | undefined> {
    const [item] = await transaction.select().from(menuItems).where(eq(menuItems.id, itemId));
    return item;
  }

  /** A repeated idempotencyKey returns the existing row unchanged. */
  async insertItem(transaction: Transaction, values: NewMenuItem): Promise<MenuItem> {
    const rows = await transaction
      .insert(menuItems)
      .values(values)
      .onConflictDoUpdate({
        target: menuItems.idempotencyKey,
        set: { idempotencyKey: values.idempotencyKey },
      })
      .returning();
    return getOnlyRow(rows);
  }

  async updateItem(
    transaction: Transaction,
    itemId: string,
    changes: Partial<NewMenuItem>,
  ): Promise<MenuItem> {
    return getOnlyRow(
      await transaction.update(menuItems).set(changes).where(eq(menuItems.id, itemId)).returning(),
    );
  }

  async deleteItem(transaction: Transaction, itemId: string): Promise<void> {
    await transaction.delete(menuItems).where(eq(menuItems.id, itemId));
  }
}
