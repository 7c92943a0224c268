import { Injectable } from '@nestjs/common';
import { desc, eq, ilike, or } from 'drizzle-orm';
import {
  createSearchPattern,
  getPageOffset,
  type StaffList,
  type StaffListQuery,
} from '../common/staff-list.js';
import { getOnlyRow, type Transaction } from '../database/database.js';
import { auditEntries, type AuditEntry, type NewAuditEntry } from './audit.table.js';

@Injectable()
export class AuditRepository {
  async insertEntry(transaction: Transaction, entry: NewAuditEntry): Promise<AuditEntry> {
    return getOnlyRow(await transaction.insert(auditEntries).values(entry).returning());
  }

  async updateEntry(
    transaction: Transaction,
    entryId: number,
    changes: Partial<NewAuditEntry>,
  ): Promise<void> {
    await transaction.update(auditEntries).set(changes).where(eq(auditEntries.id, entryId));
  }

  async deleteEntry(transaction: Transaction, entryId: number): Promise<void> {
    await transaction.delete(auditEntries).where(eq(auditEntries.id, entryId));
  }

  async findEntries(
    transaction: Transaction,
    query: StaffListQuery,
  ): Promise<StaffList<AuditEntry>> {
    const { actorEmail, resource, recordName, recordId } = auditEntries;
    const pattern = createSearchPattern(query.search ?? '');
    const filter = or(
      ...[actorEmail, resource, recordName, recordId].map((column) => ilike(column, pattern)),
    );
    const items = await transaction
      .select()
      .from(auditEntries)
      .where(filter)
      .orderBy(desc(auditEntries.id))
      .limit(query.perPage)
      .offset(getPageOffset(query));
    return { items, total: await transaction.$count(auditEntries, filter) };
  }
}
