import { useRouter } from 'expo-router';
import Navigation from 'lucide-react-native/icons/navigation';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { isOrderActive } from '@/domain/food/orders';
import { formatMoney } from '@/domain/money';
import { useCancelOrder } from '@/hooks/food/useOrderQueries';
import { useIsOnline } from '@/hooks/useAppStatus';
import type { FoodOrder } from '@/types/food';

export function OrderActions({ order }: { order: FoodOrder }): ReactElement {
  const { stand } = order;
  const router = useRouter();
  if (!isOrderActive(order)) {
    return <Button label="Order again" onPress={() => router.push(`/food/stands/${stand.id}`)} />;
  }
  return (
    <View className="flex-row flex-wrap items-start gap-2.5">
      {order.state === 'placed' && <CancelOrderButton order={order} />}
      <Button
        label="Route to stand"
        icon={Navigation}
        onPress={() => router.push({ pathname: '/map/route', params: { poiId: stand.id } })}
        className="grow-[4]"
      />
    </View>
  );
}

function CancelOrderButton({ order }: { order: FoodOrder }): ReactElement {
  const isOnline = useIsOnline();
  const cancellation = useCancelOrder(order.id);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const closeDialog = (): void => setIsDialogVisible(false);
  return (
    <>
      <Button
        variant="outline"
        label="Cancel"
        className="grow"
        onPress={() => setIsDialogVisible(true)}
      />
      <Dialog
        isVisible={isDialogVisible}
        title="Cancel this order?"
        message={`${formatMoney(order.totalCents)} goes back to the card you paid with.`}
        action={{
          variant: 'danger',
          label: 'Cancel order',
          isLoading: cancellation.isPending,
          disabledReason: isOnline ? undefined : 'Cancelling needs a connection',
          onPress: () => cancellation.mutate(undefined, { onSettled: closeDialog }),
        }}
        cancelLabel="Keep order"
        onCancel={closeDialog}
      />
    </>
  );
}
