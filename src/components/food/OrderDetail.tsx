import type { ReactElement } from 'react';
import { View } from 'react-native';
import { NotificationPrompt } from '@/components/notifications/NotificationPrompt';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { PriceLine } from '@/components/ui/PriceLine';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Timeline } from '@/components/ui/Timeline';
import { describeOrder, getOrderStatus, getOrderSteps, isOrderActive } from '@/domain/food/orders';
import { joinFacts } from '@/domain/text';
import { formatDay } from '@/domain/venueTime';
import { useOrderAlerts } from '@/hooks/food/useOrderAlerts';
import { useNow } from '@/hooks/useNow';
import type { FoodOrder } from '@/types/food';
import { FoodPicture } from './FoodPicture';
import { PickupCodeCard } from './PickupCodeCard';
import { PriceSummary } from './PriceSummary';

export function OrderDetail({ order }: { order: FoodOrder }): ReactElement {
  const nowMs = useNow();
  useOrderAlerts(order);
  return (
    <>
      {isOrderActive(order) ? (
        <PickupCodeCard order={order} />
      ) : (
        <Card className="flex-row items-center gap-3 p-4">
          <FoodPicture
            path={order.lines[0]?.imageUrl ?? null}
            isDimmed={order.state === 'cancelled'}
          />
          <View className="flex-1 gap-0.5">
            <AppText role="heading" variant="title">
              {getOrderStatus(order).headline}
            </AppText>
            <AppText variant="label" color="secondary">
              {describeOrder(order, nowMs)}
            </AppText>
          </View>
        </Card>
      )}
      {(order.state === 'placed' || order.state === 'preparing') && (
        <NotificationPrompt reason="Get an alert when it’s ready." />
      )}
      <Card>
        <Timeline steps={getOrderSteps(order)} />
      </Card>
      <SectionHeading
        title={
          isOrderActive(order)
            ? 'Receipt'
            : joinFacts(order.stand.name, formatDay(order.placedAt, nowMs))
        }
      />
      <PriceSummary taxCents={order.taxCents} totalCents={order.totalCents}>
        {order.lines.map(({ menuItemId, name, quantity, unitPriceCents }) => (
          <PriceLine
            key={menuItemId}
            label={`${quantity} × ${name}`}
            cents={quantity * unitPriceCents}
          />
        ))}
      </PriceSummary>
    </>
  );
}
