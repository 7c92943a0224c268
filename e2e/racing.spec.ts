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

test('a scratch in the back office appears on the open race', async ({
  phone,
  backOffice,
  backend,
}) => {
  const race = await findRace(backend, 'Nightcap Handicap');
  await backOffice.signIn('editor@example.com');
  await backOffice.open(`/races/${race.id}/show`);
  await phone.open(`/races/${race.id}`);
  await expect(phone.getButton(/Last Call Larry, morning line 5 to 1/)).toBeVisible();

  await backOffice.getButton('Scratch Last Call Larry').click();
  await expect(phone.getButton(/Last Call Larry, scratched/)).toBeVisible();

  await backOffice.getButton('Undo scratch Last Call Larry').click();
  await expect(phone.getButton(/Last Call Larry, morning line/)).toBeVisible();
});

test('a card imported in the back office appears in the app', async ({ phone, backOffice }) => {
  const csv = 'Date;Race;Post time;Pgm;Horse;ML\n2020-05-02;1;1:05 PM;1A;Rivière (IRE);5/2\n';
  await backOffice.signIn('editor@example.com');
  await backOffice.open('/race-cards');

  await backOffice.page
    .locator('input[type=file]')
    .setInputFiles({ name: 'card.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) });
  await backOffice.getButton('Import 1 race').click();
  await expect(backOffice.getText('Race card imported')).toBeVisible();

  await phone.open('/races');
  await phone.page.getByRole('radio', { name: 'Sat, May 2' }).first().click();
  await phone.getButton(/1:05\spm/).click();
  await expect(phone.getButton('Number 1A, Rivière (IRE), morning line 5 to 2')).toBeVisible();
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
