import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/time';
import { formatCount } from './text';

dayjs.extend(utc);

/** The no-break space keeps the time and its am or pm on one line. */
export const TIME_PATTERN = 'h:mm\u00a0a';

// A timestamp from the API carries the venue's offset: 2027-05-01T10:30:00-04:00. Its first 19
// characters are the venue's wall clock, which is read as UTC so that the phone's zone has no effect.

function getWallClock(timestamp: string): Dayjs {
  return dayjs.utc(timestamp.slice(0, 19));
}

/** The venue's wall clock at nowMs, using the offset of a nearby timestamp. */
export function getVenueNow(timestamp: string, nowMs: number): Dayjs {
  const offsetMs = getWallClock(timestamp).valueOf() - Date.parse(timestamp);
  return dayjs.utc(nowMs + offsetMs);
}

/** 5:00 pm */
export function formatTime(timestamp: string): string {
  return getWallClock(timestamp).format(TIME_PATTERN);
}

/** Sat, June 12 by default. Also takes a venue date such as 2027-06-12. */
export function formatDate(timestamp: string, pattern: string = 'ddd, MMMM D'): string {
  return getWallClock(timestamp).format(pattern);
}

/** Today, Tomorrow, Yesterday, or Sat, June 12 */
export function formatDay(timestamp: string, nowMs: number): string {
  const today = getVenueNow(timestamp, nowMs).startOf('day');
  const dayCount = getWallClock(timestamp).startOf('day').diff(today, 'day');
  return ['Yesterday', 'Today', 'Tomorrow'][dayCount + 1] ?? formatDate(timestamp);
}

/** just now, 5 minutes ago, 2 hours ago, 3 days ago */
export function formatElapsedTime(timeMs: number, nowMs: number): string {
  const elapsedMs = nowMs - timeMs;
  if (elapsedMs < MINUTE_MS) return 'just now';
  if (elapsedMs < HOUR_MS) return `${formatCount(Math.floor(elapsedMs / MINUTE_MS), 'minute')} ago`;
  if (elapsedMs < DAY_MS) return `${formatCount(Math.floor(elapsedMs / HOUR_MS), 'hour')} ago`;
  return `${formatCount(Math.floor(elapsedMs / DAY_MS), 'day')} ago`;
}
