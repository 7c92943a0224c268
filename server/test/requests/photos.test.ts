import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { media } from '../../src/media/media.table.js';
import { MEGABYTE } from '../../src/media/upload.js';
import { serviceRequests } from '../../src/requests/requests.table.js';
import { users } from '../../src/users/users.table.js';
import { createImage } from '../factories/media.js';
import { createRequest, sendRequest } from '../factories/requests.js';
import { createStaffMember, createVisitor } from '../factories/users.js';
import { createApi, guestApi } from '../support/api.js';
import { database, startReplica } from '../support/test-server.js';

async function createRequestWithPhoto(image = createImage()) {
  const visitor = await createVisitor();
  const request = await createRequest({ visitor, photo: await image.jpeg().toBuffer() });
  return { visitor, request };
}

async function getStoredMetadata(image) {
  const { visitor, request } = await createRequestWithPhoto(image);
  const { body } = await visitor.api.get(request.photoUrl).expect(200);
  return sharp(body).metadata();
}

describe('request photos', () => {
  it('drops EXIF metadata', async () => {
    const image = createImage().withExif({ IFD3: { GPSLatitude: '38/1 9/1 54/1' } });

    const metadata = await getStoredMetadata(image);

    expect(metadata.exif).toBeUndefined();
  });

  it('applies the EXIF orientation to the pixels', async () => {
    const metadata = await getStoredMetadata(createImage(40, 30).withMetadata({ orientation: 6 }));

    expect(metadata).toMatchObject({ width: 30, height: 40 });
  });

  it('rejects more than 50 megapixels', async () => {
    const photo = await createImage(7100, 7100).jpeg({ optimiseCoding: false }).toBuffer();

    const response = await sendRequest(await createVisitor(), { photo });

    expect(response.body.code).toBe('invalid_image');
  });

  it('rejects a truncated file and stores no request', async () => {
    const visitor = await createVisitor();
    const photo = (await createImage(800, 600).jpeg().toBuffer()).subarray(0, 900);

    await sendRequest(visitor, { photo }).expect(400);

    expect((await visitor.api.get('/requests')).body.items).toEqual([]);
  });

  it.each([
    [5 * MEGABYTE, 201],
    [5 * MEGABYTE + 1, 413],
  ])('answers a file of %i bytes with %i', async (byteLength, expectedStatus) => {
    const photo = Buffer.concat([await createImage().jpeg().toBuffer()], byteLength);

    const response = await sendRequest(await createVisitor(), { photo });

    expect(response.status).toBe(expectedStatus);
  });

  it('serves the owner from another replica, uncached', async () => {
    const { visitor, request } = await createRequestWithPhoto();

    const response = await createApi(visitor.token, await startReplica()).get(request.photoUrl);

    expect(response.type).toBe('image/webp');
    expect(response.headers['cache-control']).toBe('private, no-store');
  });

  it('serves guest services staff', async () => {
    const { request } = await createRequestWithPhoto();
    const { api } = await createStaffMember('guest_services');
    const { body } = await api.get(`/staff/requests/${request.id}`);

    const response = await api.get(body.photoUrl);

    expect(response.type).toBe('image/webp');
  });

  it('refuses a guest and another visitor', async () => {
    const { request } = await createRequestWithPhoto();
    const otherVisitor = await createVisitor();

    expect((await guestApi.get(request.photoUrl)).status).toBe(401);
    expect((await otherVisitor.api.get(request.photoUrl)).status).toBe(404);
  });

  it('is absent from the public media route', async () => {
    const { visitor } = await createRequestWithPhoto();
    const [photo] = await database.select().from(media).where(eq(media.ownerId, visitor.id));

    const response = await guestApi.get(`/media/${photo.id}`);

    expect(response.status).toBe(404);
  });

  it('cascades from the deleted user row, with the request', async () => {
    const { visitor, request } = await createRequestWithPhoto();
    const mediaCount = await database.$count(media);

    await database.delete(users).where(eq(users.id, visitor.id));

    expect(await database.$count(media)).toBe(mediaCount - 1);
    expect(await database.$count(serviceRequests, eq(serviceRequests.id, request.id))).toBe(0);
  });
});
