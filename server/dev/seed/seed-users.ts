import { users } from '../../src/users/users.table.js';
import { TEST_LOGINS } from '../test-logins.js';
import type { SeedContext } from './seed-context.js';

export async function seedUsers({ database, now }: SeedContext): Promise<void> {
  await database
    .insert(users)
    .values(TEST_LOGINS.map((login) => ({ ...login, createdAt: now })))
    .onConflictDoNothing();
}
