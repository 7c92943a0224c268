import { createEmailAddress } from './support/Backend';
import { findRace } from './support/findRace';
import { expect, test } from './support/fixtures';

test('acceptance 10: a scratched entry is struck through and the partner opens with the race', async ({
  phone,
  backend,
}) => {
  const race = await findRace(backend, 'Bluegrass Sprint');
  await phone.signIn(createEmailAddress());
  await phone.page.getByRole('tab', { name: 'Races' }).click();
  await phone.getText('Bluegrass Sprint').click();

  const horseName = phone.getButton(/^Number 3, Pewter Poet, scratched/).getByText('Pewter Poet');
  await expect(horseName).toHaveCSS('text-decoration-line', 'line-through');

  await phone.getButton('Wager on this race').click();
  const partnerPagePromise = phone.page.context().waitForEvent('page');
  await phone.getButton('Continue to Furlong Wagering').click();

  const partnerPage = await partnerPagePromise;
  await expect(partnerPage.getByRole('heading')).toHaveText('Race 7');
  await expect(partnerPage.getByText(race.date)).toBeVisible();
});

test('polling shows a scratch on an open race', async ({ phone, backend }) => {
  const race = await findRace(backend, 'Nightcap Handicap');
  const entryPath = `/staff/entries/${race.entries[0]?.id}`;
  const editorApi = await backend.signIn('editor@example.com');
  await phone.open(`/races/${race.id}`);
  await expect(phone.getButton(/Last Call Larry, morning line 5 to 1/)).toBeVisible();

  await editorApi.post(`${entryPath}/scratch`, {});

  await expect(phone.getButton(/Last Call Larry, scratched/)).toBeVisible();
  await editorApi.post(`${entryPath}/reinstate`, {});
});

test('the entries of an unopened race are readable after an offline restart', async ({
  phone,
  backend,
}) => {
  const race = await findRace(backend, 'Larkspur Derby');
  await phone.open('/races');
  await phone.waitUntilCached('Night Ferry');

  await phone.goOffline();
  await phone.open(`/races/${race.id}`);

  await expect(phone.getButton(/^Number 5, Night Ferry/)).toBeVisible();
  await expect(phone.getText(/Updated /)).toBeVisible();
});
