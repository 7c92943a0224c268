import { Injectable } from '@nestjs/common';
import { and, eq, isNull } from 'drizzle-orm';
import type { Transaction } from '../database/database.js';
import type { Ticket } from '../tickets/tickets.table.js';
import { type User, users } from '../users/users.table.js';
import { pois } from '../venue/pois.table.js';
import * as statements from './scans.statements.js';
import { type Scan, scans } from './scans.table.js';

export type ScanValues = Pick<Scan, 'idempotencyKey' | 'gatePoiId' | 'scannedAt'> & {
  staffUserId: string;
};

@Injectable()
export class ScansRepository {
  async isGate(transaction: Transaction, poiId: string): Promise<boolean> {
    return (await transaction.$count(pois, and(eq(pois.id, poiId), eq(pois.type, 'gate')))) > 0;
  }

  /**
   * Marks the ticket used and records the scan, atomically. Returns the scan's id, or undefined when
   * the idempotency key is used, gatePoiId is no gate, or the ticket's state or secret has changed.
   */
  async admitTicket(
    transaction: Transaction,
    { id: ticketId, entrySecret }: Ticket,
    values: ScanValues,
  ): Promise<string | undefined> {
    const [admission] = await statements.admitTicket(transaction, {
      ...values,
      ticketId,
      entrySecret,
    });
    return admission?.scanId;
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

  async findByIdempotencyKey(
    transaction: Transaction,
    { staffUserId, idempotencyKey }: ScanValues,
  ): Promise<Scan | undefined> {
    const [scan] = await transaction
      .select()
      .from(scans)
      .where(and(eq(scans.staffUserId, staffUserId), eq(scans.idempotencyKey, idempotencyKey)));
    return scan;
  }
}
