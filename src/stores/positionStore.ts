import { createStore, type StoreApi } from 'zustand';
import type { LocationFix, LocationProvider } from '@/adapters/location';
import { SECOND_MS } from '@/constants/time';
import type { LevelPoint } from '@/domain/routing';

const FIRST_FIX_TIMEOUT_MS = 10 * SECOND_MS;

interface PositionState {
  /** Null while nothing watches, so that an old fix is never taken for the current one. */
  fix: LocationFix | null;
  hasTimedOut: boolean;
  /** The start that the visitor picked on the map. */
  pickedPoint: LevelPoint | null;
  /** All callers share one watch. Returns the function that releases it. */
  watchPosition: () => () => void;
  /** Resolves with the current or next fix, or with null after the timeout. */
  waitForFix: () => Promise<LocationFix | null>;
}

export function createPositionStore(location: LocationProvider): StoreApi<PositionState> {
  return createStore<PositionState>((set, get, store) => {
    let watcherCount = 0;
    let stopWatch: (() => void) | undefined;

    function startWatch(): () => void {
      const timer = setTimeout(() => set({ hasTimedOut: true }), FIRST_FIX_TIMEOUT_MS);
      const unsubscribe = location.watchPosition((fix) => set({ fix }));
      return () => {
        clearTimeout(timer);
        unsubscribe();
        set({ fix: null, hasTimedOut: false });
      };
    }

    function stopUnusedWatch(): void {
      if (watcherCount > 0) return;
      stopWatch?.();
      stopWatch = undefined;
    }

    return {
      fix: null,
      hasTimedOut: false,
      pickedPoint: null,
      watchPosition: () => {
        watcherCount++;
        stopWatch ??= startWatch();
        return () => {
          watcherCount--;
          // Deferred so that the next screen takes the watch over, with its fix.
          setTimeout(stopUnusedWatch, 0);
        };
      },
      waitForFix: () =>
        new Promise((resolve) => {
          const releaseWatch = get().watchPosition();
          const unsubscribe = store.subscribe(resolveWhenSettled);
          function resolveWhenSettled({ fix, hasTimedOut }: PositionState): void {
            if (!fix && !hasTimedOut) return;
            unsubscribe();
            releaseWatch();
            resolve(fix);
          }
          resolveWhenSettled(get());
        }),
    };
  });
}
