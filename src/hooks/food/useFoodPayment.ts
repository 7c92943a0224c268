import type { UseQueryResult } from '@tanstack/react-query';
import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback } from 'react';
import { usePurchaseConfirmation } from '@/hooks/checkout/usePurchaseConfirmation';
import { useDependencies } from '@/hooks/useDependencies';
import { getProblemCode } from '@/services/apiError';
import type { Purchase } from '@/types/api';
import { useRefreshOrders } from './useOrderQueries';

/** Waits for a food purchase's outcome, applies it to the cart, and opens the order once paid. */
export function useFoodPayment(purchaseId: string): UseQueryResult<Purchase> {
  const { cartStore } = useDependencies().stores;
  const router = useRouter();
  const purchaseQuery = usePurchaseConfirmation(purchaseId, useRefreshOrders());
  const isUnknownPurchase = getProblemCode(purchaseQuery.error) === 'not_found';
  const state = isUnknownPurchase ? 'failed' : (purchaseQuery.data?.state ?? 'pending');

  useFocusEffect(
    useCallback(() => {
      if (state === 'pending') return;
      cartStore.getState().finishPayment(purchaseId, state === 'paid');
      if (state !== 'paid') return;
      // Back from the order leads to the tabs, not through the menu.
      if (router.canDismiss()) router.dismissAll();
      router.push(`/food/orders/${purchaseId}`);
    }, [cartStore, purchaseId, router, state]),
  );
  return purchaseQuery;
}
