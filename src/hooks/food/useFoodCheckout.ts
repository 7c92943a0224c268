import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { usePayment } from '@/hooks/checkout/usePayment';
import { useDependencies } from '@/hooks/useDependencies';
import { useIdempotencyKey } from '@/hooks/useIdempotencyKey';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { getErrorKind, getErrorMessage } from '@/services/apiError';
import { startFoodCheckout } from '@/services/food.service';
import type { FoodCheckoutRequest } from '@/types/food';
import { useCart } from './useCart';
import { STANDS_QUERY_KEY } from './useStandQueries';

export interface FoodCheckoutFlow {
  startCheckout: (request: FoodCheckoutRequest) => void;
  isPending: boolean;
  errorMessage?: string;
  clearError: () => void;
}

export function useFoodCheckout(): FoodCheckoutFlow {
  const { api, queryClient, stores } = useDependencies();
  const router = useRouter();
  const { cart, saveCart } = useCart();
  const sendWithKey = useIdempotencyKey();
  const { payPurchase } = usePayment();

  async function checkOut(request: FoodCheckoutRequest): Promise<void> {
    const { purchase } = await sendWithKey(request, (key) => startFoodCheckout(api, request, key));
    saveCart(cart && { ...cart, purchaseId: purchase.id });
    if ((await payPurchase(purchase)) === 'submitted')
      router.replace(`/food/payments/${purchase.id}`);
    else stores.cartStore.getState().finishPayment(purchase.id, false);
  }

  const checkout = useMutation({
    mutationFn: checkOut,
    // After a refusal, the current menu shows what changed.
    onError: async (error) => {
      if (getErrorKind(error) !== 'refused') return;
      await queryClient.invalidateQueries({ queryKey: STANDS_QUERY_KEY });
    },
  });

  return {
    startCheckout: useSingleFlight(checkout.mutateAsync),
    isPending: checkout.isPending,
    errorMessage: checkout.error ? getErrorMessage(checkout.error) : undefined,
    clearError: checkout.reset,
  };
}
