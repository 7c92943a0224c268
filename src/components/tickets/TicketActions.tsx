import { useRouter } from 'expo-router';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { TicketTransferButton } from '@/components/transfers/TicketTransferButton';
import { Button } from '@/components/ui/Button';
import type { Ticket } from '@/types/tickets';

// A second line of actions would cover the entry code, so a narrow phone drops the icon instead.
const MIN_WIDTH_FOR_ICON = 360;

export function TicketActions({ ticket }: { ticket: Ticket }): ReactElement {
  const router = useRouter();
  const { width } = useWindowDimensions();
  const routeParams = { poiId: ticket.seatPoiId, ticketId: ticket.id };
  return (
    <View className="flex-row items-center gap-2.5">
      <TicketTransferButton ticket={ticket} />
      <Button
        label="Directions to seat"
        icon={width >= MIN_WIDTH_FOR_ICON ? Navigation : undefined}
        onPress={() => router.push({ pathname: '/map/route', params: routeParams })}
        className="flex-1"
      />
    </View>
  );
}
