import type { UseQueryResult } from '@tanstack/react-query';
import { SECOND_MS } from '@/constants/time';
import { useAccountQuery } from '@/hooks/account/useAccountQuery';
import { useDependencies } from '@/hooks/useDependencies';
import { usePolling } from '@/hooks/usePolling';
import { confirmPurchase } from '@/services/purchases.service';
import type { Purchase } from '@/types/api';

const POLL_INTERVAL_MS = 2 * SECOND_MS;

/** Asks until the purchase is final. `onPaid` loads what was bought before the result shows. */
export function usePurchaseConfirmation(
  purchaseId: string,
  onPaid: () => Promise<void>,
): UseQueryResult<Purchase> {
  const { adapters, api } = useDependencies();
  const getPollInterval = usePolling(POLL_INTERVAL_MS);
  return useAccountQuery({
    queryKey: ['purchaseConfirmation', purchaseId],
    queryFn: async () => {
      const purchase = await confirmPurchase(api, purchaseId);
      if (purchase.state === 'paid') {
        await onPaid();
        adapters.haptics.signalSuccess();
      }
      return purchase;
    },
    refetchInterval: (query) =>
      (query.state.data?.state ?? 'pending') === 'pending' && getPollInterval(query),
  });
}
