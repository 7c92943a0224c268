import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { usePayment } from '@/hooks/checkout/usePayment';
import { useDependencies } from '@/hooks/useDependencies';
import { useIdempotencyKey } from '@/hooks/useIdempotencyKey';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { getErrorMessage } from '@/services/apiError';
import { startTicketCheckout } from '@/services/purchases.service';
import type { Purchase } from '@/types/api';
import type { TicketCheckout, TicketCheckoutRequest } from '@/types/events';
import { EVENTS_QUERY_KEY } from './useEventQueries';

export interface TicketCheckoutFlow {
  startCheckout: (request: TicketCheckoutRequest) => void;
  /** Held seats that are not side by side, which the buyer accepts or releases before paying. */
  splitSeats?: TicketCheckout['seats'];
  acceptSplitSeats: () => void;
  releaseSplitSeats: () => void;
  isPending: boolean;
  errorMessage?: string;
}

export function useTicketCheckout(): TicketCheckoutFlow {
  const { api, queryClient } = useDependencies();
  const router = useRouter();
  const sendWithKey = useIdempotencyKey();
  const { payPurchase, abandonPurchase } = usePayment();
  const [splitCheckout, setSplitCheckout] = useState<TicketCheckout>();

  const step = useMutation({
    mutationFn: (runStep: () => Promise<void>) => runStep(),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: EVENTS_QUERY_KEY }),
  });
  const runStep = useSingleFlight(step.mutateAsync);

  async function completePurchase(purchase: Purchase): Promise<void> {
    if ((await payPurchase(purchase)) === 'submitted') router.replace(`/purchases/${purchase.id}`);
  }

  async function holdSeats(request: TicketCheckoutRequest): Promise<void> {
    const checkout = await sendWithKey(request, (key) => startTicketCheckout(api, request, key));
    if (checkout.isSeatedTogether) await completePurchase(checkout.purchase);
    else setSplitCheckout(checkout);
  }

  function resolveSplitSeats(resolve: (purchase: Purchase) => Promise<void>): void {
    setSplitCheckout(undefined);
    if (splitCheckout) runStep(() => resolve(splitCheckout.purchase));
  }

  return {
    startCheckout: (request) => runStep(() => holdSeats(request)),
    splitSeats: splitCheckout?.seats,
    acceptSplitSeats: () => resolveSplitSeats(completePurchase),
    releaseSplitSeats: () => resolveSplitSeats(abandonPurchase),
    isPending: step.isPending,
    errorMessage: step.error ? getErrorMessage(step.error) : undefined,
  };
}
