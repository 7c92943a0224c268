import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { getTransferRefusal } from '@/domain/transfers';
import { useTicketTransfer } from '@/hooks/transfers/useTransferQueries';
import { useNow } from '@/hooks/useNow';
import type { Ticket } from '@/types/tickets';
import { CancelTransferButton } from './CancelTransferButton';

export function TicketTransferButton({ ticket }: { ticket: Ticket }): ReactElement | null {
  const router = useRouter();
  const refusal = getTransferRefusal(ticket, useNow());
  const transfer = useTicketTransfer(ticket.id);

  if (refusal)
    return transfer ? <CancelTransferButton transfer={transfer} className="grow" /> : null;
  return (
    <Button
      variant="outline"
      label="Transfer"
      className="grow"
      onPress={() =>
        router.push({ pathname: '/tickets/transfer', params: { ticketId: ticket.id } })
      }
    />
  );
}
