import { useDependencies } from '@/hooks/useDependencies';
import { useToast } from '@/hooks/useToast';
import { cancelPurchase, confirmPurchase } from '@/services/purchases.service';
import type { Purchase } from '@/types/api';

/** After `submitted`, usePurchaseConfirmation learns the outcome from the server. */
type PaymentOutcome = 'submitted' | 'abandoned';

interface Payment {
  payPurchase: (purchase: Purchase) => Promise<PaymentOutcome>;
  abandonPurchase: (purchase: Purchase) => Promise<void>;
}

/** Runs the pay sheet for a purchase of any kind. */
export function usePayment(): Payment {
  const { api, paymentSheet, stores } = useDependencies();
  const showToast = useToast();

  async function abandonPurchase(purchase: Purchase): Promise<void> {
    // When this request is lost, the hold still ends at purchase.expiresAt.
    await cancelPurchase(api, purchase.id).catch(() => undefined);
  }

  async function payPurchase(purchase: Purchase): Promise<PaymentOutcome> {
    // An earlier attempt's failure must not still show over this attempt's confirmation.
    stores.toastStore.setState({ toast: null });
    if (purchase.state !== 'pending') return 'submitted';
    const result = await paymentSheet.pay(purchase.totalCents, purchase.id).catch(() => 'unknown');
    if (result === 'paid' || result === 'unknown') return 'submitted';

    if (result === 'failed') {
      showToast('The payment didn’t go through. Try again or use another card.', 'danger');
      await confirmPurchase(api, purchase.id).catch(() => undefined);
    }
    await abandonPurchase(purchase);
    return 'abandoned';
  }

  return { payPurchase, abandonPurchase };
}
