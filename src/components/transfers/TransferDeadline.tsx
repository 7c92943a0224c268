import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { getTicketStatus } from '@/domain/tickets';
import { formatTransferCutoff, getTransferRefusal } from '@/domain/transfers';
import { useNow } from '@/hooks/useNow';
import type { Ticket } from '@/types/tickets';

/** For an active ticket. In any other status, the ticket's card gives the reason. */
export function TransferDeadline({ ticket }: { ticket: Ticket }): ReactElement | null {
  const nowMs = useNow();
  if (getTicketStatus(ticket, nowMs) !== 'active') return null;
  return (
    <AppText variant="caption" color="secondary" className="text-center">
      {getTransferRefusal(ticket, nowMs) ??
        `Can be transferred until ${formatTransferCutoff(ticket.event)}`}
    </AppText>
  );
}
