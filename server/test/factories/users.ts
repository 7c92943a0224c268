import { randomUUID } from 'node:crypto';
import { SessionsService } from '../../src/auth/sessions.service.js';
import { getOnlyRow } from '../../src/database/database.js';
import { type StaffRole, type User, users } from '../../src/users/users.table.js';
import { type Api, createApi } from '../support/api.js';
import { app, clock, database } from '../support/test-server.js';

export interface TestUser extends User {
  token: string;
  api: Api;
}

export function createEmailAddress(): string {
  return `${randomUUID()}@example.com`;
}

export async function createVisitor(values: Partial<User> = {}): Promise<TestUser> {
  const rows = await database
    .insert(users)
    .values({ email: createEmailAddress(), createdAt: clock.getTime(), ...values })
    .returning();
  const user = getOnlyRow(rows);
  const { token } = await app.get(SessionsService).createSession(database, user);
  return { ...user, token, api: createApi(token) };
}

export function createStaffMember(role: StaffRole, values: Partial<User> = {}): Promise<TestUser> {
  return createVisitor({ staffRoles: [role], ...values });
}
