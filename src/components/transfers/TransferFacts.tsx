import type { ReactElement } from 'react';
import { FactRow } from '@/components/ui/FactRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { formatSeat, formatSection } from '@/domain/tickets';
import { formatTransferTime } from '@/domain/transfers';
import type { Transfer } from '@/types/transfers';

export function TransferFacts({ transfer }: { transfer: Transfer }): ReactElement {
  const { event, tickets } = transfer;
  return (
    <RowGroup>
      <FactRow label="Event" value={event.name} />
      <FactRow label="Gates open" value={formatTransferTime(event.gatesOpenAt)} />
      {tickets.map((ticket) => (
        <FactRow key={ticket.id} label={formatSection(ticket.section)} value={formatSeat(ticket)} />
      ))}
    </RowGroup>
  );
}
