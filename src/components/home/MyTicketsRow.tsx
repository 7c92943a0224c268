import TicketIcon from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { isEventToday } from '@/domain/events';
import { formatCount } from '@/domain/text';
import { formatSection, getTicketStatus, groupTickets } from '@/domain/tickets';
import { useTicketsQuery } from '@/hooks/tickets/useTicketsQuery';
import { useNow } from '@/hooks/useNow';
import { HomeRow } from './HomeRow';

/** On the day of an event, one tap opens the entry code. */
export function MyTicketsRow(): ReactElement {
  const nowMs = useNow();
  const { data: tickets = [] } = useTicketsQuery();
  const validTickets = tickets.filter(({ state }) => state !== 'void');
  const [group] = groupTickets(validTickets, nowMs).upcoming;
  const ticket =
    group?.tickets.find((each) => getTicketStatus(each, nowMs) === 'active') ?? group?.tickets[0];
  if (!group || !ticket) return <HomeRow icon={TicketIcon} title="My tickets" href="/tickets" />;

  const ticketCount = group.tickets.length;
  if (!isEventToday(group.event, nowMs)) {
    const detail = `${ticketCount} for ${group.event.name}`;
    return <HomeRow icon={TicketIcon} title="My tickets" detail={detail} href="/tickets" />;
  }
  const isOneSection = group.tickets.every(({ section }) => section === ticket.section);
  const detail = isOneSection
    ? `${ticketCount} in ${formatSection(ticket.section)}`
    : `${formatCount(ticketCount, 'ticket')} today`;
  return (
    <HomeRow icon={TicketIcon} title="My tickets" detail={detail} href={`/tickets/${ticket.id}`} />
  );
}
