import { useRouter } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { WrappingRow } from '@/components/ui/WrappingRow';
import { getOrderStatus } from '@/domain/food/orders';
import { formatMoney } from '@/domain/money';
import { joinFacts } from '@/domain/text';
import { formatDay, formatTime } from '@/domain/venueTime';
import { useNow } from '@/hooks/useNow';
import type { FoodOrder } from '@/types/food';
import { FoodPicture } from './FoodPicture';

export function OrderHistory({ orders }: { orders: FoodOrder[] }): ReactNode {
  const router = useRouter();
  const nowMs = useNow();
  if (orders.length === 0) {
    return (
      <EmptyState
        illustration="hotDog"
        title="No orders yet"
        message="Order from your seat and skip the line."
        action={{ label: 'Browse stands', onPress: () => router.dismissTo('/food') }}
      />
    );
  }
  return orders.map((order) => <OrderCard key={order.id} order={order} nowMs={nowMs} />);
}

function OrderCard({ order, nowMs }: { order: FoodOrder; nowMs: number }): ReactElement {
  const { id, stand, lines, placedAt, totalCents } = order;
  const router = useRouter();
  const { label, tone } = getOrderStatus(order);
  return (
    <Card
      className="flex-row items-start gap-3 px-4 py-3"
      onPress={() => router.push(`/food/orders/${id}`)}
    >
      <FoodPicture path={lines[0]?.imageUrl ?? null} />
      <View className="flex-1 gap-1">
        <WrappingRow className="gap-y-1">
          <AppText variant="bodyStrong" className="shrink">
            {stand.name}
          </AppText>
          <Badge label={label} tone={tone} />
        </WrappingRow>
        <AppText variant="label" color="secondary">
          {lines.map(({ quantity, name }) => `${quantity}\u00A0×\u00A0${name}`).join(', ')}
        </AppText>
        <AppText variant="caption" color="tertiary" isTabular>
          {joinFacts(formatDay(placedAt, nowMs), formatTime(placedAt), formatMoney(totalCents))}
        </AppText>
      </View>
    </Card>
  );
}
