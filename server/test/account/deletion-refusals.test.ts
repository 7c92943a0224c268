import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/common/time.js';
import { createEvent, createTicketType } from '../factories/events.js';
import { createFoodOrder } from '../factories/food.js';
import { createTicket, startCheckout } from '../factories/tickets.js';
import { acceptTransfer, createPendingTransfer } from '../factories/transfers.js';
import { createVisitor } from '../factories/users.js';
import { runJobs } from '../support/jobs.js';
import { clock } from '../support/test-server.js';

describe('account deletion refusals', () => {
  it('refuses with the event name while a ticket is active', async () => {
    const owner = await createVisitor();
    await createTicket({ owner, event: await createEvent({ name: 'Turf Festival' }) });

    const { body } = await owner.api.delete('/account');

    expect(body).toMatchObject({ status: 409, code: 'active_tickets' });
    expect(body.detail).toContain('a ticket for Turf Festival');
  });

  it('refuses while a ticket is transfer_pending', async () => {
    const { sender } = await createPendingTransfer();

    expect((await sender.api.delete('/account')).body.code).toBe('active_tickets');
  });

  it('refuses while a food order is active', async () => {
    const owner = await createVisitor();
    await createFoodOrder({ owner });

    expect((await owner.api.delete('/account')).body.code).toBe('active_order');
  });

  it('lets exactly one of a concurrent transfer acceptance and deletion succeed', async () => {
    const { recipient, transfer } = await createPendingTransfer();

    const [acceptance, deletion] = await Promise.all([
      acceptTransfer(recipient, transfer),
      recipient.api.delete('/account'),
    ]);

    expect([acceptance.status, deletion.status]).toBeOneOf([
      [200, 409],
      [401, 204],
    ]);
  });

  it('allows deletion with an unused ticket for a past event', async () => {
    const owner = await createVisitor();
    await createTicket({ owner });
    clock.advanceTime(8 * DAY_MS);

    expect((await owner.api.delete('/account')).status).toBe(204);
  });

  it('refuses while a payment is pending', async () => {
    const buyer = await createVisitor();
    await startCheckout(buyer, await createTicketType());

    expect((await buyer.api.delete('/account')).body.code).toBe('unsettled_payment');
  });

  it('refuses after a cancelled checkout until the gateway confirms the cancellation', async () => {
    const buyer = await createVisitor();
    const { body } = await startCheckout(buyer, await createTicketType());
    await buyer.api.post(`/purchases/${body.purchase.id}/cancel`);

    const beforeReconciliation = await buyer.api.delete('/account');
    await runJobs();
    const afterReconciliation = await buyer.api.delete('/account');

    expect([beforeReconciliation.status, afterReconciliation.status]).toEqual([409, 204]);
  });

  it('lets exactly one of a concurrent checkout and deletion succeed', async () => {
    const buyer = await createVisitor();
    const ticketType = await createTicketType();

    const [checkout, deletion] = await Promise.all([
      startCheckout(buyer, ticketType),
      buyer.api.delete('/account'),
    ]);

    expect([checkout.status, deletion.status]).toBeOneOf([
      [201, 409],
      [401, 204],
    ]);
  });
});
