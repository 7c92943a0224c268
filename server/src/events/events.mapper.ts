import { formatVenueTime } from '../common/venue-time.js';
import { getMediaPath } from '../media/media-path.js';
import type { EventResponse, EventSummaryResponse } from './events.dto.js';
import type { AvailableTicketType } from './events.repository.js';
import type { Event } from './events.table.js';

export function toEventSummaryResponse(event: Event, timeZone: string): EventSummaryResponse {
  return {
    id: event.id,
    name: event.name,
    imageUrl: getMediaPath(event.imageId),
    gatesOpenAt: formatVenueTime(event.gatesOpenAt, timeZone),
    startsAt: formatVenueTime(event.startsAt, timeZone),
    endsAt: formatVenueTime(event.endsAt, timeZone),
  };
}

export function toEventResponse(
  event: Event,
  ticketTypes: AvailableTicketType[],
  timeZone: string,
  now: Date,
): EventResponse {
  return {
    ...toEventSummaryResponse(event, timeZone),
    description: event.description,
    onSale: isOnSale(event, now),
    venueZoneIds: [...new Set(ticketTypes.map(({ seatPoiId }) => seatPoiId))],
    ticketTypes,
  };
}

export function isOnSale(event: Pick<Event, 'onSale' | 'endsAt'>, now: Date): boolean {
  return event.onSale && event.endsAt > now;
}
