import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createPickupCode } from '../../src/food/pickup-code.js';
import {
  createFoodOrder,
  createKitchenStaff,
  createMenuItem,
  moveOrder,
} from '../factories/food.js';
import { createVisitor } from '../factories/users.js';
import { clock } from '../support/test-server.js';

vi.mock('../../src/food/pickup-code.js', { spy: true });

let owner, item, kitchen, order;

beforeEach(async () => {
  owner = await createVisitor();
  item = await createMenuItem({ ageRestricted: true });
  kitchen = await createKitchenStaff(item.standPoiId);
  order = await createFoodOrder({ owner, item });
});

async function listOrderIds(query = {}) {
  const { body } = await kitchen.api.get('/staff/orders').query(query).expect(200);
  return body.items.map(({ id }) => id);
}

describe('kitchen orders', () => {
  it('lists the active orders of the assigned stand, oldest first', async () => {
    const laterOrder = await createFoodOrder({ item });
    await moveOrder(kitchen, (await createFoodOrder({ item })).id, 'placed', 'collected');
    await createFoodOrder();

    expect(await listOrderIds({ status: 'active' })).toEqual([order.id, laterOrder.id]);
  });

  it('lists the most recently finished order first', async () => {
    const laterOrder = await createFoodOrder({ item });
    await moveOrder(kitchen, laterOrder.id, 'placed', 'collected');
    clock.advanceTime(1000);
    await moveOrder(kitchen, order.id, 'placed', 'collected');

    expect(await listOrderIds({ status: 'finished' })).toEqual([order.id, laterOrder.id]);
  });

  it('finds an order by its pickup code in lower case', async () => {
    await createFoodOrder({ item });

    expect(await listOrderIds({ search: order.pickupCode.toLowerCase() })).toEqual([order.id]);
  });

  it('sets requiresId for an age-restricted item', () => {
    expect(order.requiresId).toBe(true);
  });

  it('draws another pickup code when the stand has used the first', async () => {
    vi.mocked(createPickupCode).mockReturnValueOnce(order.pickupCode).mockReturnValueOnce('AAAA');

    expect((await createFoodOrder({ item })).pickupCode).toBe('AAAA');
  });

  it('returns 403 to staff of another stand', async () => {
    const otherKitchen = await createKitchenStaff((await createMenuItem()).standPoiId);

    const responses = await Promise.all([
      otherKitchen.api.get('/staff/orders').query({ standPoiId: item.standPoiId }),
      moveOrder(otherKitchen, order.id, 'placed', 'ready'),
      otherKitchen.api.post(`/staff/orders/${order.id}/cancel`).send({ reason: 'other' }),
      otherKitchen.api.put(`/staff/stands/${item.standPoiId}`).send({ open: false }),
      otherKitchen.api.delete(`/staff/menu-items/${item.id}`),
    ]);

    expect(responses.map(({ status }) => status)).toEqual([403, 403, 403, 403, 403]);
  });
});

describe('order moves', () => {
  it('notifies the owner once at ready, also after an undone collection', async () => {
    await moveOrder(kitchen, order.id, 'placed', 'ready').expect(200);
    await moveOrder(kitchen, order.id, 'placed', 'ready').expect(200);
    await moveOrder(kitchen, order.id, 'ready', 'collected').expect(200);
    await moveOrder(kitchen, order.id, 'collected', 'ready').expect(200);

    expect((await owner.api.get('/notifications')).body.items).toMatchObject([
      { title: 'Your order is ready', path: `/food/orders/${order.id}` },
    ]);
  });

  it('clears the time of an undone state', async () => {
    await moveOrder(kitchen, order.id, 'placed', 'preparing');

    const { body } = await moveOrder(kitchen, order.id, 'preparing', 'placed');

    expect(body).toMatchObject({ state: 'placed', preparingAt: null });
  });

  it('rejects a move from a stale state', async () => {
    await moveOrder(kitchen, order.id, 'placed', 'ready');

    expect((await moveOrder(kitchen, order.id, 'placed', 'preparing')).status).toBe(409);
  });

  it('rejects a move after the business day without any job running', async () => {
    clock.setTime('2027-05-02T04:00:00-04:00');
    const morningKitchen = await createKitchenStaff(item.standPoiId);

    const { body } = await moveOrder(morningKitchen, order.id, 'placed', 'ready');

    expect(body.code).toBe('order_closed');
  });
});

describe('order history', () => {
  it('pages newest first through a cursor', async () => {
    for (let index = 0; index < 20; index += 1) await createFoodOrder({ owner, item });

    const { body: firstPage } = await owner.api.get('/orders');
    const { body: lastPage } = await owner.api
      .get('/orders')
      .query({ cursor: firstPage.nextCursor });

    expect(firstPage.items).toHaveLength(20);
    expect(lastPage).toMatchObject({ items: [{ id: order.id }], nextCursor: null });
  });
});
