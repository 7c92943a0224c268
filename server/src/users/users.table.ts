import { sql } from 'drizzle-orm';
import { index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../database/columns.js';

export const staffRoleEnum = pgEnum('staff_role', [
  'admin',
  'gate',
  'concessions',
  'guest_services',
  'editor',
]);

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull().unique(),
    /** Empty until the visitor gives a name. */
    displayName: text().notNull().default(''),
    staffRoles: staffRoleEnum().array().notNull().default([]),
    /** The stand whose kitchen board a concessions staff member works. */
    staffStandPoiId: text(),
    createdAt: timestamptz().notNull(),
  },
  (table) => [
    index('users_staff_index')
      .on(table.displayName)
      .where(sql`${table.staffRoles} <> '{}'`),
  ],
);

export type User = typeof users.$inferSelect;
export type StaffRole = (typeof staffRoleEnum.enumValues)[number];
