import { Injectable } from '@nestjs/common';
import { and, arrayContains, asc, eq, ilike, or, sql } from 'drizzle-orm';
import {
  createSearchPattern,
  getPageOffset,
  type StaffList,
  type StaffListQuery,
} from '../common/staff-list.js';
import { getOnlyRow, type Transaction } from '../database/database.js';
import { type User, users } from '../users/users.table.js';
import type { StaffMemberChanges } from './staff-members.dto.js';

const isStaffMember = sql`${users.staffRoles} <> '{}'`;

@Injectable()
export class StaffMembersRepository {
  async findMembers(transaction: Transaction, query: StaffListQuery): Promise<StaffList<User>> {
    const pattern = createSearchPattern(query.search ?? '');
    const filter = and(
      isStaffMember,
      or(ilike(users.email, pattern), ilike(users.displayName, pattern)),
    );
    const items = await transaction
      .select()
      .from(users)
      .where(filter)
      .orderBy(asc(users.displayName), asc(users.email))
      .limit(query.perPage)
      .offset(getPageOffset(query));
    return { items, total: await transaction.$count(users, filter) };
  }

  async findMember(transaction: Transaction, userId: string): Promise<User | undefined> {
    const [user] = await transaction
      .select()
      .from(users)
      .where(and(eq(users.id, userId), isStaffMember));
    return user;
  }

  /** Serializes role changes, so that two admins cannot demote each other at once. */
  async lockAdminIds(transaction: Transaction): Promise<string[]> {
    const admins = await transaction
      .select({ id: users.id })
      .from(users)
      .where(and(isStaffMember, arrayContains(users.staffRoles, ['admin'])))
      .orderBy(asc(users.id))
      .for('no key update');
    return admins.map(({ id }) => id);
  }

  async updateMember(
    transaction: Transaction,
    userId: string,
    changes: Partial<StaffMemberChanges>,
  ): Promise<User> {
    return getOnlyRow(
      await transaction.update(users).set(changes).where(eq(users.id, userId)).returning(),
    );
  }
}
