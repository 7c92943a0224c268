import { expect, it } from 'vitest';
import { createMenuItem } from '../factories/food.js';
import { createStaffMember } from '../factories/users.js';

it.each([
  [{ sortOrder: 1.5 }, 'sortOrder: must be a whole number'],
  [{ priceCents: 650_000 }, 'priceCents: must be at most $5,000'],
])('describes the invalid input %j in the units of the form', async (changes, expectedDetail) => {
  const { api } = await createStaffMember('admin');

  const { body } = await api
    .post('/staff/menu-items')
    .send({ ...(await createMenuItem()), ...changes });

  expect(body.detail).toBe(expectedDetail);
});
