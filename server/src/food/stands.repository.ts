import { Injectable } from '@nestjs/common';
import { and, asc, eq, exists, isNotNull, type SQL, sql } from 'drizzle-orm';
import type { Transaction } from '../database/database.js';
import { type Poi, pois } from '../venue/pois.table.js';
import { menuItems, standWaits } from './stands.table.js';

const INITIAL_WAIT_MINUTES = 10;

export interface Stand extends Pick<Poi, 'id' | 'name' | 'level' | 'open'> {
  waitMinutes: number;
  /** The picture of the first menu item that has one. */
  imageId: string | null;
}

@Injectable()
export class StandsRepository {
  findStands(transaction: Transaction, condition?: SQL): Promise<Stand[]> {
    const firstImage = transaction
      .select({ imageId: menuItems.imageId })
      .from(menuItems)
      .where(and(eq(menuItems.standPoiId, pois.id), isNotNull(menuItems.imageId)))
      .orderBy(asc(menuItems.sortOrder), asc(menuItems.name))
      .limit(1);
    return transaction
      .select({
        id: pois.id,
        name: pois.name,
        level: pois.level,
        open: pois.open,
        waitMinutes: sql<number>`coalesce(${standWaits.waitMinutes}, ${INITIAL_WAIT_MINUTES})`,
        imageId: sql<string | null>`(${firstImage})`,
      })
      .from(pois)
      .leftJoin(standWaits, eq(standWaits.standPoiId, pois.id))
      .where(and(eq(pois.type, 'concession'), eq(pois.isRetired, false), condition))
      .orderBy(asc(pois.name));
  }

  findStandsWithMenu(transaction: Transaction): Promise<Stand[]> {
    const menu = transaction.select().from(menuItems).where(eq(menuItems.standPoiId, pois.id));
    return this.findStands(transaction, exists(menu));
  }

  async findStand(transaction: Transaction, standPoiId: string): Promise<Stand | undefined> {
    const [stand] = await this.findStands(transaction, eq(pois.id, standPoiId));
    return stand;
  }

  /** Closing the stand waits for this transaction, so no order follows a completed closure. */
  async lockStand(transaction: Transaction, standPoiId: string): Promise<Stand | undefined> {
    await transaction.select().from(pois).where(eq(pois.id, standPoiId)).for('share');
    return this.findStand(transaction, standPoiId);
  }

  async updateOpenState(
    transaction: Transaction,
    standPoiId: string,
    open: boolean,
  ): Promise<void> {
    await transaction.update(pois).set({ open }).where(eq(pois.id, standPoiId));
  }

  async saveWait(transaction: Transaction, standPoiId: string, waitMinutes: number): Promise<void> {
    await transaction
      .insert(standWaits)
      .values({ standPoiId, waitMinutes })
      .onConflictDoUpdate({ target: standWaits.standPoiId, set: { waitMinutes } });
  }
}
