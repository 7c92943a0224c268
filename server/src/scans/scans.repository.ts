import { Injectable } from '@nestjs/common';
import { and, eq, isNull } from 'drizzle-orm';
import { getOnlyRow, type Transaction } from '../database/database.js';
import { type User, users } from '../users/users.table.js';
import { pois } from '../venue/pois.table.js';
import { type Scan, scans } from './scans.table.js';

@Injectable()
export class ScansRepository {
  async isGate(transaction: Transaction, poiId: string): Promise<boolean> {
    return (await transaction.$count(pois, and(eq(pois.id, poiId), eq(pois.type, 'gate')))) > 0;
  }

  /** Returns undefined when the staff member already used the idempotency key. */
  async insertScan(
    transaction: Transaction,
    values: typeof scans.$inferInsert,
  ): Promise<Scan | undefined> {
    const [scan] = await transaction.insert(scans).values(values).onConflictDoNothing().returning();
    return scan;
  }

  async findScan(transaction: Transaction, scanId: string): Promise<Scan | undefined> {
    const [scan] = await transaction.select().from(scans).where(eq(scans.id, scanId));
    return scan;
  }

  /** Returns false when the scan was already undone. */
  async markUndone(transaction: Transaction, scanId: string, undoneAt: Date): Promise<boolean> {
    const { rowCount } = await transaction
      .update(scans)
      .set({ undoneAt })
      .where(and(eq(scans.id, scanId), isNull(scans.undoneAt)));
    return rowCount === 1;
  }

  async findUserByEmail(transaction: Transaction, email: string): Promise<User | undefined> {
    const [user] = await transaction.select().from(users).where(eq(users.email, email));
    return user;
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
