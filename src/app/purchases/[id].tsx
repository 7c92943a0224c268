import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { UnpaidPurchaseState } from '@/components/checkout/UnpaidPurchaseState';
import { Button } from '@/components/ui/Button';
import { FactRow } from '@/components/ui/FactRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { SuccessHeading } from '@/components/ui/SuccessHeading';
import { formatMoney } from '@/domain/money';
import { usePurchaseConfirmation } from '@/hooks/checkout/usePurchaseConfirmation';
import { useRefreshTickets } from '@/hooks/tickets/useTicketsQuery';
import { useAnnouncement } from '@/hooks/useAnnouncement';

const SUCCESS_TITLE = 'You’re going to the races';

export default function OrderConfirmationScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const router = useRouter();
  const purchaseQuery = usePurchaseConfirmation(id, useRefreshTickets());
  const purchase = purchaseQuery.data;
  useAnnouncement(purchase?.state === 'paid' ? SUCCESS_TITLE : undefined);

  if (purchase?.state !== 'paid') {
    return (
      <Screen title="Your order">
        <UnpaidPurchaseState
          query={purchaseQuery}
          action={{ label: 'Browse events', onPress: () => router.dismissTo('/events') }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title="Your order"
      actions={<Button label="View my tickets" onPress={() => router.dismissTo('/tickets')} />}
    >
      <SuccessHeading
        title={SUCCESS_TITLE}
        message="Your entry codes work without signal. We’re emailing you a receipt."
      />
      <RowGroup>
        <FactRow label="Order" value={purchase.description} />
        <FactRow label="Tax" value={formatMoney(purchase.taxCents)} />
        <FactRow label="Total paid" value={formatMoney(purchase.totalCents)} />
      </RowGroup>
    </Screen>
  );
}
