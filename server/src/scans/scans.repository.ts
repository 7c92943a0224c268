import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { getOnlyRow, type Transaction } from '../database/database.js';
import { pois } from '../venue/pois.table.js';
import { type Scan, scans } from './scans.table.js';

@Injectable()
export class ScansRepository {
  async isGate(transaction: Transaction, poiId: string): Promise<boolean> {
    return (await transaction.$count(pois, and(eq(pois.id, poiId), eq(pois.type, 'gate')))) > 0;
  }

  /** Returns undefined when the staff member already used the idempotency key. */
  async insertScan(transaction: Transaction, values: Omit<Scan, 'id'>): Promise<Scan | undefined> {
    const [scan] = await transaction.insert(scans).values(values).onConflictDoNothing().returning();
    return scan;
  }

  async getByIdempotencyKey(
    transaction: Transaction,
    staffUserId: string,
    idempotencyKey: string,
  ): Promise<Scan> {
    const rows = await transaction
      .select()
      .from(scans)
      .where(and(eq(scans.staffUserId, staffUserId), eq(scans.idempotencyKey, idempotencyKey)));
    return getOnlyRow(rows);
  }
}
