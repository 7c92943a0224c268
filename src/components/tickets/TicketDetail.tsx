import { type ReactElement, useState } from 'react';
import { TransferDeadline } from '@/components/transfers/TransferDeadline';
import { Screen } from '@/components/ui/Screen';
import { hasEventEnded } from '@/domain/events';
import { getTicketStatus } from '@/domain/tickets';
import { useScannableDisplay } from '@/hooks/tickets/useScannableDisplay';
import { useNow } from '@/hooks/useNow';
import type { Ticket } from '@/types/tickets';
import { TicketActions } from './TicketActions';
import { TicketPager } from './TicketPager';

const QUIET_ZONE_HEIGHT = 20;

interface TicketDetailProps {
  /** The visitor's tickets for one event. */
  tickets: Ticket[];
  initialTicketId: string;
}

/** Opens scrolled to the entry code when a long event name or large text pushes it down. */
export function TicketDetail({ tickets, initialTicketId }: TicketDetailProps): ReactElement {
  const nowMs = useNow();
  const [pageIndex, setPageIndex] = useState(tickets.findIndex(({ id }) => id === initialTicketId));
  const [codeBottom, setCodeBottom] = useState(0);
  const ticketIndex = Math.min(pageIndex, tickets.length - 1);
  const ticket = tickets[ticketIndex];
  useScannableDisplay(tickets.some((each) => getTicketStatus(each, nowMs) === 'active'));

  const hasCode = ticket && getTicketStatus(ticket, nowMs) === 'active';
  const hasSeat = ticket && ticket.state !== 'void' && !hasEventEnded(ticket.event, nowMs);
  return (
    <Screen
      title={tickets.length > 1 ? `Ticket ${ticketIndex + 1} of ${tickets.length}` : 'Ticket'}
      revealedOffset={hasCode ? codeBottom + QUIET_ZONE_HEIGHT : undefined}
      actions={hasSeat && <TicketActions ticket={ticket} />}
    >
      <TicketPager
        tickets={tickets}
        pageIndex={ticketIndex}
        onPageChange={setPageIndex}
        onCodeLayout={(bottom) => setCodeBottom((previous) => Math.max(previous, bottom))}
      />
      {ticket && <TransferDeadline ticket={ticket} />}
    </Screen>
  );
}
