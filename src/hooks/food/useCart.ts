import { useStore } from 'zustand';
import type { Cart } from '@/domain/food/cart';
import { useUser } from '@/hooks/account/useSession';
import { useDependencies } from '@/hooks/useDependencies';

interface CurrentCart {
  cart: Cart | null;
  saveCart: (cart: Cart | null) => void;
}

export function useCart(): CurrentCart {
  const { cartStore } = useDependencies().stores;
  const accountId = useUser()?.id;
  const cart = useStore(cartStore, ({ guestCart, cartsByAccountId }) => {
    const accountCart = accountId === undefined ? undefined : cartsByAccountId[accountId];
    // A payment without an outcome is resolved before another cart can replace it.
    return accountCart?.purchaseId ? accountCart : (guestCart ?? accountCart ?? null);
  });
  return { cart, saveCart: (newCart) => cartStore.getState().saveCart(accountId, newCart) };
}
