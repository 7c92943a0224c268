import { AuditRepository } from '../audit/audit.repository.js';
import type { Database } from '../database/database.js';
import { UsersRepository } from '../users/users.repository.js';
import type { StaffRole } from '../users/users.table.js';
import { StaffMembersRepository } from './staff-members.repository.js';

/** Creates the account if it is absent, and keeps the roles that it has. */
export function grantAdmin(database: Database, email: string, now: Date): Promise<void> {
  return database.transaction(async (transaction) => {
    const user = await new UsersRepository().findOrCreateUser(transaction, email, now);
    const staffRoles = [...new Set<StaffRole>(['admin', ...user.staffRoles])];
    await new StaffMembersRepository().updateMember(transaction, user.id, { staffRoles });
    await new AuditRepository().insertEntry(transaction, {
      actorEmail: null,
      resource: 'members',
      action: 'grant-admin',
      recordId: user.id,
      recordName: email,
      values: { staffRoles },
      createdAt: now,
    });
  });
}
