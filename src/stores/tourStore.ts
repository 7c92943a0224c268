import type { KeyValueStorage } from '@/adapters/storage';
import type { SyncedValue } from '@/domain/map/syncedValue';
import {
  type AccountScopedState,
  createPersistedStore,
  type PersistedStore,
} from './createPersistedStore';

/** A guest's progress stays on the phone, under this key. */
export const GUEST_ACCOUNT_ID = 'guest';

type VisitByPoiId = Record<string, SyncedValue<boolean>>;

interface TourState extends AccountScopedState {
  visitsByAccountId: Partial<Record<string, VisitByPoiId>>;
  updateVisit: (
    accountId: string,
    poiId: string,
    update: (visit: SyncedValue<boolean> | undefined) => SyncedValue<boolean>,
  ) => void;
}

export function createTourStore(storage: KeyValueStorage): PersistedStore<TourState> {
  return createPersistedStore<TourState>(storage, { name: 'tour', migrations: [] }, (set, get) => {
    function setVisits(accountId: string, visits: VisitByPoiId | undefined): void {
      set({ visitsByAccountId: { ...get().visitsByAccountId, [accountId]: visits } });
    }
    return {
      visitsByAccountId: {},
      updateVisit: (accountId, poiId, update) => {
        const visits = get().visitsByAccountId[accountId];
        setVisits(accountId, { ...visits, [poiId]: update(visits?.[poiId]) });
      },
      eraseAccount: (accountId) => setVisits(accountId, undefined),
    };
  });
}
