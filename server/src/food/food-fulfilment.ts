import { Injectable } from '@nestjs/common';
import { addMilliseconds, MINUTE_MS } from '../common/time.js';
import { Clock } from '../config/clock.js';
import type { Transaction } from '../database/database.js';
import type { Fulfilment, FulfilmentResult } from '../purchases/fulfilment.js';
import type { Purchase } from '../purchases/purchases.table.js';
import { VenueSettingsService } from '../venue-settings/venue-settings.service.js';
import { getBusinessDayEnd } from './business-day.js';
import { MenuItemsRepository } from './menu-items.repository.js';
import { OrdersRepository } from './orders.repository.js';
import type { FoodReservation, NewFoodOrder, OrderLine } from './orders.table.js';
import { createPickupCode } from './pickup-code.js';
import { StandsRepository } from './stands.repository.js';

const MAX_PICKUP_CODE_ATTEMPTS = 20;

@Injectable()
export class FoodFulfilment implements Fulfilment {
  constructor(
    private readonly stands: StandsRepository,
    private readonly menuItems: MenuItemsRepository,
    private readonly orders: OrdersRepository,
    private readonly venueSettings: VenueSettingsService,
    private readonly clock: Clock,
  ) {}

  async fulfilPurchase(
    transaction: Transaction,
    { id, userId }: Purchase,
  ): Promise<FulfilmentResult> {
    const reservation = await this.orders.takeReservation(transaction, id);
    if (!userId) {
      return { isFulfilled: false, refundReason: 'The account was deleted during payment.' };
    }
    const stand = await this.stands.lockStand(transaction, reservation.standPoiId);
    if (!stand?.open) {
      return { isFulfilled: false, refundReason: 'The stand closed while you were paying.' };
    }
    const soldOutLine = await this.findSoldOutLine(transaction, reservation);
    if (soldOutLine) {
      const refundReason = `${soldOutLine.name} sold out while you were paying.`;
      return { isFulfilled: false, refundReason };
    }

    const now = this.clock.getTime();
    const { timeZone } = await this.venueSettings.readSettings(transaction);
    await this.insertOrderWithCode(transaction, {
      id,
      userId,
      standPoiId: stand.id,
      lines: reservation.lines,
      placedAt: now,
      estimatedReadyAt: addMilliseconds(now, stand.waitMinutes * MINUTE_MS),
      closesAt: getBusinessDayEnd(now, timeZone),
    });
    return { isFulfilled: true };
  }

  /** Food holds no stock, and the reservation stays because its payment can still arrive. */
  async releaseReservation(): Promise<void> {}

  async revokePurchase(transaction: Transaction, purchase: Purchase): Promise<void> {
    // Also locks a collected order, which the update skips and the kitchen could reopen meanwhile.
    await this.orders.lockOrder(transaction, purchase.id);
    await this.orders.cancelActiveOrder(transaction, purchase.id, this.clock.getTime());
  }

  private async findSoldOutLine(
    transaction: Transaction,
    { standPoiId, lines }: FoodReservation,
  ): Promise<OrderLine | undefined> {
    const items = await this.menuItems.findStandItems(transaction, standPoiId);
    return lines.find(({ menuItemId }) => !items.find(({ id }) => id === menuItemId)?.available);
  }

  private async insertOrderWithCode(
    transaction: Transaction,
    values: Omit<NewFoodOrder, 'pickupCode'>,
  ): Promise<void> {
    for (let attempt = 0; attempt < MAX_PICKUP_CODE_ATTEMPTS; attempt += 1) {
      const pickupCode = createPickupCode();
      if (await this.orders.insertOrder(transaction, { ...values, pickupCode })) return;
    }
    throw new Error(
      `No unused pickup code for ${values.standPoiId} in ${MAX_PICKUP_CODE_ATTEMPTS} attempts`,
    );
  }
}
