import { and, eq, gt } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/common/time.js';
import { seats } from '../../src/events/seats.table.js';
import { tickets } from '../../src/tickets/tickets.table.js';
import { createTicketType, getRemainingCount } from '../factories/events.js';
import { payPurchase, startCheckout } from '../factories/tickets.js';
import { createVisitor } from '../factories/users.js';
import { clock, database, standIns } from '../support/test-server.js';

const CAPACITY = 9;

const finishCheckoutByOutcome = {
  paid: payPurchase,
  abandoned: async () => {},
  cancelled: (buyer, purchaseId) => buyer.api.post(`/purchases/${purchaseId}/cancel`),
  declined: (buyer, purchaseId) => {
    standIns.paymentGateway.finishPayment(purchaseId, 'declined');
    return buyer.api.post(`/purchases/${purchaseId}/confirm`);
  },
};

const checkoutArbitrary = fc.record({
  buyerIndex: fc.integer({ min: 0, max: 2 }),
  quantity: fc.integer({ min: 1, max: 4 }),
  outcome: fc.constantFrom(...Object.keys(finishCheckoutByOutcome)),
});

const roundArbitrary = fc.record({
  concurrentCheckouts: fc.array(checkoutArbitrary, { minLength: 1, maxLength: 4 }),
  elapsedMinutes: fc.constantFrom(0, 6, 10),
});

async function runCheckout(buyer, ticketType, { quantity, outcome }) {
  const { status, body } = await startCheckout(buyer, ticketType, quantity);
  expect([201, 409]).toContain(status);
  if (status === 201) await finishCheckoutByOutcome[outcome](buyer, body.purchase.id);
}

async function countInventory(ticketType) {
  const isHeld = and(eq(seats.ticketTypeId, ticketType.id), gt(seats.heldUntil, clock.getTime()));
  const heldCount = await database.$count(seats, isHeld);
  const soldCount = await database.$count(tickets, eq(tickets.ticketTypeId, ticketType.id));
  return (await getRemainingCount(ticketType)) + heldCount + soldCount;
}

it('keeps remaining + held + sold equal to capacity for any sequence of checkouts', async () => {
  const property = fc.asyncProperty(fc.array(roundArbitrary, { maxLength: 4 }), async (rounds) => {
    const ticketType = await createTicketType({ rowSeatCounts: [5, 4] });
    const buyers = await Promise.all([createVisitor(), createVisitor(), createVisitor()]);
    for (const { concurrentCheckouts, elapsedMinutes } of rounds) {
      await Promise.all(
        concurrentCheckouts.map((step) => runCheckout(buyers[step.buyerIndex], ticketType, step)),
      );
      clock.advanceTime(elapsedMinutes * MINUTE_MS);

      expect(await countInventory(ticketType)).toBe(CAPACITY);
    }
  });

  await fc.assert(property, { numRuns: 25 });
});
