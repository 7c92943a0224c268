import { Injectable } from '@nestjs/common';
import { MenuItemsRepository } from '../food/menu-items.repository.js';
import { OrdersRepository } from '../food/orders.repository.js';
import type { OrderLine } from '../food/orders.table.js';
import { type Stand, StandsRepository } from '../food/stands.repository.js';
import type { MenuItem } from '../food/stands.table.js';
import { ConflictProblem, NotFoundProblem } from '../http/problem.js';
import { calculatePrice } from '../purchases/pricing.js';
import { toPurchaseResponse } from '../purchases/purchases.mapper.js';
import { VenueSettingsService } from '../venue-settings/venue-settings.service.js';
import { CheckoutService } from './checkout.service.js';
import {
  countUnits,
  type FoodCheckoutRequest,
  type FoodCheckoutResponse,
} from './food-checkout.dto.js';

class MenuChangedProblem extends ConflictProblem {
  constructor() {
    super('menu_changed', 'The menu just changed. Check your cart before you pay.');
  }
}

@Injectable()
export class FoodCheckoutService {
  constructor(
    private readonly checkout: CheckoutService,
    private readonly stands: StandsRepository,
    private readonly menuItems: MenuItemsRepository,
    private readonly orders: OrdersRepository,
    private readonly venueSettings: VenueSettingsService,
  ) {}

  async startFoodCheckout(
    userId: string,
    idempotencyKey: string,
    request: FoodCheckoutRequest,
  ): Promise<FoodCheckoutResponse> {
    const { taxRateBasisPoints, timeZone, alcoholMinimumAge } =
      await this.venueSettings.getSettings();
    const { standPoiId, expectedTotalCents, isAgeConfirmed } = request;
    let lines: OrderLine[] = [];
    const purchase = await this.checkout.startCheckout({
      userId,
      idempotencyKey,
      kind: 'food',
      goodsId: standPoiId,
      findGoods: (transaction) =>
        Promise.all([
          this.stands.findStand(transaction, standPoiId),
          this.menuItems.findStandItems(transaction, standPoiId),
        ]),
      createQuote: ([stand, items]) => {
        assertOpen(stand);
        lines = createOrderLines(items, request.lines);
        const price = calculatePrice(calculateSubtotal(lines), taxRateBasisPoints);
        if (price.totalCents !== expectedTotalCents) throw new MenuChangedProblem();
        if (!isAgeConfirmed && lines.some(({ ageRestricted }) => ageRestricted)) {
          const detail = `Confirm that you are ${alcoholMinimumAge} or older.`;
          throw new ConflictProblem('age_not_confirmed', detail);
        }
        const lineTexts = lines.map(({ quantity, name }) => `${quantity} × ${name}`);
        return { ...price, description: `${stand.name}: ${lineTexts.join(', ')}` };
      },
      reserveGoods: (transaction, { id: purchaseId }) =>
        this.orders.insertReservation(transaction, { purchaseId, standPoiId, lines }),
    });
    return { purchase: toPurchaseResponse(purchase, timeZone) };
  }
}

function assertOpen(stand: Stand | undefined): asserts stand {
  if (!stand) throw new NotFoundProblem('Stand');
  if (!stand.open) throw new ConflictProblem('stand_closed', `${stand.name} is closed.`);
}

/** One line per item, in menu order. Throws when an item is not on sale at the price seen. */
function createOrderLines(items: MenuItem[], cartLines: FoodCheckoutRequest['lines']): OrderLine[] {
  for (const { menuItemId, unitPriceCents } of cartLines) {
    const item = items.find(({ id }) => id === menuItemId);
    if (!item?.available || item.priceCents !== unitPriceCents) throw new MenuChangedProblem();
  }
  return items
    .map(({ id, name, imageId, priceCents, ageRestricted }) => ({
      menuItemId: id,
      name,
      imageId,
      quantity: countUnits(cartLines, id),
      unitPriceCents: priceCents,
      ageRestricted,
    }))
    .filter(({ quantity }) => quantity > 0);
}

function calculateSubtotal(lines: OrderLine[]): number {
  return lines.reduce((cents, line) => cents + line.unitPriceCents * line.quantity, 0);
}
