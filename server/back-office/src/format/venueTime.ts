import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);
dayjs.extend(timezone);

// The API sends times with the venue's offset, so the digits before the offset are the venue's clock.
function readWallClock(timestamp: string): dayjs.Dayjs {
  return dayjs.utc(timestamp.slice(0, 19));
}

/** 1:05 pm */
export function formatTime(timestamp: string): string {
  return readWallClock(timestamp).format('h:mm a');
}

/** Sat, May 1, 2027. Also takes a date without a time. */
export function formatDate(timestamp: string): string {
  return readWallClock(timestamp).format('ddd, MMM D, YYYY');
}

export function formatDateTime(timestamp: string): string {
  return `${formatDate(timestamp)} · ${formatTime(timestamp)}`;
}

/** Adds the offset of `timeZone` to a wall-clock time: 2027-05-01T13:05. */
export function toVenueTimestamp(wallClockTime: string, timeZone: string): string {
  return `${wallClockTime}:00${dayjs.tz(wallClockTime, timeZone).format('Z')}`;
}
