import { createStore, type StateCreator, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { KeyValueStorage } from '@/adapters/storage';

export type PersistedStore<State> = StoreApi<State> & {
  persist: { rehydrate: () => Promise<void> | void };
};

/** The state of a store that keys its data by account. Signing out calls eraseAccount. */
export interface AccountScopedState {
  eraseAccount: (accountId: string) => void | Promise<void>;
}

interface StoreFormat {
  name: string;
  /** migrations[0] upgrades version 1 to 2, and so on. Adding one raises the store's version. */
  migrations: ((state: unknown) => unknown)[];
}

/** The store is empty until restoreStores has run, which happens before the first screen. */
export function createPersistedStore<State>(
  storage: KeyValueStorage,
  { name, migrations }: StoreFormat,
  createState: StateCreator<State, [['zustand/persist', unknown]]>,
): PersistedStore<State> {
  return createStore<State>()(
    persist(createState, {
      name,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
      version: migrations.length + 1,
      migrate: (storedState, storedVersion) =>
        migrations
          .slice(storedVersion - 1)
          .reduce((state, migrate) => migrate(state), storedState) as State,
    }),
  );
}
