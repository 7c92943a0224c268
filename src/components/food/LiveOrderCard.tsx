import { useRouter } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ProgressSegments } from '@/components/ui/ProgressSegments';
import { getOrderStatus, isOrderActive, ORDER_STEP_COUNT } from '@/domain/food/orders';
import { useOrdersQuery } from '@/hooks/food/useOrderQueries';
import type { FoodOrder } from '@/types/food';

/** One card for each of the visitor's active orders, and nothing without one. */
export function LiveOrderCard(): ReactNode {
  const { data: orders = [] } = useOrdersQuery();
  return orders
    .filter(isOrderActive)
    .map((order) => <OrderProgressCard key={order.id} order={order} />);
}

function OrderProgressCard({ order }: { order: FoodOrder }): ReactElement {
  const router = useRouter();
  const { headline, stepCount } = getOrderStatus(order);
  const isReady = order.state === 'ready';
  return (
    <Card className="gap-2.5 px-4 py-3.5" onPress={() => router.push(`/food/orders/${order.id}`)}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText variant="bodyStrong" color={isReady ? 'success' : 'primary'} className="shrink">
          {isReady ? `${headline} · ${order.pickupCode}` : headline}
        </AppText>
        <AppText variant="labelStrong" color="brand" className="shrink">
          {order.stand.name}
        </AppText>
      </View>
      <ProgressSegments segmentCount={ORDER_STEP_COUNT} filledCount={stepCount} />
    </Card>
  );
}
