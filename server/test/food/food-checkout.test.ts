import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { users } from '../../src/users/users.table.js';
import { VenueSettingsService } from '../../src/venue-settings/venue-settings.service.js';
import {
  createCheckoutBody,
  createKitchenStaff,
  createMenuItem,
  startFoodCheckout,
} from '../factories/food.js';
import { payPurchase } from '../factories/tickets.js';
import { createVisitor } from '../factories/users.js';
import { runJobs } from '../support/jobs.js';
import { app, database, standIns } from '../support/test-server.js';

let buyer, item, kitchen;

beforeEach(async () => {
  await app.get(VenueSettingsService).updateSettings({ taxRateBasisPoints: 900 });
  buyer = await createVisitor();
  item = await createMenuItem({ priceCents: 1559 });
  kitchen = await createKitchenStaff(item.standPoiId);
});

const getPayment = (purchaseId) => standIns.paymentGateway.findPayment(purchaseId);
const listKitchenOrders = async () => (await kitchen.api.get('/staff/orders')).body.items;
const closeStand = () =>
  kitchen.api.put(`/staff/stands/${item.standPoiId}`).send({ open: false }).expect(200);
const markSoldOut = () =>
  kitchen.api
    .post(`/staff/menu-items/${item.id}/set-availability`)
    .send({ available: false })
    .expect(200);

describe('food checkout', () => {
  it('creates a placed order with a pickup code once the payment is verified', async () => {
    const { body } = await startFoodCheckout(buyer, [[item, 2]]);

    await payPurchase(buyer, body.purchase.id);

    expect((await buyer.api.get(`/orders/${body.purchase.id}`)).body).toMatchObject({
      state: 'placed',
      pickupCode: expect.stringMatching(/^[A-Z\d]{4}$/),
      lines: [{ name: 'Chili dog', quantity: 2 }],
    });
  });

  it('creates the order by reconciliation when the phone never confirms', async () => {
    const { body } = await startFoodCheckout(buyer, [[item, 1]]);
    standIns.paymentGateway.finishPayment(body.purchase.id, 'paid');

    await runJobs();

    expect(await listKitchenOrders()).toMatchObject([{ id: body.purchase.id }]);
  });

  it('hides pending and declined purchases from the kitchen', async () => {
    const { body } = await startFoodCheckout(buyer, [[item, 1]]);
    await startFoodCheckout(await createVisitor(), [[item, 1]]);
    standIns.paymentGateway.finishPayment(body.purchase.id, 'declined');

    await buyer.api.post(`/purchases/${body.purchase.id}/confirm`).expect(200);

    expect(await listKitchenOrders()).toEqual([]);
  });

  it('returns the first purchase for a repeated Idempotency-Key', async () => {
    const [key, body] = [randomUUID(), await createCheckoutBody([[item, 1]])];
    const sendCheckout = () => buyer.api.post('/orders').set('Idempotency-Key', key).send(body);

    const [first, second] = await Promise.all([sendCheckout(), sendCheckout()]);

    expect(second.body.purchase.id).toBe(first.body.purchase.id);
  });

  it('uses one total for the purchase, the payment, the order and the refund', async () => {
    const { purchase } = (await startFoodCheckout(buyer, [[item, 4]])).body;
    await payPurchase(buyer, purchase.id);

    const { body: order } = await buyer.api.post(`/orders/${purchase.id}/cancel`);
    await runJobs();

    expect(purchase).toMatchObject({ taxCents: 561, totalCents: 6797 });
    expect(order).toMatchObject({ taxCents: 561, totalCents: 6797 });
    expect(getPayment(purchase.id)).toMatchObject({ amountCents: 6797, status: 'refunded' });
  });
});

describe('changes before payment', () => {
  it('rejects an unavailable item without creating a payment', async () => {
    await markSoldOut();
    const paymentCount = standIns.paymentGateway.payments.size;

    const response = await startFoodCheckout(buyer, [[item, 1]]);

    expect([response.status, response.body.code]).toEqual([409, 'menu_changed']);
    expect(standIns.paymentGateway.payments.size).toBe(paymentCount);
  });

  it('rejects a stale unit price', async () => {
    const response = await startFoodCheckout(buyer, [[{ ...item, priceCents: 1400 }, 1]]);

    expect(response.body.code).toBe('menu_changed');
  });

  it('rejects a total computed with a stale tax rate', async () => {
    const response = await startFoodCheckout(buyer, [[item, 1]], { expectedTotalCents: 1559 });

    expect(response.body.code).toBe('menu_changed');
  });

  it('rejects an item of another stand', async () => {
    const response = await startFoodCheckout(buyer, [
      [item, 1],
      [await createMenuItem(), 1],
    ]);

    expect(response.body.code).toBe('menu_changed');
  });

  it('rejects a closed stand with its name', async () => {
    await closeStand();

    const response = await startFoodCheckout(buyer, [[item, 1]]);

    expect(response.body).toMatchObject({ status: 409, detail: 'Test Grill is closed.' });
  });
});

describe('changes while the pay sheet is open', () => {
  it.each([
    ['the stand closes', closeStand, 'The stand closed while you were paying.'],
    ['an item sells out', markSoldOut, 'Chili dog sold out while you were paying.'],
  ])('refunds the payment and creates no order when %s', async (_, applyChange, refundReason) => {
    const { purchase } = (await startFoodCheckout(buyer, [[item, 1]])).body;
    await applyChange();

    const response = await payPurchase(buyer, purchase.id);
    await runJobs();

    expect(response.body).toMatchObject({ state: 'refunded', refundReason });
    expect(getPayment(purchase.id)?.status).toBe('refunded');
    expect(await listKitchenOrders()).toEqual([]);
  });

  it('refunds a payment that arrives after the account is deleted', async () => {
    const { purchase } = (await startFoodCheckout(buyer, [[item, 1]])).body;
    await database.delete(users).where(eq(users.id, buyer.id));
    standIns.paymentGateway.finishPayment(purchase.id, 'paid');

    await runJobs();

    expect(getPayment(purchase.id)?.status).toBe('refunded');
  });
});

describe('order limits', () => {
  it.each([
    { quantities: [6], otherQuantity: 4, status: 201 },
    { quantities: [3, 3], otherQuantity: 1, status: 201 },
    { quantities: [6], otherQuantity: 5, status: 400 },
    { quantities: [7], otherQuantity: 1, status: 400 },
    { quantities: [4, 3], otherQuantity: 1, status: 400 },
    { quantities: [0], otherQuantity: 1, status: 400 },
  ])(
    'returns $status for lines $quantities of one item and $otherQuantity of another',
    async ({ quantities, otherQuantity, status }) => {
      const otherItem = await createMenuItem({ standPoiId: item.standPoiId });
      const cart = quantities.map((quantity): [typeof item, number] => [item, quantity]);

      const response = await startFoodCheckout(buyer, [...cart, [otherItem, otherQuantity]]);

      expect(response.status).toBe(status);
    },
  );

  it('rejects an empty cart', async () => {
    const response = await startFoodCheckout(buyer, [], { standPoiId: item.standPoiId });

    expect(response.status).toBe(400);
  });

  it('rejects an age-restricted item without isAgeConfirmed', async () => {
    const julep = await createMenuItem({ ageRestricted: true });

    const response = await startFoodCheckout(buyer, [[julep, 1]]);

    expect(response.body.code).toBe('age_not_confirmed');
  });
});
