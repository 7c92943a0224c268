import type { BackOffice } from './support/BackOffice';
import { expect, test } from './support/fixtures';

const EDITOR_EMAIL = 'editor@example.com';
const TITLE = 'A morning with the farrier';
const MEDIA_DIRECTORY = 'server/dev/seed/media';

async function startArticle(backOffice: BackOffice): Promise<void> {
  await backOffice.signIn(EDITOR_EMAIL);
  await backOffice.open('/articles/create');
  await backOffice.page.getByLabel('Title').fill(TITLE);
  await backOffice.page
    .getByLabel('Cover picture')
    .setInputFiles(`${MEDIA_DIRECTORY}/articles/farrier.webp`);
  await backOffice.getButton('Replace').waitFor();
}

async function saveArticle(backOffice: BackOffice): Promise<void> {
  await backOffice.getButton('Save').click();
  await backOffice.page.getByRole('row', { name: TITLE }).waitFor();
}

test.afterEach(async ({ backend }) => {
  const api = await backend.signIn(EDITOR_EMAIL);
  const { data } = await api.get('/staff/articles', { params: { search: TITLE } });
  for (const { id } of data.items) await api.delete(`/staff/articles/${id}`);
});

test('an article stays a draft until it is given a time, then shows in the app', async ({
  backOffice,
  backend,
  phone,
}) => {
  const { page } = backOffice;
  await startArticle(backOffice);
  await page.getByRole('textbox', { name: 'Text' }).fill('## New shoes\n\nEvery four weeks.');
  await page.getByRole('checkbox', { name: 'Lifestyle' }).check();
  await saveArticle(backOffice);
  expect(JSON.stringify((await backend.guestApi.get('/news')).data)).not.toContain(TITLE);

  await backOffice.getText(TITLE).click();
  await backOffice.getButton('Set to now').click();
  await saveArticle(backOffice);

  await phone.open('/news');
  await phone.getText(TITLE).last().click();
  await expect(phone.page.getByRole('heading', { name: 'New shoes' })).toBeVisible();
});

test('a video needs no text or tag, and plays in the app', async ({ backOffice, phone }) => {
  await startArticle(backOffice);
  await backOffice.page
    .getByLabel('Video', { exact: true })
    .setInputFiles(`${MEDIA_DIRECTORY}/videos/barn-dawn.mp4`);
  await backOffice.page.locator('video').waitFor();
  await backOffice.getButton('Set to now').click();
  await saveArticle(backOffice);

  await phone.open('/news');
  await phone.getText(TITLE).last().click();
  await phone.getButton('Play video').click();

  const video = phone.page.locator('video');
  await expect
    .poll(() => video.evaluate((element: HTMLVideoElement) => element.currentTime))
    .toBeGreaterThan(0);
});

test('an article without a video needs text and a tag', async ({ backOffice }) => {
  await startArticle(backOffice);

  await backOffice.getButton('Save').click();

  await expect(backOffice.getText('Required, unless you upload a video')).toHaveCount(2);
  await expect(backOffice.page.getByLabel('Title')).toHaveValue(TITLE);
});
