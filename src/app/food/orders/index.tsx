import type { ReactElement } from 'react';
import { OrderHistory } from '@/components/food/OrderHistory';
import { NextPageButton } from '@/components/ui/NextPageButton';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { SignedOutState } from '@/components/ui/SignedOutState';
import { CardListSkeleton } from '@/components/ui/Skeleton';
import { useUser } from '@/hooks/account/useSession';
import { useOrdersQuery } from '@/hooks/food/useOrderQueries';

export default function OrdersScreen(): ReactElement {
  const user = useUser();
  const ordersQuery = useOrdersQuery();
  if (!user) {
    return (
      <Screen title="My orders">
        <SignedOutState
          illustration="receipt"
          title="Your orders live here"
          message="Sign in to see your pickup codes and receipts."
        />
      </Screen>
    );
  }
  return (
    <Screen title="My orders" onRefresh={ordersQuery.refetch}>
      <QueryBoundary query={ordersQuery} skeleton={<CardListSkeleton picture="left" />}>
        {(orders) => <OrderHistory orders={orders} />}
      </QueryBoundary>
      <NextPageButton label="Show older orders" query={ordersQuery} />
    </Screen>
  );
}
