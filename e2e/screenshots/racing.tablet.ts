import { readFileSync } from 'node:fs';
import { test } from '../support/fixtures';
import { captureScreen } from './capture';

const RACE_CARD_CSV = readFileSync('server/test/racing/race-card.csv', 'utf8');

test('race, entry and result', async ({ backOffice, backend }) => {
  const { data: card } = await backend.guestApi.get('/races');
  const race = card.items.find(({ picks }: { picks: [] }) => picks.length > 0);
  await backOffice.signIn('editor@example.com');

  await backOffice.open(`/entries/${race.entries[0].id}`);
  await backOffice.getButton('Save').waitFor();
  await captureScreen(backOffice, 'entry');

  await backOffice.open(`/picks/${race.picks[0].id}`);
  await backOffice.page.getByLabel('Analyst').waitFor();
  await captureScreen(backOffice, 'pick');

  await backOffice.open(`/races/${race.id}/show`);
  await backOffice.getButton(/ result$/).waitFor();
  await captureScreen(backOffice, 'race');

  await backOffice.getButton(/ result$/).click();
  await captureScreen(backOffice, 'race-result');
});

test('race card import', async ({ backOffice }) => {
  const chooseFile = (csv: string) =>
    backOffice.page
      .locator('input[type=file]')
      .setInputFiles({ name: 'race-card.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) });
  await backOffice.signIn('editor@example.com');
  await backOffice.open('/race-cards');

  await chooseFile(RACE_CARD_CSV.replace('"$58,000"', '1.13E+06').replace('Ren Sato', '#N/A'));
  await backOffice.getText(/scientific notation/).waitFor();
  await captureScreen(backOffice, 'race-card-problems');

  await chooseFile(RACE_CARD_CSV);
  await backOffice.getText(/Garden Gate Stakes/).waitFor();
  await captureScreen(backOffice, 'race-card-preview');
});
