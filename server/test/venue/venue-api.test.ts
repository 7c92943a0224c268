import { readFile } from 'node:fs/promises';
import { beforeAll, describe, expect, it } from 'vitest';
import { SAMPLE_VENUE_PATH } from '../../dev/seed/seed-venue.js';
import { importVenue } from '../../src/venue/import/import-venue.js';
import { createStaffMember, createVisitor } from '../factories/users.js';
import { guestApi } from '../support/api.js';
import { clock, database } from '../support/test-server.js';

const SNAPSHOT_URL = new URL('../../../src/constants/venue.generated.json', import.meta.url);

let importedVenue;

beforeAll(async () => {
  await importVenue(database, SAMPLE_VENUE_PATH, clock.getTime());
  importedVenue = (await guestApi.get('/venue')).body;
}, 60_000);

describe('GET /venue', () => {
  it('equals the snapshot bundled in the app', async () => {
    expect(importedVenue).toEqual(JSON.parse(await readFile(SNAPSHOT_URL, 'utf8')));
  });

  it('returns 304 for the current ETag', async () => {
    const { headers } = await guestApi.get('/venue');

    const response = await guestApi.get('/venue').set('If-None-Match', headers.etag);

    expect(response.status).toBe(304);
  });

  it('compresses only for a client that accepts gzip', async () => {
    const compressed = await guestApi.get('/venue').set('Accept-Encoding', 'gzip');
    const plain = await guestApi.get('/venue').set('Accept-Encoding', 'identity');

    expect(compressed.headers['content-encoding']).toBe('gzip');
    expect(plain.headers['content-encoding']).toBeUndefined();
  });

  it('changes the ETag when staff edit a landmark', async () => {
    const { headers } = await guestApi.get('/venue');
    const { api } = await createStaffMember('editor');
    const [landmark] = (await api.get('/staff/landmarks')).body.items;
    await api.put(`/staff/landmarks/${landmark.id}`).send({ ...landmark, title: 'Renamed' });

    const response = await guestApi.get('/venue').set('If-None-Match', headers.etag);

    expect(response.body.landmarks[0].title).toBe('Renamed');
  });
});

describe('GET /venue/status', () => {
  it('reports closures without changing the venue version', async () => {
    const { version } = (await guestApi.get('/venue')).body;
    const { api } = await createStaffMember('guest_services');
    await api.put('/staff/pois/atm-paddock').send({ open: false });
    await api.put('/staff/pois/lot-a').send({ open: true, full: true });
    await api.put('/staff/paths/west-elevator').send({ open: false });

    expect((await guestApi.get('/venue/status')).body).toEqual({
      venueVersion: version,
      closedPoiIds: ['atm-paddock'],
      fullPoiIds: ['lot-a'],
      closedPathIds: ['west-elevator'],
    });
  });
});

describe('staff venue routes', () => {
  it.each([
    ['/staff/pois?type=parking&open=true&perPage=2', 5],
    ['/staff/pois?search=julep', 1],
    ['/staff/paths?type=elevator', 2],
    ['/staff/landmarks?search=%25', 0],
  ])('filters %s', async (path, total) => {
    const { api } = await createStaffMember('admin');

    expect((await api.get(path)).body.total).toBe(total);
  });

  it('rejects full for a POI that is no parking lot', async () => {
    const { api } = await createStaffMember('guest_services');

    const response = await api.put('/staff/pois/gate-main').send({ open: true, full: true });

    expect(response.status).toBe(400);
  });

  it('rejects an unknown landmark imageId', async () => {
    const { api, id } = await createStaffMember('editor');
    const [landmark] = (await api.get('/staff/landmarks')).body.items;

    const response = await api
      .put(`/staff/landmarks/${landmark.id}`)
      .send({ ...landmark, imageId: id });

    expect(response.status).toBe(400);
  });

  it.each(['pois', 'paths'])('returns 404 for an unknown id in %s', async (resource) => {
    const { api } = await createStaffMember('guest_services');

    expect((await api.put(`/staff/${resource}/unknown`).send({ open: false })).status).toBe(404);
  });

  it('refuses a visitor', async () => {
    const { api } = await createVisitor();

    expect((await api.put('/staff/pois/lot-a').send({ open: false })).status).toBe(403);
  });
});
