import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MenuSections } from '@/components/food/MenuSections';
import { StandBadge } from '@/components/food/StandBadge';
import { StandSummary } from '@/components/food/StandSummary';
import { ViewCartButton } from '@/components/food/ViewCartButton';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { CardListSkeleton } from '@/components/ui/Skeleton';
import { useCart } from '@/hooks/food/useCart';
import { useMenuQuery } from '@/hooks/food/useStandQueries';

export default function MenuScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const menuQuery = useMenuQuery(id);
  const { cart } = useCart();
  const stand = menuQuery.data?.stand;
  return (
    <Screen
      title={stand?.name ?? 'Menu'}
      headerRight={stand && <StandBadge stand={stand} />}
      actions={cart && <ViewCartButton cart={cart} menu={menuQuery.data} />}
      onRefresh={menuQuery.refetch}
    >
      <QueryBoundary query={menuQuery} skeleton={<CardListSkeleton count={6} picture="left" />}>
        {(menu) => (
          <>
            <StandSummary stand={menu.stand} />
            <MenuSections menu={menu} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
