import { HOUR_MS } from '../../src/common/time.js';
import { createPoi } from '../factories/pois.js';
import { createEmailAddress, createStaffMember, createVisitor } from '../factories/users.js';
import { clock } from '../support/test-server.js';

const admin = await createStaffMember('admin');

function addMember(values: object) {
  const defaults = { email: createEmailAddress(), displayName: 'Gil Novak', staffRoles: ['gate'] };
  return admin.api.post('/staff/members').send({ ...defaults, ...values });
}

it('grants a role to an existing visitor account', async () => {
  const visitor = await createVisitor();

  await addMember({ email: visitor.email.toUpperCase() }).expect(201);

  expect((await visitor.api.get('/staff/me')).body.staffRoles).toEqual(['gate']);
});

it('returns the same member for a repeated request', async () => {
  const email = createEmailAddress();
  const first = await addMember({ email });

  expect((await addMember({ email })).body.id).toBe(first.body.id);
});

it('refuses to replace the roles of an existing member through POST', async () => {
  expect((await addMember({ email: admin.email })).body.code).toBe('already_staff');
});

it('rejects a staffStandPoiId that is not a concession', async () => {
  const gate = await createPoi({ type: 'gate' });

  expect((await addMember({ staffStandPoiId: gate.id })).status).toBe(400);
});

it('omits visitors from the member list', async () => {
  const visitor = await createVisitor();

  const response = await admin.api.get('/staff/members').query({ search: visitor.email });

  expect(response.body).toEqual({ items: [], total: 0 });
});

it('ends staff access, but not the session, when a member is removed', async () => {
  const member = await createStaffMember('gate');

  await admin.api.delete(`/staff/members/${member.id}`).expect(204);

  expect((await member.api.get('/staff/me')).status).toBe(403);
  expect((await member.api.get('/tickets')).status).toBe(200);
});

it('ends staff access 12 hours after sign-in', async () => {
  clock.advanceTime(12 * HOUR_MS);

  expect((await admin.api.get('/staff/me')).body.code).toBe('staff_access_expired');
});

it('refuses to demote the last admin', async () => {
  const response = await admin.api
    .put(`/staff/members/${admin.id}`)
    .send({ displayName: 'Alex Marsh', staffRoles: ['editor'] });

  expect(response.body.code).toBe('last_admin');
});

it('refuses to delete the account of the last admin', async () => {
  expect((await admin.api.delete('/account')).body.code).toBe('last_admin');
});

it('deletes the account of an admin who is not the last', async () => {
  const otherAdmin = await createStaffMember('admin');

  expect((await otherAdmin.api.delete('/account')).status).toBe(204);
});

it('keeps one admin when two remove each other concurrently', async () => {
  const otherAdmin = await createStaffMember('admin');

  const responses = await Promise.all([
    admin.api.delete(`/staff/members/${otherAdmin.id}`),
    otherAdmin.api.delete(`/staff/members/${admin.id}`),
  ]);

  expect(responses.filter(({ status }) => status === 204)).toHaveLength(1);
});
