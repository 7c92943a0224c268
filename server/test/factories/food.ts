import type { Test } from 'supertest';
import { getOnlyRow } from '../../src/database/database.js';
import type { OrderResponse } from '../../src/food/orders.dto.js';
import { type MenuItem, menuItems } from '../../src/food/stands.table.js';
import { calculatePrice } from '../../src/purchases/pricing.js';
import { VenueSettingsService } from '../../src/venue-settings/venue-settings.service.js';
import { app, database } from '../support/test-server.js';
import { createPoi } from './pois.js';
import { payPurchase } from './tickets.js';
import { createStaffMember, createVisitor, type TestUser } from './users.js';

type Cart = [item: MenuItem, quantity: number][];

/** At a new stand, unless `values` names one. */
export async function createMenuItem(values: Partial<MenuItem> = {}): Promise<MenuItem> {
  const standPoiId =
    values.standPoiId ?? (await createPoi({ type: 'concession', name: 'Test Grill' })).id;
  const rows = await database
    .insert(menuItems)
    .values({ name: 'Chili dog', category: 'Food', priceCents: 850, ...values, standPoiId })
    .returning();
  return getOnlyRow(rows);
}

export function createKitchenStaff(standPoiId: string): Promise<TestUser> {
  return createStaffMember('concessions', { staffStandPoiId: standPoiId });
}

export async function createCheckoutBody(cart: Cart) {
  const { taxRateBasisPoints } = await app.get(VenueSettingsService).getSettings();
  const subtotalCents = cart.reduce((sum, [item, quantity]) => sum + item.priceCents * quantity, 0);
  return {
    standPoiId: cart[0]?.[0].standPoiId,
    lines: cart.map(([{ id, priceCents }, quantity]) => ({
      menuItemId: id,
      quantity,
      unitPriceCents: priceCents,
    })),
    expectedTotalCents: calculatePrice(subtotalCents, taxRateBasisPoints).totalCents,
  };
}

export async function startFoodCheckout(buyer: TestUser, cart: Cart, overrides: object = {}) {
  return buyer.api.post('/orders').send({ ...(await createCheckoutBody(cart)), ...overrides });
}

export async function createFoodOrder(
  options: { owner?: TestUser; item?: MenuItem } = {},
): Promise<OrderResponse> {
  const owner = options.owner ?? (await createVisitor());
  const item = options.item ?? (await createMenuItem());
  const { body } = await startFoodCheckout(owner, [[item, 1]], { isAgeConfirmed: true });
  await payPurchase(owner, body.purchase.id).expect(200);
  return (await owner.api.get(`/orders/${body.purchase.id}`).expect(200)).body;
}

export function moveOrder(
  staffMember: TestUser,
  orderId: string,
  fromState: string,
  toState: string,
): Test {
  return staffMember.api.post(`/staff/orders/${orderId}/move`).send({ fromState, toState });
}
