import type { KeyValueStorage } from '@/adapters/storage';
import { createPersistedStore, type PersistedStore } from './createPersistedStore';

export type ReminderList = 'raceIds' | 'horseIds';

/** The server's limit for each list. */
export const MAX_REMINDER_COUNT = 100;

/** These belong to the phone and not to an account, because guests also set them. */
interface ReminderState extends Record<ReminderList, string[]> {
  /** Counts the changes. At 0 the server has never been told anything. */
  revision: number;
  toggleReminder: (list: ReminderList, id: string) => void;
}

export function createReminderStore(storage: KeyValueStorage): PersistedStore<ReminderState> {
  const format = { name: 'reminders', migrations: [] };
  return createPersistedStore<ReminderState>(storage, format, (set, get) => ({
    raceIds: [],
    horseIds: [],
    revision: 0,
    toggleReminder: (list, id) => {
      const { [list]: ids, revision } = get();
      const newIds = ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id];
      // The oldest race ids are of races long run.
      set({ [list]: newIds.slice(-MAX_REMINDER_COUNT), revision: revision + 1 });
    },
  }));
}
