import type { KeyValueStorage } from '@/adapters/storage';
import { createPersistedStore, type PersistedStore } from './createPersistedStore';

interface WalkingState {
  isAccessibleOnly: boolean;
  /** GPS reports no floor, so this is the last level that the visitor confirmed. */
  confirmedLevel: number | null;
}

export function createWalkingStore(storage: KeyValueStorage): PersistedStore<WalkingState> {
  return createPersistedStore<WalkingState>(storage, { name: 'walking', migrations: [] }, () => ({
    isAccessibleOnly: false,
    confirmedLevel: null,
  }));
}
