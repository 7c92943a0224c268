import { Injectable } from '@nestjs/common';
import { desc, eq, ilike, or, type SQL } from 'drizzle-orm';
import {
  createSearchPattern,
  findUncountedPage,
  type UncountedStaffList,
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

  findEntries(
    transaction: Transaction,
    query: StaffListQuery,
  ): Promise<UncountedStaffList<AuditEntry>> {
    return findUncountedPage(query, (limit, offset) =>
      transaction
        .select()
        .from(auditEntries)
        .where(query.search ? createSearchFilter(query.search) : undefined)
        .orderBy(desc(auditEntries.id))
        .limit(limit)
        .offset(offset),
    );
  }
}

function createSearchFilter(search: string): SQL | undefined {
  const { actorEmail, resource, recordName, recordId } = auditEntries;
  const pattern = createSearchPattern(search);
  return or(
    ...[actorEmail, resource, recordName, recordId].map((column) => ilike(column, pattern)),
  );
}
