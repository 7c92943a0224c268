import type { ReactElement, ReactNode } from 'react';
import { FactRow } from '@/components/ui/FactRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { formatSeat, formatSection } from '@/domain/tickets';
import { formatDate, formatTime } from '@/domain/venueTime';
import type { Transfer } from '@/types/transfers';

interface TransferFactsProps {
  transfer: Transfer;
  /** Further rows. */
  children?: ReactNode;
}

export function TransferFacts({
  transfer: { event, tickets },
  children,
}: TransferFactsProps): ReactElement {
  return (
    <RowGroup>
      <FactRow label="Event" value={event.name} />
      <FactRow
        label="Gates open"
        value={`${formatDate(event.gatesOpenAt)}, ${formatTime(event.gatesOpenAt)}`}
      />
      {tickets.map((ticket) => (
        <FactRow key={ticket.id} label={formatSection(ticket.section)} value={formatSeat(ticket)} />
      ))}
      {children}
    </RowGroup>
  );
}
