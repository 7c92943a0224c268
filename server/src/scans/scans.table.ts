import { index, pgEnum, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../database/columns.js';
import { tickets } from '../tickets/tickets.table.js';
import { users } from '../users/users.table.js';
import { pois } from '../venue/pois.table.js';

export const scanResultEnum = pgEnum('scan_result', [
  'admitted',
  'already_admitted',
  'expired_code',
  'invalid_signature',
  'unknown_ticket',
  'wrong_event',
  'transfer_pending',
  'void',
]);

export const scans = pgTable(
  'scans',
  {
    id: uuid().primaryKey().defaultRandom(),
    staffUserId: uuid().references(() => users.id, { onDelete: 'set null' }),
    idempotencyKey: uuid().notNull(),
    ticketId: uuid().references(() => tickets.id),
    gatePoiId: text()
      .notNull()
      .references(() => pois.id),
    result: scanResultEnum().notNull(),
    scannedAt: timestamptz().notNull(),
    undoneAt: timestamptz(),
  },
  (table) => [unique().on(table.staffUserId, table.idempotencyKey), index().on(table.ticketId)],
);

export type Scan = typeof scans.$inferSelect;
export type ScanResult = Scan['result'];
