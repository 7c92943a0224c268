import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { MediaRepository } from '../../src/media/media.repository.js';
import { pois } from '../../src/venue/pois.table.js';
import { createFoodOrder, createKitchenStaff, createMenuItem } from '../factories/food.js';
import { createPoi } from '../factories/pois.js';
import { createVisitor } from '../factories/users.js';
import { guestApi } from '../support/api.js';
import { app, database } from '../support/test-server.js';

let stand, kitchen, input;

beforeEach(async () => {
  stand = await createPoi({ type: 'concession' });
  kitchen = await createKitchenStaff(stand.id);
  input = {
    standPoiId: stand.id,
    name: 'Pretzel',
    category: 'Food',
    priceCents: 700,
    available: true,
    ageRestricted: false,
    allergens: ['wheat'],
  };
});

const findListedStand = async () =>
  (await guestApi.get('/stands')).body.items.find(({ id }) => id === stand.id);
const getMenuItems = async () => (await guestApi.get(`/stands/${stand.id}/menu`)).body.items;

describe('stands', () => {
  it('omits a concession POI that has no menu', async () => {
    expect(await findListedStand()).toBeUndefined();
  });

  it('uses the picture of the first menu item of that stand', async () => {
    const image = { contentType: 'image/webp', content: Buffer.from('image') };
    const imageId = await app.get(MediaRepository).insertMedia(database, image);
    const otherItem = await createMenuItem();
    await createMenuItem({ standPoiId: stand.id, imageId });

    const { body: otherMenu } = await guestApi.get(`/stands/${otherItem.standPoiId}/menu`);

    expect((await findListedStand()).imageUrl).toBe(`/media/${imageId}`);
    expect(otherMenu.stand.imageUrl).toBeNull();
  });

  it('stores the open state on the POI', async () => {
    await kitchen.api.put(`/staff/stands/${stand.id}`).send({ open: false });

    const [poi] = await database.select().from(pois).where(eq(pois.id, stand.id));
    expect(poi?.open).toBe(false);
  });

  it('keeps the open state when only the wait is sent', async () => {
    await createMenuItem({ standPoiId: stand.id });

    await kitchen.api.put(`/staff/stands/${stand.id}`).send({ waitMinutes: 25 });

    expect(await findListedStand()).toMatchObject({ open: true, waitMinutes: 25 });
  });
});

describe('menu items', () => {
  it('publishes one item for a repeated Idempotency-Key', async () => {
    const key = randomUUID();
    const createItem = () =>
      kitchen.api.post('/staff/menu-items').set('Idempotency-Key', key).send(input).expect(201);

    await Promise.all([createItem(), createItem()]);

    expect(await getMenuItems()).toMatchObject([{ name: 'Pretzel', allergens: ['wheat'] }]);
  });

  it.each([
    { standPoiId: 'unknown' },
    { imageId: randomUUID() },
    { name: 'a\0b' },
    { priceCents: 0 },
  ])('returns 400 for %j', async (changes) => {
    const response = await kitchen.api.post('/staff/menu-items').send({ ...input, ...changes });

    expect(response.status).toBe(400);
  });

  it('keeps the lines of an order after its item is edited and deleted', async () => {
    const owner = await createVisitor();
    const item = await createMenuItem({ standPoiId: stand.id });
    const order = await createFoodOrder({ owner, item });

    await kitchen.api.put(`/staff/menu-items/${item.id}`).send(input).expect(200);
    await kitchen.api.delete(`/staff/menu-items/${item.id}`).expect(204);

    expect((await owner.api.get(`/orders/${order.id}`)).body.lines).toEqual(order.lines);
  });
});
