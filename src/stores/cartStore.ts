import type { KeyValueStorage } from '@/adapters/storage';
import type { Cart } from '@/domain/food/cart';
import {
  type AccountScopedState,
  createPersistedStore,
  type PersistedStore,
} from './createPersistedStore';

interface CartState extends AccountScopedState {
  /** A guest's cart follows them through sign-in, and becomes the account's on its next change. */
  guestCart: Cart | null;
  cartsByAccountId: Record<string, Cart | undefined>;
  saveCart: (accountId: string | undefined, cart: Cart | null) => void;
  /** Empties the cart that `purchaseId` paid for, or unlocks it when the payment bought nothing. */
  finishPayment: (purchaseId: string, isPaid: boolean) => void;
}

export function createCartStore(storage: KeyValueStorage): PersistedStore<CartState> {
  return createPersistedStore<CartState>(storage, { name: 'cart', migrations: [] }, (set, get) => ({
    guestCart: null,
    cartsByAccountId: {},
    saveCart: (accountId, cart) => {
      if (accountId === undefined) return void set({ guestCart: cart });
      const cartsByAccountId = { ...get().cartsByAccountId, [accountId]: cart ?? undefined };
      set({ guestCart: null, cartsByAccountId });
    },
    finishPayment: (purchaseId, isPaid) => {
      for (const [accountId, cart] of Object.entries(get().cartsByAccountId)) {
        if (cart?.purchaseId !== purchaseId) continue;
        get().saveCart(accountId, isPaid ? null : { ...cart, purchaseId: undefined });
      }
    },
    eraseAccount: (accountId) => get().saveCart(accountId, null),
  }));
}
