import { useRouter } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { PriceLine } from '@/components/ui/PriceLine';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { TextLink } from '@/components/ui/TextLink';
import { type Cart, quoteCart, setQuantity } from '@/domain/food/cart';
import { useCart } from '@/hooks/food/useCart';
import { useFoodCheckout } from '@/hooks/food/useFoodCheckout';
import type { Menu, MenuItem } from '@/types/food';
import { CartActions } from './CartActions';
import { EmptyCart } from './EmptyCart';
import { MenuItemRow } from './MenuItemRow';
import { PriceSummary } from './PriceSummary';
import { StandSummary } from './StandSummary';
import { ViewCartButton } from './ViewCartButton';

interface CartReviewProps {
  cart: Cart;
  menu: Menu;
  banner: ReactNode;
}

export function CartReview({ cart, menu, banner }: CartReviewProps): ReactElement {
  const { stand } = menu;
  const router = useRouter();
  const { saveCart } = useCart();
  const checkout = useFoodCheckout();
  const quote = quoteCart(cart, menu);
  const hasUnknownPayment = cart.purchaseId !== undefined && !checkout.isPending;
  const isEditable = !cart.purchaseId;

  function changeQuantity(item: MenuItem, quantity: number): void {
    if (checkout.isPending) return;
    saveCart(setQuantity(cart, stand, item, quantity));
  }

  if (quote.lines.length === 0 && isEditable) {
    return (
      <Screen title="Your cart">
        <EmptyCart reason={quote.changes.join(' ')} />
      </Screen>
    );
  }
  return (
    <Screen
      title="Your cart"
      headerRight={isEditable && <TextLink label="Clear" onPress={() => saveCart(null)} />}
      actions={
        hasUnknownPayment ? (
          <ViewCartButton cart={cart} />
        ) : (
          <CartActions menu={menu} quote={quote} checkout={checkout} />
        )
      }
    >
      {banner}
      <StandSummary stand={stand} />
      <SectionHeading
        title={stand.name}
        action={{ label: 'Add items', onPress: () => router.dismissTo(`/food/stands/${stand.id}`) }}
      />
      <RowGroup>
        {quote.lines.map(({ item }) => (
          <MenuItemRow
            key={item.id}
            item={item}
            quote={quote}
            minimumAge={menu.alcoholMinimumAge}
            onChangeQuantity={hasUnknownPayment ? undefined : changeQuantity}
          />
        ))}
      </RowGroup>
      <PriceSummary {...quote.price}>
        <PriceLine label="Subtotal" cents={quote.price.subtotalCents} />
      </PriceSummary>
      <AppText variant="caption" color="tertiary" className="text-center">
        You can cancel for a full refund until the kitchen starts.
      </AppText>
    </Screen>
  );
}
