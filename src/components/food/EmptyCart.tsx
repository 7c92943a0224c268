import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { useCart } from '@/hooks/food/useCart';

/** `reason` says why a cart that had lines now has none. */
export function EmptyCart({ reason }: { reason?: string }): ReactElement {
  const router = useRouter();
  const { saveCart } = useCart();
  function browseStands(): void {
    saveCart(null);
    router.dismissTo('/food');
  }
  return (
    <EmptyState
      illustration="shoppingBags"
      title="Your cart is empty"
      message={reason ? `${reason} Nothing was charged.` : 'Order ahead and skip the line.'}
      action={{ label: 'Browse stands', onPress: browseStands }}
    />
  );
}
