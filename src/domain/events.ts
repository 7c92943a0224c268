import type { EventSummary, TicketType, VenueEvent } from '@/types/events';
import { formatDay, formatTime, getVenueNow } from './venueTime';

const MAX_TICKETS_PER_PURCHASE = 8;

export function hasEventEnded(event: EventSummary, nowMs: number): boolean {
  return Date.parse(event.endsAt) <= nowMs;
}

/** Also true after midnight, while an event that opened the day before is still running. */
export function isEventToday(event: EventSummary, nowMs: number): boolean {
  const today = getVenueNow(event.gatesOpenAt, nowMs).format('YYYY-MM-DD');
  return event.gatesOpenAt.slice(0, 10) <= today && !hasEventEnded(event, nowMs);
}

/** Today · Gates open 10:30 am */
export function formatEventSchedule(event: EventSummary, nowMs: number): string {
  return `${formatDay(event.gatesOpenAt, nowMs)} · Gates\u00a0open\u00a0${formatTime(event.gatesOpenAt)}`;
}

/** Undefined when the event is sold out. */
export function getLowestPriceCents(event: VenueEvent): number | undefined {
  const prices = event.ticketTypes.filter(isAvailable).map(({ priceCents }) => priceCents);
  return prices.length > 0 ? Math.min(...prices) : undefined;
}

/** Wheelchair and companion seats are never preselected. */
export function getDefaultTicketType(event: VenueEvent): TicketType | undefined {
  return event.ticketTypes.find((type) => isAvailable(type) && !type.isAccessible);
}

export function getMaxQuantity(ticketType: TicketType): number {
  return Math.min(MAX_TICKETS_PER_PURCHASE, ticketType.remaining);
}

export function isAvailable(ticketType: TicketType): boolean {
  return ticketType.remaining > 0;
}
