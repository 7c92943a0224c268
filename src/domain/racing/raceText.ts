import type { RaceCalendar, RaceSummary } from '@/types/racing';
import { formatDate, getVenueNow } from '../venueTime';

export function getRaceName({ name, number }: RaceSummary): string {
  return name || `Race ${number}`;
}

/** Dirt, fast */
export function formatSurface({ surface, trackCondition }: RaceSummary): string {
  if (!surface) return trackCondition;
  return trackCondition ? `${surface}, ${trackCondition.toLowerCase()}` : surface;
}

/** Today, or Sat, Jun 12 */
export function formatCardDate(date: string, { venueTime }: RaceCalendar, nowMs: number): string {
  const isToday = getVenueNow(venueTime, nowMs).format('YYYY-MM-DD') === date;
  return isToday ? 'Today' : formatDate(date, 'ddd, MMM D');
}

/** 1st, 2nd, 11th, 23rd. Hermes has no Intl.PluralRules. */
export function formatOrdinal(position: number): string {
  const isTeen = Math.floor(position / 10) % 10 === 1;
  const suffix = isTeen ? undefined : ['st', 'nd', 'rd'][(position % 10) - 1];
  return `${position}${suffix ?? 'th'}`;
}

/** By Crossing Star, out of Moonlit Bay */
export function formatPedigree(sire: string, dam: string): string {
  if (!sire) return dam && `Out of ${dam}`;
  return dam ? `By ${sire}, out of ${dam}` : `By ${sire}`;
}
