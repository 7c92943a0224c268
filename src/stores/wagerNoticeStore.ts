import type { KeyValueStorage } from '@/adapters/storage';
import {
  type AccountScopedState,
  createPersistedStore,
  type PersistedStore,
} from './createPersistedStore';

interface WagerNoticeState extends AccountScopedState {
  /** The accounts that have continued past the wagering notice on this phone. */
  acknowledgedAccountIds: string[];
  acknowledgeNotice: (accountId: string) => void;
}

export function createWagerNoticeStore(storage: KeyValueStorage): PersistedStore<WagerNoticeState> {
  const format = { name: 'wagerNotice', migrations: [] };
  return createPersistedStore<WagerNoticeState>(storage, format, (set, get) => ({
    acknowledgedAccountIds: [],
    acknowledgeNotice: (accountId) => {
      set({ acknowledgedAccountIds: [...new Set([...get().acknowledgedAccountIds, accountId])] });
    },
    eraseAccount: (accountId) => {
      set({
        acknowledgedAccountIds: get().acknowledgedAccountIds.filter((id) => id !== accountId),
      });
    },
  }));
}
