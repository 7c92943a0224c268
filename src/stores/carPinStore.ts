import type { KeyValueStorage } from '@/adapters/storage';
import { changeValue, mergeServerValue, type SyncedValue } from '@/domain/map/syncedValue';
import type { CarPin, CarPinState } from '@/types/map';
import {
  type AccountScopedState,
  createPersistedStore,
  type PersistedStore,
} from './createPersistedStore';

interface CarPinStoreState extends AccountScopedState {
  /** A null value is a cleared pin, kept so that older server data cannot restore it. */
  pinByAccountId: Partial<Record<string, SyncedValue<CarPin | null>>>;
  changePin: (accountId: string, pin: CarPin | null, nowMs: number) => void;
  mergeServerState: (accountId: string, server: CarPinState, sentChangedAt?: number) => void;
}

export function createCarPinStore(storage: KeyValueStorage): PersistedStore<CarPinStoreState> {
  return createPersistedStore<CarPinStoreState>(
    storage,
    { name: 'carPin', migrations: [] },
    (set, get) => {
      function setPin(accountId: string, pin: SyncedValue<CarPin | null> | undefined): void {
        set({ pinByAccountId: { ...get().pinByAccountId, [accountId]: pin } });
      }
      return {
        pinByAccountId: {},
        changePin: (accountId, pin, nowMs) =>
          setPin(accountId, changeValue(get().pinByAccountId[accountId], pin, nowMs)),
        mergeServerState: (accountId, { pin, changedAt }, sentChangedAt) => {
          if (changedAt === null) return;
          const server = { value: pin, changedAt: Date.parse(changedAt) };
          setPin(
            accountId,
            mergeServerValue(get().pinByAccountId[accountId], server, sentChangedAt),
          );
        },
        eraseAccount: (accountId) => setPin(accountId, undefined),
      };
    },
  );
}
