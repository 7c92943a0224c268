import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import {
  calculateSubtotal,
  type Cart,
  countUnits,
  MAX_UNITS_PER_ORDER,
  quoteCart,
} from '@/domain/food/cart';
import { formatMoney } from '@/domain/money';
import { formatCount } from '@/domain/text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Menu } from '@/types/food';

const LIMIT_NOTE = `An order holds up to ${MAX_UNITS_PER_ORDER} items`;

interface ViewCartButtonProps {
  cart: Cart;
  /** The menu on screen, if any. */
  menu?: Menu;
}

export function ViewCartButton({ cart, menu }: ViewCartButtonProps): ReactElement {
  const router = useRouter();
  const quote = menu?.stand.id === cart.standId ? quoteCart(cart, menu) : undefined;
  const unitCount = quote?.unitCount ?? countUnits(cart.lines);
  const isFull = quote !== undefined && unitCount >= MAX_UNITS_PER_ORDER;
  useAnnouncement(isFull ? LIMIT_NOTE : undefined);

  if (cart.purchaseId) {
    return (
      <Button
        label="Check your payment"
        onPress={() => router.push(`/food/payments/${cart.purchaseId}`)}
      />
    );
  }
  const note = quote ? isFull && LIMIT_NOTE : `Your cart at ${cart.standName}`;
  return (
    <>
      {note && (
        <AppText variant="label" color="secondary" className="text-center">
          {note}
        </AppText>
      )}
      <Button
        label={`View cart · ${formatCount(unitCount, 'item')}`}
        detail={formatMoney(quote?.price.subtotalCents ?? calculateSubtotal(cart.lines))}
        onPress={() => router.push('/food/cart')}
      />
    </>
  );
}
