import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/common/time.js';
import { createTicketType } from '../factories/events.js';
import { createTickets, startCheckout } from '../factories/tickets.js';
import { createVisitor } from '../factories/users.js';
import { guestApi } from '../support/api.js';
import { clock } from '../support/test-server.js';

async function getRemainingCount(ticketType, api = guestApi) {
  const { body } = await api.get(`/events/${ticketType.eventId}`);
  return body.ticketTypes[0].remaining;
}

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
});
