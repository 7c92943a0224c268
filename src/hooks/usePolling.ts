import type { QueryState } from '@tanstack/react-query';
import { getBackoffDelayMs } from '@/domain/backoff';
import { useIsScreenVisible } from './useAppStatus';

type RefetchInterval = (query: {
  state: Pick<QueryState, 'dataUpdatedAt' | 'errorUpdatedAt'>;
}) => number | false;

/** A refetchInterval that runs only while the screen is visible, and backs off on failure. */
export function usePolling(intervalMs: number | undefined): RefetchInterval {
  const isVisible = useIsScreenVisible();
  return ({ state: { dataUpdatedAt, errorUpdatedAt } }) => {
    if (!isVisible || intervalMs === undefined) return false;
    if (errorUpdatedAt <= dataUpdatedAt) return intervalMs;
    // Math.random would restart the timer on each render; the failure's milliseconds are as random.
    const jitter = (errorUpdatedAt % 1000) / 1000;
    return getBackoffDelayMs(intervalMs, errorUpdatedAt - dataUpdatedAt, jitter);
  };
}
