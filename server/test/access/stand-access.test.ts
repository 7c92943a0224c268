import { expect, it } from 'vitest';
import { createFoodOrder, createKitchenStaff, createMenuItem } from '../factories/food.js';

const item = await createMenuItem();
const order = await createFoodOrder({ item });
const otherItem = await createMenuItem();
const { api } = await createKitchenStaff(otherItem.standPoiId);
const { standPoiId } = item;

const REQUESTS_TO_ANOTHER_STAND = {
  'lists its orders': () => api.get('/staff/orders').query({ standPoiId }),
  'moves its order': () =>
    api.post(`/staff/orders/${order.id}/move`).send({ fromState: 'placed', toState: 'ready' }),
  'cancels its order': () => api.post(`/staff/orders/${order.id}/cancel`).send({ reason: 'other' }),
  'reads it': () => api.get(`/staff/stands/${standPoiId}`),
  'closes it': () => api.put(`/staff/stands/${standPoiId}`).send({ open: false }),
  'lists its items': () => api.get('/staff/menu-items').query({ standPoiId }),
  'reads its item': () => api.get(`/staff/menu-items/${item.id}`),
  'adds an item to it': () => api.post('/staff/menu-items').send(item),
  'moves an item from it': () => api.put(`/staff/menu-items/${item.id}`).send(otherItem),
  'moves an item to it': () => api.put(`/staff/menu-items/${otherItem.id}`).send(item),
  'marks its item sold out': () =>
    api.post(`/staff/menu-items/${item.id}/set-availability`).send({ available: false }),
  'deletes its item': () => api.delete(`/staff/menu-items/${item.id}`),
};

it.each(Object.entries(REQUESTS_TO_ANOTHER_STAND))(
  'returns other_stand when a member of another stand %s',
  async (_action, sendRequest) => {
    expect((await sendRequest()).body).toMatchObject({ status: 403, code: 'other_stand' });
  },
);
