import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../../src/common/time.js';
import { VenueSettingsService } from '../../src/venue-settings/venue-settings.service.js';
import { countTickets, createPendingCheckout } from '../factories/checkouts.js';
import { createEvent, createTicketType, getRemainingCount } from '../factories/events.js';
import { payPurchase, startCheckout } from '../factories/tickets.js';
import { createVisitor } from '../factories/users.js';
import { createApi } from '../support/api.js';
import { runJobs } from '../support/jobs.js';
import { app, clock, standIns, startReplica } from '../support/test-server.js';

async function createReplicaBuyer(variables) {
  const buyer = await createVisitor();
  return { ...buyer, api: createApi(buyer.token, await startReplica(variables)) };
}

describe('checkout', () => {
  it('rounds tax once per purchase', async () => {
    await app.get(VenueSettingsService).updateSettings({ taxRateBasisPoints: 900 });
    const ticketType = await createTicketType({ priceCents: 1559 });

    const { body } = await startCheckout(await createVisitor(), ticketType, 4);

    expect(body.purchase).toMatchObject({ taxCents: 561, totalCents: 6797 });
    expect(standIns.paymentGateway.findPayment(body.purchase.id)?.amountCents).toBe(6797);
  });

  it.each([0, 9, 1.5])('rejects quantity %d', async (quantity) => {
    const response = await startCheckout(await createVisitor(), await createTicketType(), quantity);

    expect(response.status).toBe(400);
  });

  it('names the remaining count when quantity exceeds it, and holds nothing', async () => {
    const ticketType = await createTicketType({ rowSeatCounts: [3] });

    const response = await startCheckout(await createVisitor(), ticketType, 4);

    expect([response.status, response.body.detail]).toEqual([409, 'Only 3 tickets are left.']);
    expect(await getRemainingCount(ticketType)).toBe(3);
  });

  it('rejects an event that is not on sale', async () => {
    const ticketType = await createTicketType({ event: await createEvent({ onSale: false }) });

    const response = await startCheckout(await createVisitor(), ticketType);

    expect(response.body.code).toBe('not_on_sale');
  });

  it('creates one payment for concurrent repeats of an idempotency key', async () => {
    const [buyer, ticketType, key] = [
      await createVisitor(),
      await createTicketType(),
      randomUUID(),
    ];
    const send = () => startCheckout(buyer, ticketType).set('Idempotency-Key', key).expect(201);
    const initialPaymentCount = standIns.paymentGateway.payments.size;

    await Promise.all([send(), send(), send()]);

    expect(standIns.paymentGateway.payments.size).toBe(initialPaymentCount + 1);
  });

  it('releases the seats at once when payment creation fails', async () => {
    const ticketType = await createTicketType({ rowSeatCounts: [5] });
    standIns.paymentGateway.availability = 'failing';

    await startCheckout(await createVisitor(), ticketType, 2).expect(503);

    expect(await getRemainingCount(ticketType)).toBe(5);
  });

  it('accepts the same idempotency key after payment creation failed', async () => {
    const [buyer, ticketType, key] = [
      await createVisitor(),
      await createTicketType(),
      randomUUID(),
    ];
    standIns.paymentGateway.availability = 'failing';
    await startCheckout(buyer, ticketType).set('Idempotency-Key', key).expect(503);
    standIns.paymentGateway.availability = 'available';

    const { body } = await startCheckout(buyer, ticketType).set('Idempotency-Key', key);
    await payPurchase(buyer, body.purchase.id);

    expect(await countTickets(buyer)).toBe(1);
  });

  it('refuses an account for an hour after 30 failed checkouts', async () => {
    const [buyer, ticketType] = [await createVisitor(), await createTicketType()];
    for (let index = 0; index < 30; index += 1) {
      const { body } = await startCheckout(buyer, ticketType).expect(201);
      await buyer.api.post(`/purchases/${body.purchase.id}/cancel`);
    }

    expect((await startCheckout(buyer, ticketType)).status).toBe(429);
    clock.advanceTime(HOUR_MS);
    expect((await startCheckout(buyer, ticketType)).status).toBe(201);
  });

  it('answers 503 when the gateway exceeds its timeout', async () => {
    const buyer = await createReplicaBuyer({ PAYMENT_GATEWAY_TIMEOUT_MS: '50' });
    standIns.paymentGateway.availability = 'hanging';

    const response = await startCheckout(buyer, await createTicketType());

    expect([response.status, response.body.code]).toEqual([503, 'payments_unavailable']);
  });

  it('refuses before holding a seat when no gateway is configured', async () => {
    const buyer = await createReplicaBuyer({ PAYMENT_GATEWAY_URL: undefined });
    const ticketType = await createTicketType({ rowSeatCounts: [5] });

    const response = await startCheckout(buyer, ticketType);

    expect(response.body.code).toBe('payments_not_configured');
    expect(await getRemainingCount(ticketType)).toBe(5);
  });
});

describe('settlement', () => {
  it('issues tickets once when the phone never confirms', async () => {
    const { buyer, payment } = await createPendingCheckout();
    payment.status = 'paid';

    await runJobs();
    await runJobs();

    expect(await countTickets(buyer)).toBe(2);
  });

  it('keeps reconciling through a pending receipt and a gateway outage', async () => {
    const { buyer, payment } = await createPendingCheckout();
    await runJobs();
    payment.status = 'paid';
    standIns.paymentGateway.availability = 'failing';
    await runJobs();
    standIns.paymentGateway.availability = 'available';

    await runJobs();

    expect(await countTickets(buyer)).toBe(2);
  });

  it('issues tickets once for concurrent confirmations and reconciliation', async () => {
    const { buyer, payment, confirm } = await createPendingCheckout();
    payment.status = 'paid';

    await Promise.all([confirm().expect(200), confirm().expect(200), runJobs()]);

    expect(await countTickets(buyer)).toBe(2);
  });

  it('marks a declined purchase failed and issues no ticket', async () => {
    const { buyer, payment, confirm } = await createPendingCheckout();
    payment.status = 'declined';

    const { body } = await confirm();

    expect(body).toMatchObject({ state: 'failed', failureReason: 'declined' });
    expect(await countTickets(buyer)).toBe(0);
  });

  it('fulfils a new attempt after a decline', async () => {
    const { buyer, ticketType, payment, confirm } = await createPendingCheckout(2);
    payment.status = 'declined';
    await confirm();

    const { body } = await startCheckout(buyer, ticketType, 2);
    await payPurchase(buyer, body.purchase.id);

    expect(await countTickets(buyer)).toBe(2);
  });

  it('issues no ticket when the phone claims paid and the receipt is pending', async () => {
    const { buyer, confirm } = await createPendingCheckout();

    const { body } = await confirm().send({ status: 'paid' });

    expect(body.state).toBe('pending');
    expect(await countTickets(buyer)).toBe(0);
  });

  it.each([{ amountCents: 1 }, { currency: 'EUR' }, { reference: randomUUID() }])(
    'issues no ticket for a paid receipt with mismatched %j',
    async (mismatch) => {
      const { buyer, payment, confirm } = await createPendingCheckout();
      Object.assign(payment, { status: 'paid', ...mismatch });

      const { body } = await confirm();

      expect(body.state).toBe('refunded');
      expect(await countTickets(buyer)).toBe(0);
    },
  );

  it('cancels the gateway payment of a cancelled checkout', async () => {
    const { payment, cancel } = await createPendingCheckout();
    await cancel();

    await runJobs();

    expect(payment.status).toBe('cancelled');
  });

  it('marks an unpaid purchase expired after 10 minutes', async () => {
    const { confirm } = await createPendingCheckout();
    clock.advanceTime(10 * MINUTE_MS);

    const { body } = await confirm();

    expect(body).toMatchObject({ state: 'failed', failureReason: 'expired' });
  });

  it('returns 404 for another visitor’s purchase', async () => {
    const { purchaseId } = await createPendingCheckout();
    const otherVisitor = await createVisitor();

    const response = await otherVisitor.api.post(`/purchases/${purchaseId}/cancel`);

    expect(response.status).toBe(404);
  });
});
