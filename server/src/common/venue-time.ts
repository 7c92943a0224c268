import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';
import { LRUCache } from 'lru-cache';
import { addMilliseconds, MINUTE_MS } from './time.js';

dayjs.extend(utc);
dayjs.extend(timezone);

// Constructing an Intl.DateTimeFormat costs far more than formatting with one.
const offsetFormatters = new LRUCache<string, Intl.DateTimeFormat>({
  max: 8,
  memoMethod: (timeZone) =>
    new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' }),
});

// Formatting is slow too, and responses repeat the same few times, such as an event's.
const offsetsByMinute = new LRUCache<string, string, { time: Date; timeZone: string }>({
  max: 10_000,
  memoMethod: (_key, _staleOffset, { context: { time, timeZone } }) =>
    offsetFormatters.memo(timeZone).format(time).split('GMT')[1] || '+00:00',
});

/** ISO 8601 with the offset of timeZone at that instant: 2027-05-01T10:30:00-04:00. */
export function formatVenueTime(time: Date, timeZone: string): string {
  const minuteKey = `${timeZone} ${Math.floor(time.getTime() / MINUTE_MS)}`;
  const offset = offsetsByMinute.memo(minuteKey, { context: { time, timeZone } });
  const sign = offset.startsWith('-') ? -1 : 1;
  const offsetMinutes = sign * (Number(offset.slice(1, 3)) * 60 + Number(offset.slice(4, 6)));
  return (
    addMilliseconds(time, offsetMinutes * MINUTE_MS)
      .toISOString()
      .slice(0, 19) + offset
  );
}

/** The calendar date at the venue: 2027-05-01. */
export function getVenueDate(time: Date, timeZone: string): string {
  return formatVenueTime(time, timeZone).slice(0, 10);
}

/** The instant of a venue date (2027-05-01) and time of day (18:30). */
export function parseVenueTime(date: string, timeOfDay: string, timeZone: string): Date {
  return dayjs.tz(`${date} ${timeOfDay}`, timeZone).toDate();
}

/** A formatVenueTime timestamp as visitors read it: Sat, May 1, 10:30 am. */
export function formatReadableTime(venueTime: string): string {
  return dayjs.utc(venueTime.slice(0, 19)).format('ddd, MMM D, h:mm a');
}
