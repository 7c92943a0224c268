import { HOUR_MS, MINUTE_MS } from '@/constants/time';
import type { Race, RaceSummary } from '@/types/racing';

/** Further from the post, a time of day reads better than a countdown. */
export const MAX_COUNTDOWN_MINUTES = 60;

/** The server sends a reminder this long before the post time. */
export const REMINDER_LEAD_MINUTES = 10;

// A card cached yesterday still lists its races as upcoming.
const MAX_POST_DELAY_MS = 3 * HOUR_MS;

/** Races start late, so this stays at 0 until the status changes. */
export function getMinutesToPost({ postTime }: RaceSummary, nowMs: number): number {
  return Math.max(0, Math.ceil((Date.parse(postTime) - nowMs) / MINUTE_MS));
}

export function findNextRace(races: Race[], nowMs: number): Race | undefined {
  return races.find(
    ({ status, postTime }) =>
      status === 'upcoming' && Date.parse(postTime) > nowMs - MAX_POST_DELAY_MS,
  );
}

export function canSetReminder(race: RaceSummary, nowMs: number): boolean {
  return race.status === 'upcoming' && getMinutesToPost(race, nowMs) > REMINDER_LEAD_MINUTES;
}
