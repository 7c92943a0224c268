import type { PoiWithStatus } from '@/domain/map/pois';
import { groupTickets } from '@/domain/tickets';
import { useTicketsQuery } from '@/hooks/tickets/useTicketsQuery';
import { useNow } from '@/hooks/useNow';
import type { Ticket } from '@/types/tickets';
import { useVenue } from './useVenue';

interface MySeat {
  ticket: Ticket;
  poi: PoiWithStatus;
}

/** The visitor's seat at the current or next event. */
export function useMySeat(): MySeat | null {
  const { pois } = useVenue();
  const { data: tickets = [] } = useTicketsQuery();
  const validTickets = tickets.filter(({ state }) => state !== 'void');
  const ticket = groupTickets(validTickets, useNow()).upcoming[0]?.tickets[0];
  const poi = pois.find(({ id }) => id === ticket?.seatPoiId);
  return ticket && poi ? { ticket, poi } : null;
}
