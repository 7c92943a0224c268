import type { KeyValueStorage } from '@/adapters/storage';
import type { SyncedValue } from '@/domain/map/syncedValue';
import {
  type AccountScopedState,
  createPersistedStore,
  type PersistedStore,
} from './createPersistedStore';

/** A guest's progress stays on the phone, under this key, until sign-in. */
export const GUEST_ACCOUNT_ID = 'guest';

type VisitByPoiId = Record<string, SyncedValue<boolean>>;

interface TourState extends AccountScopedState {
  visitsByAccountId: Partial<Record<string, VisitByPoiId>>;
  updateVisit: (
    accountId: string,
    poiId: string,
    update: (visit: SyncedValue<boolean> | undefined) => SyncedValue<boolean>,
  ) => void;
  /** Moves the guest's visits into the account, as changes to send. */
  mergeGuestVisits: (accountId: string) => void;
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
      mergeGuestVisits: (accountId) => {
        const guestVisits = get().visitsByAccountId[GUEST_ACCOUNT_ID];
        if (!guestVisits) return;
        for (const [poiId, guestVisit] of Object.entries(guestVisits)) {
          // A guest's undo concerns the guest's own visit, and must not erase the account's.
          if (!guestVisit.value) continue;
          get().updateVisit(accountId, poiId, (visit) =>
            visit && visit.changedAt >= guestVisit.changedAt ? visit : guestVisit,
          );
        }
        setVisits(GUEST_ACCOUNT_ID, undefined);
      },
      eraseAccount: (accountId) => setVisits(accountId, undefined),
    };
  });
}
