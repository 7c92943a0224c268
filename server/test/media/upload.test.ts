import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { MEGABYTE } from '../../src/media/upload.js';
import { createImage, readSampleVideo } from '../factories/media.js';
import { createStaffMember } from '../factories/users.js';
import { guestApi } from '../support/api.js';

async function uploadFile(content, idempotencyKey = randomUUID()) {
  const editor = await createStaffMember('editor');
  return editor.api
    .post('/staff/media')
    .set('Idempotency-Key', idempotencyKey)
    .attach('file', content, 'upload.jpg');
}

describe('POST /staff/media', () => {
  it('re-encodes an image as WebP of at most 2048 pixels per edge', async () => {
    const { body } = await uploadFile(await createImage(4096, 1024).png().toBuffer());

    const response = await guestApi.get(body.url);

    const metadata = await sharp(response.body).metadata();
    expect(metadata).toMatchObject({ format: 'webp', width: 2048, height: 512 });
  });

  it('stores an MP4 video unchanged', async () => {
    const video = await readSampleVideo();
    const { body } = await uploadFile(video);

    const response = await guestApi.get(body.url);

    expect(response.type).toBe('video/mp4');
    expect(video.equals(response.body)).toBe(true);
  });

  it('returns the first id for a repeated idempotency key', async () => {
    const image = await createImage().jpeg().toBuffer();
    const idempotencyKey = randomUUID();
    const firstResponse = await uploadFile(image, idempotencyKey);

    const secondResponse = await uploadFile(image, idempotencyKey);

    expect(secondResponse.status).toBe(201);
    expect(secondResponse.body).toEqual(firstResponse.body);
  });

  it.each([
    ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>'],
    ['text', 'not a picture'],
    ['empty', ''],
  ])('rejects %s content whatever its file name', async (_name, content) => {
    const response = await uploadFile(Buffer.from(content));

    expect([response.status, response.body.code]).toEqual([400, 'invalid_image']);
  });

  it('rejects a file above 50 MB', async () => {
    const response = await uploadFile(Buffer.alloc(50 * MEGABYTE + 1));

    expect(response.status).toBe(413);
  });

  it('rejects a request without a file', async () => {
    const editor = await createStaffMember('editor');

    const response = await editor.api.post('/staff/media').send({});

    expect(response.body.detail).toBe('file: required');
  });
});
