import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { MINUTE_MS } from '@/constants/time';
import { useIsForeground } from './useAppStatus';
import { useDependencies } from './useDependencies';

/**
 * The server's time in milliseconds, rounded down to intervalMs. The caller re-renders on each
 * boundary and on return to the foreground.
 */
export function useNow(intervalMs: number = MINUTE_MS): number {
  const offsetMs = useStore(useDependencies().stores.clockStore, (state) => state.offsetMs);
  return useTickingTime(intervalMs, offsetMs);
}

/** The phone's own time to the minute, for comparing with times that the phone recorded. */
export function usePhoneTime(): number {
  return useTickingTime(MINUTE_MS, 0);
}

function useTickingTime(intervalMs: number, offsetMs: number): number {
  const isForeground = useIsForeground();

  const subscribe = useCallback(
    (onTick: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      function scheduleTick(): void {
        const delayMs = intervalMs - ((Date.now() + offsetMs) % intervalMs);
        timer = setTimeout(() => {
          scheduleTick();
          onTick();
        }, delayMs);
      }
      if (isForeground) scheduleTick();
      return () => clearTimeout(timer);
    },
    [intervalMs, isForeground, offsetMs],
  );

  return useSyncExternalStore(
    subscribe,
    () => Math.floor((Date.now() + offsetMs) / intervalMs) * intervalMs,
  );
}
