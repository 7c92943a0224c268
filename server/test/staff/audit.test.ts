import { createPoi } from '../factories/pois.js';
import { createTicket, scanTicket } from '../factories/tickets.js';
import { createStaffMember } from '../factories/users.js';

const admin = await createStaffMember('admin');

async function findEntries(search: string) {
  return (await admin.api.get('/staff/audit-entries').query({ search }).expect(200)).body.items;
}

it('records the actor, the time, the record and the values of a staff change', async () => {
  const member = await createStaffMember('guest_services');
  const restroom = await createPoi({ type: 'restroom', name: 'Paddock restroom' });

  await member.api.put(`/staff/pois/${restroom.id}`).send({ open: false }).expect(200);

  expect(await findEntries(member.email)).toMatchObject([
    {
      actorEmail: member.email,
      createdAt: '2027-05-01T12:00:00-04:00',
      resource: 'pois',
      action: 'update',
      recordId: restroom.id,
      recordName: 'Paddock restroom',
      values: { open: false },
    },
  ]);
});

it('records the verb of an action and omits its free text', async () => {
  const { purchaseId } = await createTicket();

  await admin.api.post(`/staff/purchases/${purchaseId}/refund`).send({ reason: 'Dana was ill' });

  const [entry] = await findEntries(purchaseId);
  expect([entry.action, entry.values]).toEqual(['refund', {}]);
});

it('records no entry for a read or a refused change', async () => {
  const member = await createStaffMember('guest_services');

  await member.api.get('/staff/pois').expect(200);
  await member.api.put('/staff/pois/absent').send({ open: false }).expect(404);
  await member.api.put('/staff/pois/%00').send({ 'open\0': true }).expect(400);

  expect(await findEntries(member.email)).toEqual([]);
});

it('records no entry for a scan', async () => {
  const ticket = await createTicket();

  await scanTicket(ticket);

  expect(await findEntries('scans')).toEqual([]);
});
