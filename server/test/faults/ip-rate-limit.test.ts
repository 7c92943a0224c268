import { randomUUID } from 'node:crypto';
import { createApi } from '../support/api.js';
import { startReplica } from '../support/test-server.js';

async function startLimitedApi(variables = {}) {
  return createApi(undefined, await startReplica({ IP_REQUESTS_PER_MINUTE: '1', ...variables }));
}

function requestCode(api, forwardedAddress: string) {
  const email = 'sam@example.com';
  return api.post('/auth/code').set('X-Forwarded-For', forwardedAddress).send({ email });
}

const limitedApi = await startLimitedApi();

it.each([
  ['post', '/auth/code'],
  ['post', '/auth/verify'],
  ['post', '/auth/social/authorize'],
  ['put', '/race-reminders'],
  ['post', '/accept/:id/code'],
  ['post', '/accept/:id'],
])('answers %s %s with 429 past IP_REQUESTS_PER_MINUTE', async (method, path) => {
  const sendRequest = () => limitedApi[method](path.replace(':id', randomUUID()));

  expect((await sendRequest()).status).not.toBe(429);
  expect(await sendRequest()).toMatchObject({
    status: 429,
    headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
    body: { code: 'too_many_requests' },
  });
});

it('sets no ceiling on reads', async () => {
  await limitedApi.get('/events').expect(200);

  expect((await limitedApi.get('/events')).status).toBe(200);
});

it('counts by X-Forwarded-For from a peer in TRUSTED_PROXIES', async () => {
  const api = await startLimitedApi({ TRUSTED_PROXIES: '10.0.0.0/8, 127.0.0.1' });
  await requestCode(api, '203.0.113.1').expect(200);

  expect((await requestCode(api, '203.0.113.2')).status).toBe(200);
  expect((await requestCode(api, '203.0.113.1')).status).toBe(429);
});

it('ignores X-Forwarded-For from any other peer', async () => {
  const api = await startLimitedApi();
  await requestCode(api, '203.0.113.1').expect(200);

  expect((await requestCode(api, '203.0.113.2')).status).toBe(429);
});
