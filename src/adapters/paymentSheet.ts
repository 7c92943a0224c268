import type { Purchase } from '@/types/api';
import type { Browser } from './browser';

const RETURN_URL = 'homestretch://payment-return';

export type PaymentResult = 'paid' | 'failed' | 'cancelled';

export interface PaymentSheet {
  /** `ref` is the purchase id. Rejects when the result cannot be learned. */
  pay(amountCents: number, ref: string): Promise<PaymentResult>;
}

export interface PurchaseClient {
  getPurchase(purchaseId: string): Promise<Purchase>;
  confirmPurchase(purchaseId: string): Promise<Purchase>;
}

/** Opens the payment service's wallet page, then asks the server what happened there. */
export function createWalletPaymentSheet(
  browser: Browser,
  purchases: PurchaseClient,
): PaymentSheet {
  return {
    async pay(amountCents, ref) {
      const { checkoutUrl, totalCents } = await purchases.getPurchase(ref);
      if (totalCents !== amountCents) return 'failed';
      const returnUrl = checkoutUrl && (await browser.openSession(checkoutUrl, RETURN_URL));

      // Android can report a closed page after a successful payment, so the server decides.
      const { state } = await purchases.confirmPurchase(ref);
      if (state === 'failed') return 'failed';
      return state === 'pending' && !returnUrl ? 'cancelled' : 'paid';
    },
  };
}
