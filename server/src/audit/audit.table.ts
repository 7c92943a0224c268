import { bigint, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { timestamptz } from '../database/columns.js';

export type AuditValues = Record<string, boolean | number | string | string[]>;

export const auditEntries = pgTable('audit_entries', {
  id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
  /** A copy, so that deleting a staff account cannot hide its changes. Null for a command. */
  actorEmail: text(),
  /** The path segment after /staff/. */
  resource: text().notNull(),
  /** create, update, delete, or the verb that ends the route. */
  action: text().notNull(),
  recordId: text(),
  recordName: text(),
  values: jsonb().$type<AuditValues>().notNull(),
  createdAt: timestamptz().notNull(),
});

export type AuditEntry = typeof auditEntries.$inferSelect;
export type NewAuditEntry = typeof auditEntries.$inferInsert;
