import dayjs from 'dayjs';
import { getVenueDate, parseVenueTime } from '../common/venue-time.js';

// Later than midnight, so that a night card's last orders belong to that card's day.
const BUSINESS_DAY_END = '04:00';

export function getBusinessDayEnd(time: Date, timeZone: string): Date {
  const date = getVenueDate(time, timeZone);
  const sameDateEnd = parseVenueTime(date, BUSINESS_DAY_END, timeZone);
  if (sameDateEnd > time) return sameDateEnd;
  const nextDate = dayjs(date).add(1, 'day').format('YYYY-MM-DD');
  return parseVenueTime(nextDate, BUSINESS_DAY_END, timeZone);
}
