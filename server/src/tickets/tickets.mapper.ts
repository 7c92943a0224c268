import { formatVenueTime } from '../common/venue-time.js';
import { toEventSummaryResponse } from '../events/events.mapper.js';
import { getTicketState } from './ticket-state.js';
import type { StaffTicketResponse, TicketResponse, TicketSummaryResponse } from './tickets.dto.js';
import type { TicketDetails } from './tickets.repository.js';

/** Holds no secret, so it can be shown to staff and to a transfer's recipient. */
export function toTicketSummaryResponse(
  { ticket, ticketType, event, seat, gateName }: TicketDetails,
  timeZone: string,
): TicketSummaryResponse {
  return {
    id: ticket.id,
    event: toEventSummaryResponse(event, timeZone),
    ticketTypeName: ticketType.name,
    section: ticketType.section,
    row: seat.row,
    seat: seat.seat,
    isAccessible: ticketType.isAccessible,
    seatPoiId: ticketType.seatPoiId,
    gateName,
  };
}

export function toTicketResponse(
  details: TicketDetails,
  timeZone: string,
  now: Date,
): TicketResponse {
  const { ticket, event } = details;
  const state = getTicketState(ticket, now);
  // A pending ticket keeps its secret: the sender can be offline when the transfer expires.
  const canAdmit = (state === 'active' || state === 'transfer_pending') && event.endsAt > now;
  const transferExpiresAt = state === 'transfer_pending' ? ticket.transferExpiresAt : null;
  return {
    ...toTicketSummaryResponse(details, timeZone),
    state,
    entrySecret: canAdmit ? ticket.entrySecret : null,
    transferExpiresAt: transferExpiresAt && formatVenueTime(transferExpiresAt, timeZone),
    admittedAt: ticket.admittedAt && formatVenueTime(ticket.admittedAt, timeZone),
    purchasedAt: formatVenueTime(ticket.purchasedAt, timeZone),
  };
}

export function toStaffTicketResponse(
  details: TicketDetails,
  timeZone: string,
  now: Date,
): StaffTicketResponse {
  const { state, admittedAt } = toTicketResponse(details, timeZone, now);
  return { ...toTicketSummaryResponse(details, timeZone), state, admittedAt };
}
