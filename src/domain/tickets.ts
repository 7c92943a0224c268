import type { EventSummary } from '@/types/events';
import type { Ticket, TicketSummary } from '@/types/tickets';
import { hasEventEnded } from './events';
import { joinFacts } from './text';

export type TicketStatus = Ticket['state'] | 'ended';

export interface EventTickets {
  event: EventSummary;
  tickets: Ticket[];
}

/** Applies the deadlines that can pass while the phone is offline. */
export function getTicketStatus(ticket: Ticket, nowMs: number): TicketStatus {
  if (ticket.state === 'used' || ticket.state === 'void') return ticket.state;
  if (hasEventEnded(ticket.event, nowMs)) return 'ended';
  const hasTransferExpired =
    ticket.transferExpiresAt !== null && Date.parse(ticket.transferExpiresAt) <= nowMs;
  return hasTransferExpired ? 'active' : ticket.state;
}

/** Upcoming events come soonest first, and past events latest first. */
export function groupTickets(
  tickets: Ticket[],
  nowMs: number,
): { upcoming: EventTickets[]; past: EventTickets[] } {
  const groupsByEventId = new Map<string, EventTickets>();
  for (const ticket of tickets) {
    const group = groupsByEventId.get(ticket.event.id) ?? { event: ticket.event, tickets: [] };
    group.tickets.push(ticket);
    groupsByEventId.set(ticket.event.id, group);
  }
  const groups = [...groupsByEventId.values()];
  return {
    upcoming: groups.filter(({ event }) => !hasEventEnded(event, nowMs)),
    past: groups.filter(({ event }) => hasEventEnded(event, nowMs)).reverse(),
  };
}

/** Section 114, or Infield for a named area */
export function formatSection(section: string): string {
  return /^\d/.test(section) ? `Section ${section}` : section;
}

/** Row F · Seat 7, or Standing */
export function formatSeat({ row, seat }: Pick<TicketSummary, 'row' | 'seat'>): string {
  return row === null ? 'Standing' : joinFacts(`Row ${row}`, `Seat ${seat}`);
}
