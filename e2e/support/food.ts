import type { AxiosInstance } from 'axios';
import type { FoodOrder, Menu } from '../../src/types/food';
import { calculatePrice } from '../../src/domain/money';

export const GRILL_ID = 'stand-paddock-grill';
export const KITCHEN_EMAIL = 'kitchen@example.com';

export async function getGrillMenu(api: AxiosInstance): Promise<Menu> {
  return (await api.get(`/stands/${GRILL_ID}/menu`)).data;
}

/** Orders one of each named item at the grill, through the API and the stand-in gateway. */
export async function placeOrder(api: AxiosInstance, ...itemNames: string[]): Promise<FoodOrder> {
  const { items, taxRateBasisPoints } = await getGrillMenu(api);
  const lines = items
    .filter(({ name }) => itemNames.includes(name))
    .map(({ id, priceCents }) => ({ menuItemId: id, quantity: 1, unitPriceCents: priceCents }));
  const subtotalCents = lines.reduce((cents, line) => cents + line.unitPriceCents, 0);
  const { data } = await api.post('/orders', {
    standPoiId: GRILL_ID,
    lines,
    expectedTotalCents: calculatePrice(subtotalCents, taxRateBasisPoints).totalCents,
    isAgeConfirmed: true,
  });
  await fetch(`${data.purchase.checkoutUrl}/pay`, { method: 'POST' });
  await api.post(`/purchases/${data.purchase.id}/confirm`, {});
  return (await api.get(`/orders/${data.purchase.id}`)).data;
}
