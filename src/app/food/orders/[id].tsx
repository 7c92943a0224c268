import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { OrderActions } from '@/components/food/OrderActions';
import { OrderDetail } from '@/components/food/OrderDetail';
import { Badge } from '@/components/ui/Badge';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { SignedOutState } from '@/components/ui/SignedOutState';
import { CardListSkeleton } from '@/components/ui/Skeleton';
import { getOrderStatus } from '@/domain/food/orders';
import { useUser } from '@/hooks/account/useSession';
import { useOrderQuery } from '@/hooks/food/useOrderQueries';

export default function OrderStatusScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const user = useUser();
  const orderQuery = useOrderQuery(id);
  const order = orderQuery.data;
  if (!user) {
    return (
      <Screen title="Your order">
        <SignedOutState
          illustration="receipt"
          title="Sign in to see this order"
          message="Use the account that you ordered with."
        />
      </Screen>
    );
  }
  const status = order && getOrderStatus(order);
  return (
    <Screen
      title={order ? `Order ${order.number}` : 'Your order'}
      headerRight={status && <Badge label={status.label} tone={status.tone} />}
      actions={order && <OrderActions order={order} />}
      onRefresh={orderQuery.refetch}
    >
      <QueryBoundary query={orderQuery} skeleton={<CardListSkeleton count={2} picture="top" />}>
        {(loadedOrder) => <OrderDetail order={loadedOrder} />}
      </QueryBoundary>
    </Screen>
  );
}
