import { FoodCheckoutService } from '../../src/checkout/food-checkout.service.js';
import { VisitorPurchasesService } from '../../src/checkout/visitor-purchases.service.js';
import { getBusinessDayEnd } from '../../src/food/business-day.js';
import { StandsService } from '../../src/food/stands.service.js';
import { calculatePrice } from '../../src/purchases/pricing.js';
import { UsersRepository } from '../../src/users/users.repository.js';
import { createSeedId, type SeedContext, VENUE_TIME_ZONE } from './seed-context.js';

const STAND_POI_ID = 'stand-paddock-grill';
const BUYER_EMAIL = 'robin@example.com';
const ORDERED_ITEM_NAMES = [
  ['Smash burger', 'Sweet tea'],
  ['Pretzel and beer cheese', 'Draft lager'],
];

/** Gives the kitchen board orders to work on, once per business day, through the real checkout. */
export async function seedOrders({ app, database, now }: SeedContext): Promise<void> {
  const { stand, items, taxRateBasisPoints } = await app.get(StandsService).getMenu(STAND_POI_ID);
  const buyer = await app.get(UsersRepository).findOrCreateUser(database, BUYER_EMAIL, now);
  const dayEnd = getBusinessDayEnd(now, VENUE_TIME_ZONE).toISOString();

  for (const itemNames of ORDERED_ITEM_NAMES) {
    const lines = items
      .filter(({ name, available }) => available && itemNames.includes(name))
      .map(({ id, priceCents }) => ({ menuItemId: id, quantity: 1, unitPriceCents: priceCents }));
    if (!stand.open || lines.length === 0) continue;

    const subtotalCents = lines.reduce((cents, line) => cents + line.unitPriceCents, 0);
    const { purchase } = await app
      .get(FoodCheckoutService)
      .startFoodCheckout(buyer.id, createSeedId(`order:${dayEnd}:${itemNames.join()}`), {
        standPoiId: STAND_POI_ID,
        lines,
        expectedTotalCents: calculatePrice(subtotalCents, taxRateBasisPoints).totalCents,
        isAgeConfirmed: true,
      });
    if (purchase.state !== 'pending') continue;
    await fetch(`${purchase.checkoutUrl}/pay`, { method: 'POST' });
    await app.get(VisitorPurchasesService).confirmPurchase(buyer.id, purchase.id);
  }
}
