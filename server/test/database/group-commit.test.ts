import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { GroupCommit } from '../../src/database/group-commit.js';
import { database } from '../support/test-server.js';

function createGroupCommit() {
  return new GroupCommit(database, async (transaction, items) => {
    if (items.includes('invalid')) throw new Error('Invalid item');
    const { rows } = await transaction.execute(sql`select pg_current_xact_id() as id`);
    return items.map((item) => ({ item, transactionId: rows[0].id }));
  });
}

/** A transaction of several items fails with the named PostgreSQL error condition. */
function createFailingGroupCommit(conditionName) {
  return new GroupCommit(database, async (transaction, items) => {
    if (items.length === 1) return items;
    await transaction.execute(sql.raw(`do $$ begin raise ${conditionName}; end $$`));
  });
}

function countTransactions(results) {
  return new Set(results.map(({ transactionId }) => transactionId)).size;
}

function commitItems(key, items) {
  const groupCommit = createGroupCommit();
  return items.map((item) => groupCommit.commitItem(key, item));
}

describe('GroupCommit', () => {
  it('returns each item its own result', async () => {
    const results = await Promise.all(commitItems('key', ['first', 'second']));

    expect(results.map(({ item }) => item)).toEqual(['first', 'second']);
  });

  it('shares one transaction among at most 16 concurrent items', async () => {
    const results = await Promise.all(commitItems('key', Array(17).fill('item')));

    expect(countTransactions(results)).toBe(2);
  });

  it('keeps items with different keys in different transactions', async () => {
    const groupCommit = createGroupCommit();

    const results = await Promise.all(['a', 'b'].map((key) => groupCommit.commitItem(key, 'item')));

    expect(countTransactions(results)).toBe(2);
  });

  it('rejects only the item that fails', async () => {
    const outcomes = await Promise.allSettled(commitItems('key', ['first', 'invalid', 'last']));

    expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  });

  it('processes each item again after a deadlock', async () => {
    const groupCommit = createFailingGroupCommit('deadlock_detected');

    const results = ['first', 'second'].map((item) => groupCommit.commitItem('key', item));

    expect(await Promise.all(results)).toEqual(['first', 'second']);
  });

  it('rejects every item when the database is overloaded', async () => {
    const groupCommit = createFailingGroupCommit('too_many_connections');

    const outcomes = await Promise.allSettled(
      ['first', 'second'].map((item) => groupCommit.commitItem('key', item)),
    );

    expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'rejected']);
  });
});
