import type { KeyValueStorage } from '@/adapters/storage';
import { createPersistedStore, type PersistedStore } from './createPersistedStore';

const MIN_CORRECTION_MS = 250;

interface ClockState {
  /** Server time minus phone time. */
  offsetMs: number;
  getServerTimeMs: () => number;
  recordServerTime: (serverTimeMs: number, sentAtMs: number, receivedAtMs: number) => void;
}

export function createClockStore(storage: KeyValueStorage): PersistedStore<ClockState> {
  return createPersistedStore<ClockState>(
    storage,
    { name: 'clock', migrations: [] },
    (set, get) => ({
      offsetMs: 0,
      getServerTimeMs: () => Date.now() + get().offsetMs,
      recordServerTime: (serverTimeMs, sentAtMs, receivedAtMs) => {
        // A sample is uncertain by half its round trip, so a slow response cannot spoil a good offset.
        const uncertaintyMs = (receivedAtMs - sentAtMs) / 2;
        const offsetMs = Math.round(serverTimeMs - sentAtMs - uncertaintyMs);
        if (Math.abs(offsetMs - get().offsetMs) > uncertaintyMs + MIN_CORRECTION_MS)
          set({ offsetMs });
      },
    }),
  );
}
