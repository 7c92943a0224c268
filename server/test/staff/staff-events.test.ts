import { randomUUID } from 'node:crypto';
import { createEvent, createTicketType } from '../factories/events.js';
import { createTicket, createTickets, scanTicket } from '../factories/tickets.js';
import { createEmailAddress, createStaffMember, createVisitor } from '../factories/users.js';
import { guestApi } from '../support/api.js';

const admin = await createStaffMember('admin');

const EVENT_VALUES = {
  name: 'Harvest Handicap',
  gatesOpenAt: '2027-05-02T10:00:00-04:00',
  startsAt: '2027-05-02T12:00:00-04:00',
  endsAt: '2027-05-02T18:00:00-04:00',
  onSale: true,
};

function postEvent(values: object = {}) {
  return admin.api.post('/staff/events').send({ ...EVENT_VALUES, ...values });
}

it('publishes a created event to guests', async () => {
  const { body } = await postEvent().expect(201);

  expect((await guestApi.get(`/events/${body.id}`)).body).toMatchObject(EVENT_VALUES);
});

it('creates one event for a repeated Idempotency-Key', async () => {
  const key = randomUUID();
  await postEvent({ name: 'Repeated' }).set('Idempotency-Key', key).expect(201);
  await postEvent({ name: 'Repeated' }).set('Idempotency-Key', key).expect(201);

  expect((await admin.api.get('/staff/events?search=repeated')).body.total).toBe(1);
});

it.each([
  ['startsAt', '2027-05-02T09:00:00-04:00'],
  ['endsAt', '2027-05-02T12:00:00-04:00'],
  ['gatesOpenAt', '0027-05-02T10:00:00-04:00'],
  ['imageId', randomUUID()],
  ['templateEventId', randomUUID()],
])('rejects an invalid %s', async (fieldName, value) => {
  const response = await postEvent({ [fieldName]: value }).expect(400);

  expect(response.body.detail).toMatch(`${fieldName}: `);
});

it('copies the ticket types of templateEventId without their sales', async () => {
  const ticketType = await createTicketType({ rowSeatCounts: [4, 6] });
  await createTicket({ ticketType });

  const { body } = await postEvent({ templateEventId: ticketType.eventId }).expect(201);

  expect(body).toMatchObject({ capacity: 10, soldCount: 0 });
});

it('reports sold and admitted counts per event and per ticket type', async () => {
  const ticketType = await createTicketType();
  const [ticket] = await createTickets(3, { ticketType });
  await scanTicket(ticket);

  const event = await admin.api.get(`/staff/events/${ticket.eventId}`);
  const ticketTypes = await admin.api.get('/staff/ticket-types').query({ eventId: ticket.eventId });

  const expectedCounts = { capacity: 10, soldCount: 3, admittedCount: 1 };
  expect(event.body).toMatchObject(expectedCounts);
  expect(ticketTypes.body.items).toMatchObject([expectedCounts]);
});

it('moves the expiry of a pending transfer to an earlier gatesOpenAt', async () => {
  const owner = await createVisitor();
  const ticket = await createTicket({ owner });
  await owner.api
    .post('/transfers')
    .send({ ticketIds: [ticket.id], toEmail: createEmailAddress() })
    .expect(201);

  await admin.api.put(`/staff/events/${ticket.eventId}`).send(EVENT_VALUES).expect(200);

  const [{ transferExpiresAt }] = (await owner.api.get('/tickets')).body.items;
  const [{ expiresAt }] = (await owner.api.get('/transfers')).body.items;
  expect([transferExpiresAt, expiresAt]).toEqual([
    EVENT_VALUES.gatesOpenAt,
    EVENT_VALUES.gatesOpenAt,
  ]);
});

it('deletes an event without purchases', async () => {
  const event = await createEvent();
  await createTicketType({ event });

  await admin.api.delete(`/staff/events/${event.id}`).expect(204);

  expect((await guestApi.get(`/events/${event.id}`)).status).toBe(404);
});

it('refuses to delete an event with a purchase', async () => {
  const { eventId } = await createTicket();

  expect((await admin.api.delete(`/staff/events/${eventId}`)).body.code).toBe('has_purchases');
});
