import { beforeEach, describe, expect, it } from 'vitest';
import { OrderCancellationService } from '../../src/checkout/order-cancellation.service.js';
import {
  createFoodOrder,
  createKitchenStaff,
  createMenuItem,
  moveOrder,
} from '../factories/food.js';
import { createStaffMember, createVisitor } from '../factories/users.js';
import { runJobs } from '../support/jobs.js';
import { receiveMail } from '../support/mail.js';
import { app, clock, standIns } from '../support/test-server.js';

let owner, item, kitchen, order;

beforeEach(async () => {
  owner = await createVisitor();
  item = await createMenuItem();
  kitchen = await createKitchenStaff(item.standPoiId);
  order = await createFoodOrder({ owner, item });
});

const cancelOrder = (orderId = order.id) => owner.api.post(`/orders/${orderId}/cancel`);
const getOrder = async () => (await owner.api.get(`/orders/${order.id}`)).body;
const getPayment = (orderId = order.id) => standIns.paymentGateway.findPayment(orderId);

describe('visitor cancellation', () => {
  it('refunds once for concurrent cancellations', async () => {
    await Promise.all([cancelOrder().expect(200), cancelOrder().expect(200)]);
    await runJobs();

    expect(getPayment()).toMatchObject({ status: 'refunded', refundRequestCount: 1 });
  });

  it('is refused once the order is preparing', async () => {
    await moveOrder(kitchen, order.id, 'placed', 'preparing');

    expect((await cancelOrder()).body).toMatchObject({ status: 409, code: 'order_started' });
  });

  it('has exactly one winner when it races the move to preparing', async () => {
    for (let round = 0; round < 10; round += 1) {
      const { id } = await createFoodOrder({ owner, item });

      const [cancellation, move] = await Promise.all([
        cancelOrder(id),
        moveOrder(kitchen, id, 'placed', 'preparing'),
      ]);
      await runJobs();

      expect([cancellation.status, move.status].sort()).toEqual([200, 409]);
      expect(getPayment(id)?.status).toBe(cancellation.ok ? 'refunded' : 'paid');
    }
  });

  it('sends the refund after a gateway outage ends', async () => {
    standIns.paymentGateway.availability = 'failing';
    await cancelOrder().expect(200);
    await runJobs();
    expect(await getOrder()).toMatchObject({ state: 'cancelled', refund: { isSent: false } });

    standIns.paymentGateway.availability = 'available';
    await runJobs();

    expect((await getOrder()).refund.isSent).toBe(true);
    expect(getPayment()).toMatchObject({ status: 'refunded', refundRequestCount: 1 });
  });

  it('returns 404 to another visitor', async () => {
    const stranger = await createVisitor();

    expect((await stranger.api.post(`/orders/${order.id}/cancel`)).status).toBe(404);
    expect((await stranger.api.get(`/orders/${order.id}`)).status).toBe(404);
  });
});

describe('staff cancellation', () => {
  const cancelAsStaff = () =>
    kitchen.api.post(`/staff/orders/${order.id}/cancel`).send({ reason: 'id_check_failed' });

  it('refunds a ready order after a failed ID check', async () => {
    await moveOrder(kitchen, order.id, 'placed', 'ready');

    await cancelAsStaff().expect(200);
    await runJobs();

    expect(await getOrder()).toMatchObject({
      state: 'cancelled',
      refund: { reason: 'The stand could not confirm your age.', isSent: true },
    });
  });

  it('notifies the owner', async () => {
    await cancelAsStaff();

    const { body } = await owner.api.get('/notifications');
    expect(body.items).toMatchObject([{ title: 'Test Grill cancelled your order' }]);
  });

  it('is refused for a collected order', async () => {
    await moveOrder(kitchen, order.id, 'placed', 'collected');

    expect((await cancelAsStaff()).status).toBe(409);
  });
});

describe('end of the business day', () => {
  async function closeOrdersAt(time) {
    clock.setTime(time);
    await app.get(OrderCancellationService).closeOverdueOrders();
    await runJobs();
  }

  it('keeps an order open past midnight until 04:00', async () => {
    await closeOrdersAt('2027-05-02T03:59:00-04:00');

    expect((await getOrder()).state).toBe('placed');
  });

  it.each([
    ['placed', 'cancelled', 'refunded'],
    ['preparing', 'cancelled', 'refunded'],
    ['ready', 'cancelled', 'paid'],
    ['collected', 'collected', 'paid'],
  ])('leaves a %s order %s with its payment %s', async (state, expectedState, expectedStatus) => {
    await moveOrder(kitchen, order.id, 'placed', state).expect(200);

    await closeOrdersAt('2027-05-02T04:00:00-04:00');

    expect((await getOrder()).state).toBe(expectedState);
    expect(getPayment()?.status).toBe(expectedStatus);
  });

  it.each([
    ['placed', 'You get a full refund'],
    ['ready', 'there is no refund'],
  ])('notifies the owner of a %s order that "%s"', async (state, expectedText) => {
    await moveOrder(kitchen, order.id, 'placed', state).expect(200);

    await closeOrdersAt('2027-05-02T04:00:00-04:00');

    const { body } = await owner.api.get('/notifications');
    expect(body.items[0]).toMatchObject({
      body: expect.stringContaining(expectedText),
      path: `/food/orders/${order.id}`,
    });
  });

  it('mails the refund of an order that was not made', async () => {
    await closeOrdersAt('2027-05-02T04:00:00-04:00');

    expect(await receiveMail(owner.email, 2)).toContainEqual(
      expect.objectContaining({ text: expect.stringContaining('The day ended before the stand') }),
    );
  });
});

describe('admin refund', () => {
  it('notifies the owner with the path of the order', async () => {
    const admin = await createStaffMember('admin');

    await admin.api.post(`/staff/purchases/${order.id}/refund`).send({ reason: 'Cold' });

    const { body } = await owner.api.get('/notifications');
    expect(body.items).toMatchObject([{ path: `/food/orders/${order.id}` }]);
  });

  it('keeps the kitchen from reopening a collected order', async () => {
    const admin = await createStaffMember('admin');
    await moveOrder(kitchen, order.id, 'placed', 'collected').expect(200);
    await admin.api
      .post(`/staff/purchases/${order.id}/refund`)
      .send({ reason: 'Cold' })
      .expect(200);

    const { body } = await moveOrder(kitchen, order.id, 'collected', 'ready');

    expect(body.code).toBe('order_refunded');
  });
});
