import type { ReactElement } from 'react';
import { CartReview } from '@/components/food/CartReview';
import { EmptyCart } from '@/components/food/EmptyCart';
import { QueryPlaceholder } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { CardListSkeleton } from '@/components/ui/Skeleton';
import { StaleDataBanner } from '@/components/ui/StaleDataBanner';
import type { Cart } from '@/domain/food/cart';
import { useCart } from '@/hooks/food/useCart';
import { useMenuQuery } from '@/hooks/food/useStandQueries';

export default function CartScreen(): ReactElement {
  const { cart } = useCart();
  if (cart) return <FilledCartScreen cart={cart} />;
  return (
    <Screen title="Your cart">
      <EmptyCart />
    </Screen>
  );
}

function FilledCartScreen({ cart }: { cart: Cart }): ReactElement {
  const menuQuery = useMenuQuery(cart.standId);
  if (!menuQuery.data) {
    return (
      <Screen title="Your cart">
        <QueryPlaceholder
          query={menuQuery}
          skeleton={<CardListSkeleton count={3} picture="left" />}
        />
      </Screen>
    );
  }
  return (
    <CartReview cart={cart} menu={menuQuery.data} banner={<StaleDataBanner query={menuQuery} />} />
  );
}
