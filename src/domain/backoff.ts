import { MINUTE_MS } from '@/constants/time';

const MAX_DELAY_MS = MINUTE_MS;

/**
 * Waiting as long as the failure has lasted doubles the delay on each attempt. `jitter`, from 0 to
 * 1, adds up to half, so that a crowd's phones do not retry together.
 */
export function getBackoffDelayMs(
  baseMs: number,
  failureDurationMs: number,
  jitter: number,
): number {
  return Math.max(baseMs, Math.min(failureDurationMs, MAX_DELAY_MS)) * (1 + jitter / 2);
}
