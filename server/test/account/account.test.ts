import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/common/time.js';
import { createTicketType } from '../factories/events.js';
import { createTicket, startCheckout } from '../factories/tickets.js';
import { createVisitor } from '../factories/users.js';
import { clock } from '../support/test-server.js';

function getIds(response) {
  return response.body.items.map(({ id }) => id);
}

describe('account update', () => {
  it('stores the trimmed display name', async () => {
    const visitor = await createVisitor();
    await visitor.api.patch('/account').send({ displayName: '  Zoë O’Neil ' }).expect(200);

    const { body } = await visitor.api.get('/account');

    expect(body.displayName).toBe('Zoë O’Neil');
  });

  it.each([' ', 'a'.repeat(61), 'Dana\0', 'Dana\nWhitfield'])(
    'returns 400 for the display name %j',
    async (displayName) => {
      const visitor = await createVisitor();

      expect((await visitor.api.patch('/account').send({ displayName })).status).toBe(400);
    },
  );

  it('ignores email and staffRoles in the body', async () => {
    const visitor = await createVisitor();
    const changes = { displayName: 'Dana', email: 'other@example.com', staffRoles: ['admin'] };
    await visitor.api.patch('/account').send(changes);

    const { body } = await visitor.api.get('/account');

    expect(body).toMatchObject({ email: visitor.email, staffRoles: [] });
  });
});

describe('purchase history', () => {
  it('lists only the paid purchases of the caller, newest first', async () => {
    const owner = await createVisitor();
    const older = await createTicket({ owner });
    clock.advanceTime(MINUTE_MS);
    const newer = await createTicket({ owner });
    await createTicket();
    await startCheckout(owner, await createTicketType());

    const response = await owner.api.get('/account/purchases');

    expect(getIds(response)).toEqual([newer.purchaseId, older.purchaseId]);
  });

  it('pages through purchases with equal timestamps without gaps or duplicates', async () => {
    const owner = await createVisitor();
    const purchaseIds: string[] = [];
    while (purchaseIds.length < 3) purchaseIds.push((await createTicket({ owner })).purchaseId);

    const first = await owner.api.get('/account/purchases?limit=2');
    const second = await owner.api.get(`/account/purchases?cursor=${first.body.nextCursor}`);

    expect([...getIds(first), ...getIds(second)].sort()).toEqual(purchaseIds.sort());
    expect(second.body.nextCursor).toBeNull();
  });

  it.each(['abc', `1_${'-'.repeat(36)}`])('returns 400 for the cursor %s', async (cursor) => {
    const visitor = await createVisitor();

    expect((await visitor.api.get(`/account/purchases?cursor=${cursor}`)).status).toBe(400);
  });
});
