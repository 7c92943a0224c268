import { useRouter } from 'expo-router';
import Wallet from 'lucide-react-native/icons/wallet';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import {
  acceptQuote,
  type CartQuote,
  createCheckoutRequest,
  MAX_UNITS_PER_ORDER,
} from '@/domain/food/cart';
import { formatMoney } from '@/domain/money';
import { useUser } from '@/hooks/account/useSession';
import { useCart } from '@/hooks/food/useCart';
import type { FoodCheckoutFlow } from '@/hooks/food/useFoodCheckout';
import { useIsOnline } from '@/hooks/useAppStatus';
import type { Menu } from '@/types/food';

interface CartActionsProps {
  menu: Menu;
  quote: CartQuote;
  checkout: FoodCheckoutFlow;
}

export function CartActions({ menu, quote, checkout }: CartActionsProps): ReactElement {
  const { stand, alcoholMinimumAge } = menu;
  const router = useRouter();
  const user = useUser();
  const isOnline = useIsOnline();
  const { saveCart } = useCart();
  const [isAgeDialogVisible, setIsAgeDialogVisible] = useState(false);
  const total = formatMoney(quote.price.totalCents);

  function getDisabledReason(): string | undefined {
    if (!isOnline) return 'Ordering needs a connection';
    if (!stand.open) return `${stand.name} is closed`;
    // A sold-out line that comes back on sale can take the cart over the limit.
    const isOverLimit = quote.unitCount > MAX_UNITS_PER_ORDER;
    return isOverLimit ? `An order holds up to ${MAX_UNITS_PER_ORDER} items` : undefined;
  }

  function acceptChanges(): void {
    saveCart(acceptQuote(quote, stand));
    checkout.clearError();
  }

  function submitOrder(isAgeConfirmed: boolean): void {
    setIsAgeDialogVisible(false);
    checkout.startCheckout(createCheckoutRequest(quote, stand, isAgeConfirmed));
  }

  function checkOut(): void {
    if (!user) router.push('/sign-in');
    else if (quote.requiresId) setIsAgeDialogVisible(true);
    else submitOrder(false);
  }

  if (quote.changes.length > 0 && !checkout.isPending) {
    return (
      <>
        <Notice tone="danger" message={quote.changes.join(' ')} />
        <Button label="Accept new total" detail={total} onPress={acceptChanges} />
      </>
    );
  }
  return (
    <>
      {checkout.errorMessage && stand.open ? (
        <Notice tone="danger" message={checkout.errorMessage} />
      ) : null}
      <Button
        label="Check out"
        icon={Wallet}
        detail={total}
        onPress={checkOut}
        isLoading={checkout.isPending}
        disabledReason={getDisabledReason()}
      />
      <Dialog
        isVisible={isAgeDialogVisible}
        title={`Are you ${alcoholMinimumAge} or older?`}
        message="This order has an age-restricted item. The stand checks your photo ID at pickup."
        action={{ label: `I’m ${alcoholMinimumAge} or older`, onPress: () => submitOrder(true) }}
        cancelLabel="Back to cart"
        onCancel={() => setIsAgeDialogVisible(false)}
      />
    </>
  );
}
