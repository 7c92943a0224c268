import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { LiveOrderCard } from '@/components/food/LiveOrderCard';
import { StandList } from '@/components/food/StandList';
import { ViewCartButton } from '@/components/food/ViewCartButton';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { CardListSkeleton } from '@/components/ui/Skeleton';
import { TextLink } from '@/components/ui/TextLink';
import { useCart } from '@/hooks/food/useCart';
import { useStandsQuery } from '@/hooks/food/useStandQueries';

export default function StandsScreen(): ReactElement {
  const router = useRouter();
  const standsQuery = useStandsQuery();
  const { cart } = useCart();
  return (
    <Screen
      title="Express Pickup"
      headerRight={<TextLink label="My orders" onPress={() => router.push('/food/orders')} />}
      actions={cart && <ViewCartButton cart={cart} />}
      onRefresh={standsQuery.refetch}
    >
      <LiveOrderCard />
      <QueryBoundary query={standsQuery} skeleton={<CardListSkeleton count={6} picture="left" />}>
        {(stands) => <StandList stands={stands} />}
      </QueryBoundary>
    </Screen>
  );
}
