import { test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { captureQueryStates, captureScreen } from './capture';

const ARTICLE_TITLE = 'Night Ferry draws post 5 for the Derby';
const VIDEO_TITLE = 'Red Meridian’s last work before the Derby';
const UNKNOWN_ARTICLE_PATH = '/news/00000000-0000-4000-8000-000000000000';

async function openStory(phone: Phone, title: string) {
  await phone.open('/news');
  await phone.getText(title).last().click();
  await phone.getButton('Share').waitFor();
}

test('news list', async ({ phone }) => {
  await phone.open('/news');
  await phone.getText(ARTICLE_TITLE).last().waitFor();
  await captureScreen(phone, 'news');

  await phone.page.getByRole('radio', { name: 'Videos' }).click();
  await captureScreen(phone, 'news-videos');

  await phone.goOffline();
  await phone.page.getByRole('radio', { name: 'Lifestyle' }).click();
  await captureScreen(phone, 'news-offline');
});

test('news empty', async ({ phone }) => {
  await phone.overrideResponse('/news', { items: [], nextCursor: null });
  await phone.open('/news');
  await phone.getText('No news yet').waitFor();
  await captureScreen(phone, 'news-empty');

  await phone.page.getByRole('radio', { name: 'Videos' }).click();
  await phone.getButton('Show all news').waitFor();
  await captureScreen(phone, 'news-no-results');
});

test('long news content', async ({ phone, backend }) => {
  const { data: page } = await backend.guestApi.get('/news');
  const title =
    'Commonwealth Thoroughbred Championship Invitational draws a record international field of twenty-two';
  const items = page.items.map((article: object) => ({ ...article, title }));
  await phone.overrideResponse('/news', { items, nextCursor: null });
  await phone.open('/news');
  await phone.getText(title).last().waitFor();
  await captureScreen(phone, 'news-long');
});

test('article', async ({ phone }) => {
  await openStory(phone, ARTICLE_TITLE);
  await captureScreen(phone, 'article');

  await phone
    .getText('The rail for the leader')
    .evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
  await captureScreen(phone, 'article-body');

  await phone.getText('More stories').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'article-end');

  await phone.goOffline();
  await phone.getText(/You’re offline/).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'article-offline');

  await phone.goOnline();
  await phone.open(UNKNOWN_ARTICLE_PATH);
  await phone.getText('This story is no longer available').waitFor();
  await captureScreen(phone, 'article-withdrawn');
});

test('video', async ({ phone }) => {
  await openStory(phone, VIDEO_TITLE);
  await captureScreen(phone, 'video');

  await phone.goOffline();
  await phone.getButton('Play video').click();
  await phone.getText('Videos need a connection.').waitFor();
  await captureScreen(phone, 'video-offline');

  await phone.goOnline();
  await phone.getButton('Try again').click();
  await phone.page.getByLabel('Loading video').waitFor({ state: 'hidden' });
  await captureScreen(phone, 'video-playing');
});

test('news states', async ({ phone }) => {
  await captureQueryStates(phone, { name: 'news', route: '/news', apiPath: '/news' });
});

test('article states', async ({ phone }) => {
  await captureQueryStates(phone, {
    name: 'article',
    route: UNKNOWN_ARTICLE_PATH,
    apiPath: UNKNOWN_ARTICLE_PATH,
  });
});
