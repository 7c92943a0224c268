import { createPurchase } from '../../../test/factories/events';
import { createWalletPaymentSheet } from '../paymentSheet';

function payWith({ returnUrl, confirmedState }) {
  const purchase = createPurchase();
  const browser = { openSession: async () => returnUrl };
  const purchases = {
    getPurchase: async () => purchase,
    confirmPurchase: async () => ({ ...purchase, state: confirmedState }),
  };
  return createWalletPaymentSheet(browser, purchases).pay(purchase.totalCents, purchase.id);
}

describe('wallet payment sheet', () => {
  it('returns paid when the page was dismissed but the server has the payment', async () => {
    expect(await payWith({ returnUrl: null, confirmedState: 'paid' })).toBe('paid');
  });

  it('returns cancelled when the page was dismissed and the payment is pending', async () => {
    expect(await payWith({ returnUrl: null, confirmedState: 'pending' })).toBe('cancelled');
  });

  it('returns failed when the server reports a decline', async () => {
    const returnUrl = 'homestretch://payment-return';

    expect(await payWith({ returnUrl, confirmedState: 'failed' })).toBe('failed');
  });
});
