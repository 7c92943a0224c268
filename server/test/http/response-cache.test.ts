import { SECOND_MS } from '../../src/common/time.js';
import { createArticle } from '../factories/articles.js';
import { createStaffMember } from '../factories/users.js';
import { createApi, guestApi } from '../support/api.js';
import { clock, startReplica } from '../support/test-server.js';

it.each(['/races', '/news', '/stands'])('serves %s compressed and cacheable', async (path) => {
  const { headers } = await guestApi.get(path).expect(200);

  expect(headers).toMatchObject({
    'cache-control': 'public, max-age=0, s-maxage=1',
    'content-encoding': 'gzip',
    vary: 'Accept-Encoding',
  });
});

it('returns 304 for an unchanged body after the cache expires', async () => {
  const { headers } = await guestApi.get('/news');
  clock.advanceTime(SECOND_MS);

  const response = await guestApi.get('/news').set('If-None-Match', headers.etag);

  expect(response.status).toBe(304);
});

it('caches each query string separately', async () => {
  await guestApi.get('/races?date=2027-05-01');

  const response = await guestApi.get('/races?date=2027-05-02');

  expect(response.body.date).toBe('2027-05-02');
});

it('does not cache an error', async () => {
  const id = crypto.randomUUID();
  const { headers } = await guestApi.get(`/news/${id}`).expect(404);
  await createArticle({ id });

  expect(headers['cache-control']).toBe('private, no-store');
  expect((await guestApi.get(`/news/${id}`)).status).toBe(200);
});

it('shows a staff change at once on the same replica', async () => {
  const { id } = await createArticle();
  await guestApi.get(`/news/${id}`).expect(200);

  await (await createStaffMember('editor')).api.delete(`/staff/articles/${id}`).expect(204);

  expect((await guestApi.get(`/news/${id}`)).status).toBe(404);
});

it('shows a staff change on another replica after 1 second', async () => {
  const replicaApi = createApi(undefined, await startReplica());
  const { id } = await createArticle();
  await replicaApi.get(`/news/${id}`).expect(200);
  await (await createStaffMember('editor')).api.delete(`/staff/articles/${id}`).expect(204);
  await replicaApi.get(`/news/${id}`).expect(200);

  clock.advanceTime(SECOND_MS);

  expect((await replicaApi.get(`/news/${id}`)).status).toBe(404);
});
