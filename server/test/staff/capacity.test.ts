import { MINUTE_MS } from '../../src/common/time.js';
import type { TicketType } from '../../src/events/events.table.js';
import { createTicketType } from '../factories/events.js';
import { createTicket, createTickets, startCheckout } from '../factories/tickets.js';
import { createStaffMember, createVisitor, type TestUser } from '../factories/users.js';
import { clock } from '../support/test-server.js';

const admin = await createStaffMember('admin');

function updateTicketType(ticketType: TicketType, changes: object) {
  return admin.api.put(`/staff/ticket-types/${ticketType.id}`).send({ ...ticketType, ...changes });
}

function createRows(seatCounts: Record<string, number>) {
  return Object.entries(seatCounts).map(([name, seatCount]) => ({ name, seatCount }));
}

async function getSeatNames(owner: TestUser) {
  return (await owner.api.get('/tickets')).body.items.map(({ row, seat }) => row + seat);
}

describe('standing area', () => {
  it('refuses a capacity below the sold and held count', async () => {
    const ticketType = await createTicketType({ isStanding: true });
    await createTickets(3, { ticketType });
    await startCheckout(await createVisitor(), ticketType, 2).expect(201);

    const response = await updateTicketType(ticketType, { capacity: 4 }).expect(409);

    expect(response.body.detail).toBe('Capacity cannot be below 5, the number sold or held.');
  });

  it('sells out at a capacity equal to the sold count', async () => {
    const ticketType = await createTicketType({ isStanding: true });
    await createTickets(3, { ticketType });

    await updateTicketType(ticketType, { capacity: 3 }).expect(200);

    expect((await startCheckout(await createVisitor(), ticketType)).status).toBe(409);
  });

  it('does not count an expired hold', async () => {
    const ticketType = await createTicketType({ isStanding: true });
    await startCheckout(await createVisitor(), ticketType, 2).expect(201);
    clock.advanceTime(10 * MINUTE_MS);

    expect((await updateTicketType(ticketType, { capacity: 0 })).body.capacity).toBe(0);
  });

  it('sells a capacity that was lowered and raised again', async () => {
    const ticketType = await createTicketType({ isStanding: true });
    for (const capacity of [2, 1, 8]) await updateTicketType(ticketType, { capacity }).expect(200);

    expect(await createTickets(8, { ticketType })).toHaveLength(8);
  });

  it('never holds more than the capacity when a reduction races checkouts', async () => {
    const ticketType = await createTicketType({ isStanding: true });
    const buyers = await Promise.all(Array.from({ length: 5 }, () => createVisitor()));

    await Promise.all([
      updateTicketType(ticketType, { capacity: 4 }),
      ...buyers.map((buyer) => startCheckout(buyer, ticketType, 2)),
    ]);

    const { body } = await admin.api.get(`/staff/ticket-types/${ticketType.id}`);
    expect(body.heldCount).toBe(body.capacity);
  });
});

describe('seat rows', () => {
  it('creates a ticket type with its rows', async () => {
    const template = await createTicketType();
    const rows = createRows({ AA: 3, B: 5 });

    const response = await admin.api.post('/staff/ticket-types').send({ ...template, rows });

    expect(response.body).toMatchObject({ rows, capacity: 8 });
  });

  it.each([
    [{}, 0],
    [{ A: 4 }, 1],
    [{ C: 500, A: 1, B: 2 }, 3],
  ])('lists the row count after a change to %j', async (seatCounts, rowCount) => {
    const ticketType = await createTicketType({ rowSeatCounts: [4, 6] });
    await updateTicketType(ticketType, { rows: createRows(seatCounts) }).expect(200);

    const { body } = await admin.api.get(`/staff/ticket-types?eventId=${ticketType.eventId}`);

    expect(body.items).toMatchObject([{ rowCount }]);
  });

  it.each([
    ['shortens', { A: 2 }],
    ['renames', { Z: 10 }],
    ['removes', {}],
  ])('refuses a change that %s a row with a sold seat', async (_change, seatCounts) => {
    const ticketType = await createTicketType();
    await createTickets(3, { ticketType });

    const response = await updateTicketType(ticketType, { rows: createRows(seatCounts) });

    expect(response.body.code).toBe('seats_in_use');
  });

  it('refuses to remove a held seat', async () => {
    const ticketType = await createTicketType();
    await startCheckout(await createVisitor(), ticketType).expect(201);

    expect((await updateTicketType(ticketType, { rows: [] })).body.detail).toMatch('is held');
  });

  it('sells a new front row first and keeps sold seats', async () => {
    const ticketType = await createTicketType({ rowSeatCounts: [4, 4] });
    const owner = await createVisitor();
    await createTicket({ ticketType, owner });

    await updateTicketType(ticketType, { rows: createRows({ AA: 2, B: 4, A: 1 }) }).expect(200);
    await createTickets(2, { ticketType, owner });

    expect(await getSeatNames(owner)).toEqual(['AA1', 'AA2', 'A1']);
  });

  it('removes the seat of a void ticket and keeps the ticket readable', async () => {
    const ticketType = await createTicketType();
    const owner = await createVisitor();
    const { purchaseId } = await createTicket({ ticketType, owner });
    await admin.api.post(`/staff/purchases/${purchaseId}/refund`).send({ reason: 'Row closed' });

    await updateTicketType(ticketType, { rows: [] }).expect(200);

    expect(await getSeatNames(owner)).toEqual(['A1']);
  });

  it('rejects duplicate row names', async () => {
    const rows = [...createRows({ A: 2 }), ...createRows({ A: 3 })];

    expect((await updateTicketType(await createTicketType(), { rows })).status).toBe(400);
  });
});
