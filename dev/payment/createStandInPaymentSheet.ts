import axios from 'axios';
import { create } from 'zustand';
import type { PaymentResult, PaymentSheet, PurchaseClient } from '@/adapters/paymentSheet';

type PayerChoice = 'pay' | 'decline' | 'cancel';

interface OpenPayment {
  amountCents: number;
  description: string;
  choose: (choice: PayerChoice) => void;
}

export const useOpenPayment = create<OpenPayment | null>(() => null);

/** Shows StandInPaymentSheet, and reports the payer's choice to the stand-in gateway. */
export function createStandInPaymentSheet(purchases: PurchaseClient): PaymentSheet {
  return {
    async pay(amountCents, ref): Promise<PaymentResult> {
      const { checkoutUrl, description } = await purchases.getPurchase(ref);
      const choice = await new Promise<PayerChoice>((choose) =>
        useOpenPayment.setState({ amountCents, description, choose }, true),
      );
      useOpenPayment.setState(null, true);
      if (choice === 'cancel') return 'cancelled';
      const { data } = await axios.post<{ status: string }>(`${checkoutUrl}/${choice}`, {});
      return data.status === 'paid' ? 'paid' : 'failed';
    },
  };
}
