import { beforeEach, describe, expect, it } from 'vitest';
import { addMilliseconds, HOUR_MS } from '../../src/common/time.js';
import { articleHorses, articles } from '../../src/news/news.table.js';
import { createArticle, createMediaId } from '../factories/articles.js';
import { createHorse } from '../factories/racing.js';
import { guestApi } from '../support/api.js';
import { clock, database } from '../support/test-server.js';

async function listIds(query = '') {
  const { body } = await guestApi.get(`/news?${query}`).expect(200);
  return body.items.map(({ id }) => id);
}

function getTimeInHours(hours) {
  return addMilliseconds(clock.getTime(), hours * HOUR_MS);
}

beforeEach(async () => {
  await database.delete(articles);
});

describe('news visibility', () => {
  it.each([
    ['draft', () => null],
    ['future-dated article', () => getTimeInHours(1)],
  ])('serves a %s on no public route', async (_, getPublishedAt) => {
    const { id } = await createArticle({ publishedAt: getPublishedAt() });

    expect(await listIds()).toEqual([]);
    expect((await guestApi.get(`/news/${id}`)).status).toBe(404);
    expect((await guestApi.get(`/stories/${id}`)).status).toBe(404);
  });

  it('serves a scheduled article from publishedAt without any job running', async () => {
    const { id } = await createArticle({ publishedAt: getTimeInHours(1) });

    clock.advanceTime(HOUR_MS);

    expect(await listIds()).toEqual([id]);
  });

  it('serves no future-dated article for a cursor in the future', async () => {
    const { id } = await createArticle({ publishedAt: getTimeInHours(1) });

    expect(await listIds(`cursor=${getTimeInHours(2).getTime()}_${id}`)).toEqual([]);
  });
});

describe('news list', () => {
  it('neither skips nor repeats when an article is published between pages', async () => {
    const expectedIds: string[] = [];
    for (const hours of [-1, -2, -3]) {
      expectedIds.push((await createArticle({ publishedAt: getTimeInHours(hours) })).id);
    }
    const { body: firstPage } = await guestApi.get('/news?limit=2');
    await createArticle();

    const secondPageIds = await listIds(`limit=2&cursor=${firstPage.nextCursor}`);

    expect([...firstPage.items.map(({ id }) => id), ...secondPageIds]).toEqual(expectedIds);
  });

  it('filters by tag', async () => {
    const { id } = await createArticle({ topics: ['news', 'lifestyle'] });
    await createArticle({ topics: ['horses'] });

    expect(await listIds('tag=lifestyle')).toEqual([id]);
  });

  it('derives the videos tag and the type from videoId', async () => {
    const videoId = await createMediaId('video/mp4');
    await createArticle({ videoId });
    await createArticle();

    const { body } = await guestApi.get('/news?tag=videos');

    expect(body.items).toMatchObject([
      { type: 'video', tags: ['videos', 'news'], videoUrl: `/media/${videoId}` },
    ]);
  });

  it('filters by horseId', async () => {
    const { id: horseId } = await createHorse();
    const { id } = await createArticle();
    await database.insert(articleHorses).values({ articleId: id, horseId });
    await createArticle();

    expect(await listIds(`horseId=${horseId}`)).toEqual([id]);
  });

  it.each(['tag=gossip', 'horseId=5', 'limit=51'])('returns 400 for %s', async (query) => {
    expect((await guestApi.get(`/news?${query}`)).status).toBe(400);
  });
});

describe('story page', () => {
  it('is served at shareUrl with the rendered Markdown body', async () => {
    const { id } = await createArticle({ body: 'A **fast** track' });
    const { body: article } = await guestApi.get(`/news/${id}`);

    const response = await guestApi.get(new URL(article.shareUrl).pathname);

    expect(response.type).toBe('text/html');
    expect(response.text).toContain('A <strong>fast</strong> track');
  });

  it('escapes HTML in title, summary and body', async () => {
    const text = '"><marquee>Hats</marquee>';
    const { id } = await createArticle({ title: text, summary: text, body: text });

    const response = await guestApi.get(`/stories/${id}`).expect(200);

    expect(response.text).not.toContain('<marquee>');
  });
});
