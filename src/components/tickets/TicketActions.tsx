import { useRouter } from 'expo-router';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TicketTransferButton } from '@/components/transfers/TicketTransferButton';
import { Button } from '@/components/ui/Button';
import type { Ticket } from '@/types/tickets';

export function TicketActions({ ticket }: { ticket: Ticket }): ReactElement {
  const router = useRouter();
  const routeParams = { poiId: ticket.seatPoiId, ticketId: ticket.id };
  return (
    <View className="flex-row flex-wrap gap-2.5">
      <TicketTransferButton ticket={ticket} />
      <Button
        label="Directions to seat"
        icon={Navigation}
        onPress={() => router.push({ pathname: '/map/route', params: routeParams })}
        className="grow"
      />
    </View>
  );
}
