import { useRouter } from 'expo-router';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { isAvailable } from '@/domain/events';
import { formatMoney } from '@/domain/money';
import { formatCount } from '@/domain/text';
import { useUser } from '@/hooks/account/useSession';
import { useTicketCheckout } from '@/hooks/events/useTicketCheckout';
import type { TicketSelection } from '@/hooks/events/useTicketSelection';
import { useIsOnline } from '@/hooks/useAppStatus';
import type { VenueEvent } from '@/types/events';
import { SplitSeatsDialog } from './SplitSeatsDialog';

interface CheckoutActionsProps {
  event: VenueEvent;
  selection: TicketSelection;
}

export function CheckoutActions({ event, selection }: CheckoutActionsProps): ReactElement {
  const { ticketType, quantity, price } = selection;
  const router = useRouter();
  const user = useUser();
  const isOnline = useIsOnline();
  const checkout = useTicketCheckout();

  function getDisabledReason(): string | undefined {
    if (!isOnline) return 'Buying tickets needs a connection';
    if (!event.ticketTypes.some(isAvailable)) return 'This event is sold out';
    return ticketType ? undefined : 'Choose a ticket type';
  }

  function checkOut(): void {
    if (!user) router.push('/sign-in');
    else if (ticketType) checkout.startCheckout({ ticketTypeId: ticketType.id, quantity });
  }

  return (
    <>
      {checkout.errorMessage ? <Notice tone="danger" message={checkout.errorMessage} /> : null}
      <View className="flex-row flex-wrap items-start gap-x-6 gap-y-2">
        {price && (
          <View accessible className="min-w-[30%]">
            <AppText variant="caption" color="tertiary">
              Total for {formatCount(quantity, 'ticket')}
            </AppText>
            <AppText variant="display" isTabular>
              {formatMoney(price.totalCents)}
            </AppText>
          </View>
        )}
        <Button
          label="Check out"
          icon={Wallet}
          onPress={checkOut}
          isLoading={checkout.isPending}
          disabledReason={getDisabledReason()}
          className="max-w-full grow"
        />
      </View>
      <SplitSeatsDialog checkout={checkout} />
    </>
  );
}
