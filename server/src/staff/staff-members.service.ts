import { Injectable } from '@nestjs/common';
import type { StaffList, StaffListQuery } from '../common/staff-list.js';
import { Clock } from '../config/clock.js';
import { Database, type Transaction } from '../database/database.js';
import { ConflictProblem, NotFoundProblem } from '../http/problem.js';
import { UsersRepository } from '../users/users.repository.js';
import type { User } from '../users/users.table.js';
import { assertPoiType } from '../venue/assert-poi-type.js';
import type { NewStaffMember, StaffMemberChanges } from './staff-members.dto.js';
import { StaffMembersRepository } from './staff-members.repository.js';

@Injectable()
export class StaffMembersService {
  constructor(
    private readonly database: Database,
    private readonly members: StaffMembersRepository,
    private readonly users: UsersRepository,
    private readonly clock: Clock,
  ) {}

  listMembers(query: StaffListQuery): Promise<StaffList<User>> {
    return this.members.findMembers(this.database, query);
  }

  async getMember(userId: string, transaction: Transaction = this.database): Promise<User> {
    const member = await this.members.findMember(transaction, userId);
    if (!member) throw new NotFoundProblem('Staff member');
    return member;
  }

  /** The email address is unique, so a repeated request needs no idempotency key. */
  addMember({ email, ...changes }: NewStaffMember): Promise<User> {
    return this.database.transaction(async (transaction) => {
      const user = await this.users.findOrCreateUser(transaction, email, this.clock.getTime());
      if (user.staffRoles.length > 0 && user.staffRoles.join() !== changes.staffRoles.join()) {
        throw new ConflictProblem('already_staff', `${email} is on the staff list already.`);
      }
      return this.saveMember(transaction, user.id, changes);
    });
  }

  updateMember(userId: string, changes: Partial<StaffMemberChanges>): Promise<User> {
    return this.database.transaction(async (transaction) => {
      const adminIds = await this.members.lockAdminIds(transaction);
      await this.getMember(userId, transaction);
      const isLastAdmin = adminIds.length === 1 && adminIds.includes(userId);
      if (isLastAdmin && !changes.staffRoles?.includes('admin')) {
        throw new ConflictProblem('last_admin', 'Make someone else an admin first.');
      }
      return this.saveMember(transaction, userId, changes);
    });
  }

  /** Keeps the account, which may also be a visitor's. */
  async removeMember(userId: string): Promise<void> {
    await this.updateMember(userId, { staffRoles: [], staffStandPoiId: null });
  }

  private async saveMember(
    transaction: Transaction,
    userId: string,
    changes: Partial<StaffMemberChanges>,
  ): Promise<User> {
    if (changes.staffStandPoiId) {
      await assertPoiType(transaction, 'staffStandPoiId', changes.staffStandPoiId, 'concession');
    }
    return this.members.updateMember(transaction, userId, changes);
  }
}
