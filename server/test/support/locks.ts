import { sql } from 'drizzle-orm';
import { vi } from 'vitest';
import { database } from './test-server.js';

/** Returns once a statement in the test database is blocked by a lock. */
export async function waitForBlockedStatement(): Promise<void> {
  const query = sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
  `;
  await vi.waitUntil(async () => (await database.execute(query)).rowCount, { timeout: 20_000 });
}
