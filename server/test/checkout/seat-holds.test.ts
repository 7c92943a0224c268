import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/common/time.js';
import { createEvent, createTicketType, getRemainingCount } from '../factories/events.js';
import { createTickets, startCheckout } from '../factories/tickets.js';
import { createVisitor } from '../factories/users.js';
import { clock, standIns } from '../support/test-server.js';

function getSeatNames(response) {
  return response.body.seats.map(({ row, seat }) => `${row}${seat}`);
}

describe('seat holds', () => {
  it('gives 50 concurrent buyers exactly the 5 distinct seats', async () => {
    const ticketType = await createTicketType({ rowSeatCounts: [5] });
    const buyers = await Promise.all(Array.from({ length: 50 }, () => createVisitor()));

    const responses = await Promise.all(buyers.map((buyer) => startCheckout(buyer, ticketType)));

    const seatNames = responses.filter(({ ok }) => ok).flatMap(getSeatNames);
    expect(seatNames.sort()).toEqual(['A1', 'A2', 'A3', 'A4', 'A5']);
  });

  it('holds seats for a buyer beside a concurrent party that is too large', async () => {
    const ticketType = await createTicketType({ rowSeatCounts: [3] });
    const [largeParty, buyer] = [await createVisitor(), await createVisitor()];

    const responses = await Promise.all([
      startCheckout(largeParty, ticketType, 4),
      startCheckout(buyer, ticketType, 2),
    ]);

    expect(responses.map(({ status }) => status)).toEqual([409, 201]);
    expect(await getRemainingCount(ticketType)).toBe(1);
  });

  it('keeps a party together that replaces its checkout beside a concurrent buyer', async () => {
    const ticketType = await createTicketType({ rowSeatCounts: [2, 1, 1] });
    const [party, otherBuyer] = [await createVisitor(), await createVisitor()];
    await startCheckout(party, ticketType, 2);
    // A session's first request is slower, which would put otherBuyer second in the group.
    await otherBuyer.api.get('/tickets');

    const [, response] = await Promise.all([
      startCheckout(otherBuyer, ticketType, 2),
      startCheckout(party, ticketType, 2),
    ]);

    expect(getSeatNames(response)).toEqual(['A1', 'A2']);
  });

  it('seats a party in the first row that has an adjacent block', async () => {
    const ticketType = await createTicketType({ rowSeatCounts: [4, 4] });
    await createTickets(2, { ticketType });

    const response = await startCheckout(await createVisitor(), ticketType, 3);

    expect(getSeatNames(response)).toEqual(['B1', 'B2', 'B3']);
  });

  it('releases a hold after 10 minutes without any job running', async () => {
    const ticketType = await createTicketType({ rowSeatCounts: [5] });
    await startCheckout(await createVisitor(), ticketType, 5);

    clock.advanceTime(10 * MINUTE_MS);

    expect(await getRemainingCount(ticketType)).toBe(5);
  });

  it('counts the seats of an abandoned checkout as remaining for their own buyer', async () => {
    const ticketType = await createTicketType({ rowSeatCounts: [5] });
    const buyer = await createVisitor();
    await startCheckout(buyer, ticketType, 5);

    expect(await getRemainingCount(ticketType)).toBe(0);
    expect(await getRemainingCount(ticketType, buyer.api)).toBe(5);
  });

  it('gives concurrent viewers their own remaining count', async () => {
    const ticketType = await createTicketType({ rowSeatCounts: [9] });
    const [firstBuyer, secondBuyer] = [await createVisitor(), await createVisitor()];
    await startCheckout(firstBuyer, ticketType, 2);
    await startCheckout(secondBuyer, ticketType, 3);

    const counts = await Promise.all([
      getRemainingCount(ticketType, firstBuyer.api),
      getRemainingCount(ticketType, secondBuyer.api),
      getRemainingCount(ticketType),
    ]);

    expect(counts).toEqual([6, 7, 4]);
  });

  it('releases a hold at once when the buyer cancels', async () => {
    const ticketType = await createTicketType({ rowSeatCounts: [5] });
    const buyer = await createVisitor();
    const { body } = await startCheckout(buyer, ticketType, 5);

    await buyer.api.post(`/purchases/${body.purchase.id}/cancel`);

    expect(await getRemainingCount(ticketType)).toBe(5);
  });

  it('releases a hold at once when the payment is declined', async () => {
    const ticketType = await createTicketType({ rowSeatCounts: [5] });
    const buyer = await createVisitor();
    const { body } = await startCheckout(buyer, ticketType, 5);
    standIns.paymentGateway.finishPayment(body.purchase.id, 'declined');

    await buyer.api.post(`/purchases/${body.purchase.id}/confirm`);

    expect(await getRemainingCount(ticketType)).toBe(5);
  });

  it('holds at most 8 seats for one account under concurrent checkouts', async () => {
    const ticketType = await createTicketType({ rowSeatCounts: [40] });
    const buyer = await createVisitor();

    await Promise.all(Array.from({ length: 5 }, () => startCheckout(buyer, ticketType, 8)));

    expect(await getRemainingCount(ticketType)).toBe(32);
  });

  it('returns split seats before payment when no adjacent block is free', async () => {
    const ticketType = await createTicketType({ rowSeatCounts: [2, 2] });

    const response = await startCheckout(await createVisitor(), ticketType, 3);

    expect(getSeatNames(response)).toEqual(['A1', 'A2', 'B1']);
    expect(response.body).toMatchObject({
      isSeatedTogether: false,
      purchase: { state: 'pending' },
    });
  });

  it('assigns no row or seat in a standing area', async () => {
    const ticketType = await createTicketType({ isStanding: true });

    const { body } = await startCheckout(await createVisitor(), ticketType);

    expect(body.seats).toEqual([{ row: null, seat: null }]);
  });

  it('never assigns wheelchair seats to a buyer of another ticket type', async () => {
    const event = await createEvent();
    const standardType = await createTicketType({ event, rowSeatCounts: [1] });
    const accessibleType = await createTicketType({
      event,
      isAccessible: true,
      rowSeatCounts: [4],
    });
    await createTickets(1, { ticketType: standardType });

    const response = await startCheckout(await createVisitor(), standardType);

    expect(response.body.code).toBe('sold_out');
    expect(await getRemainingCount(accessibleType)).toBe(4);
  });
});
