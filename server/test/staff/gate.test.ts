import { createEvent } from '../factories/events.js';
import { createPoi } from '../factories/pois.js';
import { createTicket, scanTicket, type TestTicket } from '../factories/tickets.js';
import { createStaffMember, createVisitor } from '../factories/users.js';

const attendant = await createStaffMember('gate');
const gate = await createPoi({ type: 'gate' });

async function admitTicket({ id, eventId }: TestTicket) {
  return (
    await attendant.api.post(`/staff/tickets/${id}/admit`).send({ eventId, gatePoiId: gate.id })
  ).body;
}

function undoScan(scanId: string) {
  return attendant.api.post(`/staff/scans/${scanId}/undo`);
}

describe('undo', () => {
  it('lets the ticket be admitted again', async () => {
    const ticket = await createTicket();
    await undoScan((await scanTicket(ticket)).id).expect(204);

    expect((await scanTicket(ticket)).result).toBe('admitted');
  });

  it('leaves a later admission in force when it is repeated', async () => {
    const ticket = await createTicket();
    const firstScan = await scanTicket(ticket);
    await undoScan(firstScan.id);
    await scanTicket(ticket);

    await undoScan(firstScan.id).expect(204);

    expect((await scanTicket(ticket)).result).toBe('already_admitted');
  });

  it('is refused for a duplicate scan', async () => {
    const ticket = await createTicket();
    await scanTicket(ticket);

    expect((await undoScan((await scanTicket(ticket)).id)).body.code).toBe('not_admitted');
  });

  it('is refused after the purchase is refunded', async () => {
    const admin = await createStaffMember('admin');
    const ticket = await createTicket();
    const scan = await scanTicket(ticket);
    await admin.api.post(`/staff/purchases/${ticket.purchaseId}/refund`).send({ reason: 'Rain' });

    expect((await undoScan(scan.id)).body.code).toBe('refunded');
  });
});

describe('look-up by email', () => {
  it('returns the holder name and their tickets for the event, without entry secrets', async () => {
    const owner = await createVisitor({ displayName: 'Dana Whitfield' });
    const ticket = await createTicket({ owner });
    await createTicket({ owner });

    const response = await attendant.api
      .get('/staff/tickets')
      .query({ email: owner.email.toUpperCase(), eventId: ticket.eventId });

    expect(response.body).toMatchObject({
      holderName: 'Dana Whitfield',
      items: [{ id: ticket.id }],
    });
    expect(response.text).not.toContain(ticket.entrySecret);
  });

  it('does not reveal an account that holds no ticket for the event', async () => {
    const { email } = await createVisitor({ displayName: 'Sam Ortega' });
    const event = await createEvent();

    const response = await attendant.api.get('/staff/tickets').query({ email, eventId: event.id });

    expect(response.body).toEqual({ holderName: null, items: [] });
  });

  it('admits a ticket once without an entry code', async () => {
    const ticket = await createTicket();

    expect((await admitTicket(ticket)).result).toBe('admitted');
    expect(await scanTicket(ticket)).toMatchObject({
      result: 'already_admitted',
      admittedGatePoiId: gate.id,
    });
  });

  it('returns 404 and admits nobody when gatePoiId is no gate', async () => {
    const ticket = await createTicket();
    const body = { eventId: ticket.eventId, gatePoiId: (await createPoi({ type: 'atm' })).id };

    await attendant.api.post(`/staff/tickets/${ticket.id}/admit`).send(body).expect(404);

    expect((await admitTicket(ticket)).result).toBe('admitted');
  });

  it('does not admit a second ticket under a used idempotency key', async () => {
    const [firstTicket, secondTicket] = [await createTicket(), await createTicket()];
    const idempotencyKey = crypto.randomUUID();

    for (const { id, eventId } of [firstTicket, secondTicket]) {
      await attendant.api
        .post(`/staff/tickets/${id}/admit`)
        .set('Idempotency-Key', idempotencyKey)
        .send({ eventId, gatePoiId: gate.id })
        .expect(201);
    }

    expect((await admitTicket(secondTicket)).result).toBe('admitted');
  });

  it('does not admit a ticket for another event', async () => {
    const otherEvent = await createEvent();

    const scan = await admitTicket({ ...(await createTicket()), eventId: otherEvent.id });

    expect(scan.result).toBe('wrong_event');
  });
});
