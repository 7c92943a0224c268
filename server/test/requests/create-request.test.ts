import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { HOUR_MS } from '../../src/common/time.js';
import { createImage } from '../factories/media.js';
import { createRequest, sendRequest } from '../factories/requests.js';
import { createVisitor } from '../factories/users.js';
import { clock } from '../support/test-server.js';

async function countRequests(visitor) {
  const { body } = await visitor.api.get('/requests');
  return body.items.length;
}

describe('POST /requests', () => {
  it('creates an open request with its location', async () => {
    const fields = { locationText: 'Near Paddock Grill, Level 1', lat: '38.165', lng: '-84.62' };

    const request = await createRequest({ fields });

    expect(request).toMatchObject({ ...fields, lat: 38.165, lng: -84.62, status: 'open' });
  });

  it('creates one request for concurrent repeats of an idempotency key', async () => {
    const visitor = await createVisitor();
    const photo = await createImage().jpeg().toBuffer();
    const idempotencyKey = randomUUID();
    const send = () => sendRequest(visitor, { photo }).set('Idempotency-Key', idempotencyKey);

    const responses = await Promise.all([send(), send(), send()]);

    expect(responses.map(({ status }) => status)).toEqual([201, 201, 201]);
    expect(await countRequests(visitor)).toBe(1);
  });

  it('scopes an idempotency key to its account', async () => {
    const { idempotencyKey, id } = await createRequest();

    const response = await sendRequest(await createVisitor()).set(
      'Idempotency-Key',
      idempotencyKey,
    );

    expect(response.status).toBe(201);
    expect(response.body.id).not.toBe(id);
  });

  it.each([
    ['9 letters', 'a'.repeat(9), 400],
    ['10 letters', 'a'.repeat(10), 201],
    ['9 letters between spaces', `  ${'a'.repeat(9)}  `, 400],
    ['9 emoji', '🐎'.repeat(9), 400],
    ['500 emoji', '🐎'.repeat(500), 201],
    ['501 letters', 'a'.repeat(501), 400],
    ['499 letters around one CRLF', `a\r\n${'a'.repeat(498)}`, 201],
  ])('counts a description of %s in code points', async (_name, description, expectedStatus) => {
    const response = await sendRequest(await createVisitor(), { fields: { description } });

    expect(response.status).toBe(expectedStatus);
  });

  it.each([
    ['category', { category: 'parking' }],
    ['description', { description: 'A spill \0 on the steps' }],
    ['locationText', { locationText: 'a'.repeat(121) }],
    ['lat', { lat: '', lng: '1' }],
    ['lat', { lat: '91', lng: '1' }],
    ['lng', { lat: '38' }],
  ])('names the invalid field %s', async (fieldName, fields) => {
    const response = await sendRequest(await createVisitor(), { fields });

    expect([response.status, response.body.detail.split(':')[0]]).toEqual([400, fieldName]);
  });

  it('limits an account to 20 concurrent requests per hour', async () => {
    const visitor = await createVisitor();

    const responses = await Promise.all(Array.from({ length: 23 }, () => sendRequest(visitor)));

    expect(responses.filter(({ status }) => status === 429)).toHaveLength(3);
    clock.advanceTime(HOUR_MS);
    await sendRequest(visitor).expect(201);
  });
});

describe('GET /requests', () => {
  it('lists only the caller’s requests, newest first', async () => {
    const visitor = await createVisitor();
    const older = await createRequest({ visitor });
    clock.advanceTime(1000);
    const newer = await createRequest({ visitor });
    await createRequest();

    const { body } = await visitor.api.get('/requests');

    expect(body.items).toEqual([newer, older]);
  });

  it('returns each request once across pages when createdAt is equal', async () => {
    const visitor = await createVisitor();
    const requests = await Promise.all([1, 2, 3].map(() => createRequest({ visitor })));

    const { body: firstPage } = await visitor.api.get('/requests?limit=2');
    const { body: lastPage } = await visitor.api.get(`/requests?cursor=${firstPage.nextCursor}`);

    expect([firstPage.items.length, lastPage.items.length, lastPage.nextCursor]).toEqual([
      2,
      1,
      null,
    ]);
    expect([...firstPage.items, ...lastPage.items]).toEqual(expect.arrayContaining(requests));
  });

  it('returns 404 for another visitor’s request', async () => {
    const { id } = await createRequest();
    const otherVisitor = await createVisitor();

    const response = await otherVisitor.api.get(`/requests/${id}`);

    expect(response.status).toBe(404);
  });
});
