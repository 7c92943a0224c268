import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/common/time.js';
import { serviceRequests } from '../../src/requests/requests.table.js';
import { createRequest } from '../factories/requests.js';
import { createStaffMember, createVisitor, type TestUser } from '../factories/users.js';
import { runJobs } from '../support/jobs.js';
import { clock, database, standIns } from '../support/test-server.js';

let staffMember: TestUser;

beforeEach(async () => {
  await database.delete(serviceRequests);
  staffMember = await createStaffMember('guest_services');
});

function postAction({ id }, action, body = {}) {
  return staffMember.api.post(`/staff/requests/${id}/${action}`).send(body);
}

async function listIds(query = {}) {
  const { body } = await staffMember.api.get('/staff/requests').query(query).expect(200);
  return body.items.map(({ id }) => id);
}

describe('GET /staff/requests', () => {
  it('orders safety requests first, then oldest first', async () => {
    const ids = [];
    for (const category of ['spill', 'other', 'safety']) {
      ids.push((await createRequest({ fields: { category } })).id);
      clock.advanceTime(MINUTE_MS);
    }

    expect(await listIds()).toEqual([ids[2], ids[0], ids[1]]);
  });

  it('lists a resolved request only under status=resolved', async () => {
    const request = await createRequest();

    await postAction(request, 'resolve');

    expect(await listIds()).toEqual([]);
    expect(await listIds({ status: 'resolved' })).toEqual([request.id]);
  });

  it('matches search text literally', async () => {
    const request = await createRequest({ fields: { description: 'The floor is 100% wet.' } });
    await createRequest({ fields: { description: 'Section 100 has a spill.' } });

    expect(await listIds({ search: '100%' })).toEqual([request.id]);
  });
});

describe('staff actions', () => {
  it('shows a reply to the visitor and moves the request to in_progress', async () => {
    const visitor = await createVisitor();
    const request = await createRequest({ visitor });
    clock.advanceTime(MINUTE_MS);

    await postAction(request, 'reply', { text: 'On our way.' });

    expect((await visitor.api.get(`/requests/${request.id}`)).body).toMatchObject({
      status: 'in_progress',
      startedAt: '2027-05-01T12:01:00-04:00',
      replies: [{ text: 'On our way.', at: '2027-05-01T12:01:00-04:00' }],
    });
  });

  it('pushes a reply to the visitor’s device', async () => {
    const visitor = await createVisitor();
    const token = `ExponentPushToken[${randomUUID()}]`;
    await visitor.api.put('/notifications/push-token').send({ token }).expect(204);
    const request = await createRequest({ visitor });

    await postAction(request, 'reply', { text: 'On our way.' });
    await runJobs();

    expect(standIns.pushService.findMessages(token)).toMatchObject([
      { body: 'On our way.', data: { path: `/requests/${request.id}` } },
    ]);
  });

  it('stores one reply for a repeated idempotency key', async () => {
    const request = await createRequest();
    const key = randomUUID();
    const reply = () => postAction(request, 'reply', { text: 'Hi' }).set('Idempotency-Key', key);
    await reply();

    const { body } = await reply();

    expect(body.replies).toHaveLength(1);
  });

  it.each(['reply', 'start'])('keeps a resolved request resolved on %s', async (action) => {
    const request = await createRequest();
    await postAction(request, 'resolve');

    const { body } = await postAction(request, action, { text: 'All clean now.' });

    expect(body.status).toBe('resolved');
  });

  it('clears resolvedAt on reopen', async () => {
    const request = await createRequest();
    await postAction(request, 'resolve');

    const { body } = await postAction(request, 'reopen');

    expect(body).toMatchObject({ status: 'in_progress', resolvedAt: null });
  });

  it('returns 404 for an unknown request id', async () => {
    const response = await postAction({ id: randomUUID() }, 'reply', { text: 'Hello' });

    expect(response.status).toBe(404);
  });
});
