import { randomBytes } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { MediaRepository } from '../../src/media/media.repository.js';
import { guestApi } from '../support/api.js';
import { app, database } from '../support/test-server.js';

const content = randomBytes(2_500_000);
const mediaId = await app
  .get(MediaRepository)
  .insertMedia(database, { contentType: 'video/mp4', content });

function getRange(range) {
  return guestApi.get(`/media/${mediaId}`).set('Range', range);
}

describe('GET /media/:id', () => {
  it.each([
    ['bytes=0-1', 0, 1],
    ['bytes=100-', 100, 2_499_999],
    ['bytes=-500', 2_499_500, 2_499_999],
    ['bytes=2000000-9999999', 2_000_000, 2_499_999],
  ])('answers %s with 206 and exactly those bytes', async (range, start, end) => {
    const response = await getRange(range).expect(206);

    expect(response.headers['content-range']).toBe(`bytes ${start}-${end}/2500000`);
    expect(response.headers['content-length']).toBe(String(end - start + 1));
    expect(content.subarray(start, end + 1).equals(response.body)).toBe(true);
  });

  it('answers a range past the end with 416', async () => {
    const response = await getRange('bytes=2500000-');

    expect(response.status).toBe(416);
  });

  it.each(['0-10', 'frames=0-10'])('ignores the Range header %s', async (range) => {
    const response = await getRange(range).expect(200);

    expect(content.equals(response.body)).toBe(true);
  });
});
