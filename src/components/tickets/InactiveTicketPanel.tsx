import type { ReactElement } from 'react';
import { PendingTransferPanel } from '@/components/transfers/PendingTransferPanel';
import { EmptyState } from '@/components/ui/EmptyState';
import { SuccessHeading } from '@/components/ui/SuccessHeading';
import type { TicketStatus } from '@/domain/tickets';
import { formatTime } from '@/domain/venueTime';
import type { Ticket } from '@/types/tickets';

interface InactiveTicketPanelProps {
  ticket: Ticket;
  status: Exclude<TicketStatus, 'active'>;
}

/** Stands where the entry code would be, and says why there is none. */
export function InactiveTicketPanel({ ticket, status }: InactiveTicketPanelProps): ReactElement {
  switch (status) {
    case 'used':
      return (
        <SuccessHeading
          title="Admitted"
          message={ticket.admittedAt ? `Scanned at ${formatTime(ticket.admittedAt)}` : 'Scanned'}
        />
      );
    case 'transfer_pending':
      return <PendingTransferPanel ticket={ticket} />;
    case 'void':
      return (
        <EmptyState
          illustration="receipt"
          title="Refunded"
          message="This ticket no longer admits anyone."
        />
      );
    case 'ended':
      return (
        <EmptyState
          illustration="checkeredFlag"
          title="This event has ended"
          message="The ticket was not used."
        />
      );
  }
}
