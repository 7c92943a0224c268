import { expect, test } from './support/fixtures';

test('a video plays from its poster', async ({ phone }) => {
  await phone.open('/news');
  await phone.getText('Red Meridian’s last work before the Derby').last().click();

  await phone.getButton('Play video').click();

  const video = phone.page.locator('video');
  await expect
    .poll(() => video.evaluate((element: HTMLVideoElement) => element.currentTime))
    .toBeGreaterThan(0);
});

test('scrolling to the end of the list loads the next page', async ({ phone }) => {
  await phone.open('/news');
  await phone.getText('Night Ferry draws post 5 for the Derby').last().hover();

  await expect(async () => {
    await phone.page.mouse.wheel(0, 2000);
    await expect(phone.getText(/^By a nose/)).toBeVisible({ timeout: 1000 });
  }).toPass();
});
