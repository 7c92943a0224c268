import {
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { timestamptz } from '../database/columns.js';
import { media } from '../media/media.table.js';
import { users } from '../users/users.table.js';

export const requestCategoryEnum = pgEnum('request_category', [
  'cleanliness',
  'spill',
  'accessibility',
  'safety',
  'lost_item',
  'other',
]);

export const requestStatusEnum = pgEnum('request_status', ['open', 'in_progress', 'resolved']);

export const serviceRequests = pgTable(
  'service_requests',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    idempotencyKey: uuid().notNull(),
    category: requestCategoryEnum().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    locationText: text().notNull(),
    description: text().notNull(),
    /** The media row has the same owner, so account deletion cascades to both. */
    photoId: uuid().references(() => media.id, { onDelete: 'set null' }),
    status: requestStatusEnum().notNull().default('open'),
    createdAt: timestamptz().notNull(),
    startedAt: timestamptz(),
    resolvedAt: timestamptz(),
  },
  (table) => [
    unique().on(table.userId, table.idempotencyKey),
    index().on(table.status, table.createdAt),
    index().on(table.photoId),
  ],
);

export const requestReplies = pgTable(
  'request_replies',
  {
    /** Increases with each insert, so it orders replies that share a createdAt. */
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    requestId: uuid()
      .notNull()
      .references(() => serviceRequests.id, { onDelete: 'cascade' }),
    idempotencyKey: uuid().notNull(),
    text: text().notNull(),
    createdAt: timestamptz().notNull(),
  },
  (table) => [unique().on(table.requestId, table.idempotencyKey)],
);

export type ServiceRequest = typeof serviceRequests.$inferSelect;
export type NewServiceRequest = typeof serviceRequests.$inferInsert;
export type RequestStatus = ServiceRequest['status'];
export type RequestReply = typeof requestReplies.$inferSelect;
