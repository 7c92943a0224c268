import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createArticle, createMediaId } from '../factories/articles.js';
import { createHorse } from '../factories/racing.js';
import { createStaffMember } from '../factories/users.js';
import { guestApi } from '../support/api.js';

const editor = await createStaffMember('editor');
const imageId = await createMediaId('image/webp');
const videoId = await createMediaId('video/mp4');

function createChanges(values = {}) {
  return {
    title: 'Gate school',
    summary: '',
    body: 'Even Derby horses practice standing still.',
    topics: ['horses'],
    imageId,
    videoId: null,
    horseIds: [],
    publishedAt: '2027-05-01T09:00:00-04:00',
    ...values,
  };
}

function postArticle(values = {}) {
  return editor.api.post('/staff/articles').send(createChanges(values));
}

describe('staff articles', () => {
  it('publishes a video with a linked horse and no body or topic', async () => {
    const { id: horseId } = await createHorse();
    const created = await postArticle({ videoId, body: '', topics: [], horseIds: [horseId] });

    const { body } = await guestApi.get(`/news/${created.body.id}`);

    expect(body).toMatchObject({ type: 'video', tags: ['videos'], horses: [{ id: horseId }] });
  });

  it.each([
    ['draft', null],
    ['scheduled', '2027-05-01T12:01:00-04:00'],
    ['published', '2027-05-01T12:00:00-04:00'],
  ])('reports and filters by the status %s', async (status, publishedAt) => {
    const { body: article } = await postArticle({ publishedAt });

    const { body } = await editor.api.get(`/staff/articles?status=${status}`);

    expect(article).toMatchObject({ status, publishedAt });
    expect(body.items).toContainEqual(article);
    expect(body.items.filter((item) => item.status !== status)).toEqual([]);
  });

  it('creates one article for a repeated idempotency key', async () => {
    const idempotencyKey = randomUUID();

    const [first, second] = await Promise.all([
      postArticle().set('Idempotency-Key', idempotencyKey).expect(201),
      postArticle().set('Idempotency-Key', idempotencyKey).expect(201),
    ]);

    expect(second.body.id).toBe(first.body.id);
  });

  it('replaces the linked horses on update', async () => {
    const { body: article } = await postArticle({ horseIds: [(await createHorse()).id] });
    const horseIds = [(await createHorse()).id];

    const { body } = await editor.api
      .put(`/staff/articles/${article.id}`)
      .send({ ...article, horseIds });

    expect(body.horseIds).toEqual(horseIds);
  });

  it('returns 404 for an update of an unknown article', async () => {
    const response = await editor.api.put(`/staff/articles/${randomUUID()}`).send(createChanges());

    expect(response.status).toBe(404);
  });

  it('stops serving a deleted article', async () => {
    const { id } = await createArticle();

    await editor.api.delete(`/staff/articles/${id}`).expect(204);

    expect((await guestApi.get(`/news/${id}`)).status).toBe(404);
  });

  it.each([
    ['imageId', videoId],
    ['videoId', imageId],
    ['horseIds', [randomUUID()]],
    ['body', ''],
    ['topics', []],
    ['title', 'Gate\0school'],
    ['publishedAt', '0000-01-01T00:00:00Z'],
  ])('returns 400 that names an invalid %s', async (field, value) => {
    const { body } = await postArticle({ [field]: value });

    expect(body).toMatchObject({ status: 400, detail: expect.stringContaining(field) });
  });
});
