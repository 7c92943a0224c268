import { useRouter } from 'expo-router';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { TicketTransferButton } from '@/components/transfers/TicketTransferButton';
import { Button } from '@/components/ui/Button';
import { getTicketStatus } from '@/domain/tickets';
import { useNow } from '@/hooks/useNow';
import type { Ticket } from '@/types/tickets';

// A second line of actions would cover the entry code, so a narrow phone drops the icon instead.
const MIN_WIDTH_FOR_ICON = 360;

export function TicketActions({ ticket }: { ticket: Ticket }): ReactElement {
  const router = useRouter();
  const { width } = useWindowDimensions();
  // Cancel transfer is wider than Transfer, so the label beside it is shorter.
  const isPending = getTicketStatus(ticket, useNow()) === 'transfer_pending';
  const routeParams = { poiId: ticket.seatPoiId, ticketId: ticket.id };
  return (
    <View className="flex-row flex-wrap gap-2.5">
      <TicketTransferButton ticket={ticket} />
      <Button
        label={isPending ? 'Directions' : 'Directions to seat'}
        icon={width >= MIN_WIDTH_FOR_ICON ? Navigation : undefined}
        onPress={() => router.push({ pathname: '/map/route', params: routeParams })}
        className="max-w-full grow-[9]"
      />
    </View>
  );
}
