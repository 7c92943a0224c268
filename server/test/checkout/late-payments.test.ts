import { and, eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../src/common/time.js';
import { seats } from '../../src/events/seats.table.js';
import { countTickets, createPendingCheckout } from '../factories/checkouts.js';
import { getRemainingCount } from '../factories/events.js';
import { createTickets, startCheckout } from '../factories/tickets.js';
import { createVisitor } from '../factories/users.js';
import { runJobs } from '../support/jobs.js';
import { clock, database, standIns } from '../support/test-server.js';

/** The server learns of the payment only after another buyer took 2 of the `seatCount` seats. */
async function createLatePayment(seatCount) {
  const checkout = await createPendingCheckout(seatCount);
  checkout.payment.status = 'paid';
  clock.advanceTime(10 * MINUTE_MS);
  await createTickets(2, { ticketType: checkout.ticketType });
  return checkout;
}

describe('payment after the hold ended', () => {
  it('gets other seats when enough are free', async () => {
    const { buyer, confirm } = await createLatePayment(4);

    await confirm();

    const { body } = await buyer.api.get('/tickets');
    expect(body.items.map(({ seat }) => seat)).toEqual(['3', '4']);
  });

  it('gets exactly one refund when the seats sold out', async () => {
    const { payment, confirm } = await createLatePayment(2);

    await Promise.all([confirm(), confirm(), runJobs()]);
    await runJobs();

    expect(payment).toMatchObject({ status: 'refunded', refundRequestCount: 1 });
  });

  it('states the reason for the refund', async () => {
    const { confirm } = await createLatePayment(2);

    const { body } = await confirm();

    expect(body.refundReason).toMatch(/after the hold ended.*sold out/);
  });

  it('gets no partial fulfilment when too few seats are free', async () => {
    const { buyer, ticketType, confirm } = await createLatePayment(3);

    await confirm();

    expect(await countTickets(buyer)).toBe(0);
    expect(await getRemainingCount(ticketType)).toBe(1);
  });

  it('gets the full quantity when only part of the hold was released', async () => {
    const { buyer, purchaseId, payment, confirm } = await createPendingCheckout();
    payment.status = 'paid';
    await database
      .update(seats)
      .set({ state: 'free', purchaseId: null, heldUntil: null })
      .where(and(eq(seats.purchaseId, purchaseId), eq(seats.seat, '1')));

    await confirm();

    expect(await countTickets(buyer)).toBe(2);
  });

  it('retries the refund after a gateway outage', async () => {
    const { payment, confirm } = await createLatePayment(2);
    await confirm();
    standIns.paymentGateway.availability = 'failing';
    await runJobs();
    standIns.paymentGateway.availability = 'available';

    await runJobs();

    expect(payment).toMatchObject({ status: 'refunded', refundRequestCount: 1 });
  });

  it('is refunded when the event has ended', async () => {
    const { payment } = await createPendingCheckout();
    payment.status = 'paid';
    clock.advanceTime(8 * DAY_MS);

    await runJobs();

    expect(payment.status).toBe('refunded');
  });
});

describe('payment after the phone reported cancelled', () => {
  it('is fulfilled when seats are free', async () => {
    const { buyer, payment, cancel } = await createPendingCheckout();
    await cancel();
    payment.status = 'paid';

    await runJobs();

    expect(await countTickets(buyer)).toBe(2);
  });

  it('is refunded when another buyer holds the seats', async () => {
    const { ticketType, payment, cancel } = await createPendingCheckout(2);
    await cancel();
    payment.status = 'paid';
    await startCheckout(await createVisitor(), ticketType, 2).expect(201);

    await runJobs();

    expect(payment).toMatchObject({ status: 'refunded', refundRequestCount: 1 });
  });
});
