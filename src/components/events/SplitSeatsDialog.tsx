import type { ReactElement } from 'react';
import { Dialog } from '@/components/ui/Dialog';
import { FactRow } from '@/components/ui/FactRow';
import { RuledRows } from '@/components/ui/RowGroup';
import { formatSeat } from '@/domain/tickets';
import type { TicketCheckoutFlow } from '@/hooks/events/useTicketCheckout';

export function SplitSeatsDialog({ checkout }: { checkout: TicketCheckoutFlow }): ReactElement {
  return (
    <Dialog
      isVisible={checkout.splitSeats !== undefined}
      title="These seats aren’t side by side"
      message="No row has enough seats left together. We’re holding these for 10 minutes."
      action={{ label: 'Pay for these seats', onPress: checkout.acceptSplitSeats }}
      cancelLabel="Release them"
      onCancel={checkout.releaseSplitSeats}
    >
      <RuledRows>
        {checkout.splitSeats?.map((seat, index) => (
          <FactRow key={formatSeat(seat)} label={`Ticket ${index + 1}`} value={formatSeat(seat)} />
        ))}
      </RuledRows>
    </Dialog>
  );
}
