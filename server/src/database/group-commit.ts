import { setTimeout as delay } from 'node:timers/promises';
import type { Database, Transaction } from './database.js';
import { isDeadlockError, isTransientError } from './is-transient-error.js';

const GROUP_WINDOW_MS = 10;
const MAX_GROUP_SIZE = 16;

/** Returns one result per item, in order. It sends no statement after it has returned or thrown. */
type ProcessItems<Item, Result> = (transaction: Transaction, items: Item[]) => Promise<Result[]>;

interface Group<Item, Result> {
  items: Item[];
  results: Promise<Result[]>;
}

/**
 * Processes the items that arrive under one key within GROUP_WINDOW_MS in one transaction, so that
 * they take a contended lock and wait for the disk once. When that transaction fails, each item is
 * processed again in its own, so one item's error reaches no other.
 */
export class GroupCommit<Item, Result> {
  private readonly openGroups = new Map<string, Group<Item, Result>>();

  constructor(
    private readonly database: Database,
    private readonly processItems: ProcessItems<Item, Result>,
  ) {}

  async commitItem(key: string, item: Item): Promise<Result> {
    const group = this.openGroups.get(key) ?? this.openGroup(key);
    const index = group.items.push(item) - 1;
    if (group.items.length === MAX_GROUP_SIZE) this.openGroups.delete(key);
    try {
      return (await group.results)[index] as Result;
    } catch (error) {
      // Repeating every item would add to the load of a database that is already failing.
      // A deadlock involves the rows of some items only.
      const isDatabaseFailing = isTransientError(error) && !isDeadlockError(error);
      if (group.items.length === 1 || isDatabaseFailing) throw error;
      return (await this.commitItems([item]))[0] as Result;
    }
  }

  private openGroup(key: string): Group<Item, Result> {
    const items: Item[] = [];
    const results = delay(GROUP_WINDOW_MS).then(() => {
      if (this.openGroups.get(key)?.items === items) this.openGroups.delete(key);
      return this.commitItems(items);
    });
    const group = { items, results };
    this.openGroups.set(key, group);
    return group;
  }

  private commitItems(items: Item[]): Promise<Result[]> {
    return this.database.transaction((transaction) => this.processItems(transaction, items));
  }
}

/** Like Promise.all, but rejects only once every promise has settled, as ProcessItems requires. */
export async function settleAll<Value>(promises: Promise<Value>[]): Promise<Value[]> {
  await Promise.allSettled(promises);
  return Promise.all(promises);
}
