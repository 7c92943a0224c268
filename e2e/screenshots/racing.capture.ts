import { createEmailAddress } from '../support/Backend';
import { findRace } from '../support/findRace';
import { test } from '../support/fixtures';
import { captureQueryStates, captureScreen } from './capture';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const LONG_HORSE_NAME = 'Whistlestopexpress (IRE)';
const LONG_PERSON_NAME = 'Maximiliano Echeverría-Castellanos';

test('race day', async ({ phone, backend }) => {
  await phone.open('/races');
  await phone.getText('Still to run').waitFor();
  await captureScreen(phone, 'races');

  await phone.getText('Nightcap Handicap').click();
  await phone.getButton('Previous race').click();
  await phone.getText('Copper Lantern').first().waitFor();
  await captureScreen(phone, 'race-flagship');
  await phone.getText(/Priya Raman/).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'race-picks');
  await phone.getButton('Previous race').click();
  await captureScreen(phone, 'race-coupled');

  await phone.getButton('Back').click();
  await phone.page.getByRole('radio').nth(2).click();
  await phone.getText('Spring Classic').waitFor();
  await captureScreen(phone, 'races-results');
  await phone.getText('Spring Classic').click();
  await captureScreen(phone, 'race-result');

  await phone.open(`/races/${(await findRace(backend, 'Bluegrass Sprint')).id}`);
  await phone.getText('Scratched').waitFor();
  await captureScreen(phone, 'race');
  await phone.goOffline();
  await captureScreen(phone, 'race-offline');
  await phone.open('/races');
  await phone
    .getText(/You’re offline/)
    .first()
    .waitFor();
  await captureScreen(phone, 'races-offline');
});

test('race statuses', async ({ phone, backend }) => {
  const { data: card } = await backend.guestApi.get('/races');
  card.items[6].status = 'off';
  card.items[9].status = 'cancelled';
  card.items[7].entries = [];
  card.items[7].picks = [];
  await phone.overrideResponse('/races', card);
  await phone.open('/races');
  await phone.getText('On the track').waitFor();
  await captureScreen(phone, 'races-off');

  await phone.open(`/races/wager?raceId=${card.items[6].id}`);
  await phone.getButton('Go to the next race').waitFor();
  await captureScreen(phone, 'wager-closed');

  await phone.open(`/races/${card.items[9].id}`);
  await phone.getText('Cancelled').waitFor();
  await captureScreen(phone, 'race-cancelled');

  await phone.open(`/races/${card.items[7].id}`);
  await phone.getText('No entries posted yet').waitFor();
  await captureScreen(phone, 'race-empty');

  await phone.open(`/races/${UNKNOWN_ID}`);
  await phone.getButton('Go to Home').waitFor();
  await captureScreen(phone, 'race-missing');
});

test('long racing content', async ({ phone, backend }) => {
  const { data: card } = await backend.guestApi.get('/races');
  const race = card.items[6];
  const names = { jockey: LONG_PERSON_NAME, trainer: LONG_PERSON_NAME };
  for (const item of card.items) item.name = 'Commonwealth Thoroughbred Championship Invitational';
  race.purseDollars = 20_000_000;
  Object.assign(race.entries[0], names, { horseName: LONG_HORSE_NAME, morningLine: '100-1' });
  race.entries[2].horseName = LONG_HORSE_NAME;
  await phone.overrideResponse('/races', card);
  await phone.open('/races');
  await phone.getText('Still to run').waitFor();
  await captureScreen(phone, 'races-long');
  await phone.open(`/races/${race.id}`);
  await phone.getText('100-1').waitFor();
  await captureScreen(phone, 'race-long');

  const horsePath = `/horses/${race.entries[2].horseId}`;
  const { data: horse } = await backend.guestApi.get(horsePath);
  const profile = { ...names, name: LONG_HORSE_NAME, points: 12_500, photoUrl: null };
  await phone.overrideResponse(horsePath, { ...horse, ...profile });
  await phone.open(horsePath);
  await phone.getText('Recent races').waitFor();
  await captureScreen(phone, 'horse-long-without-picture');
});

test('empty card', async ({ phone }) => {
  await phone.overrideResponse('/races', { date: '2027-05-01', items: [] });
  await phone.overrideResponse('/horses', { items: [] });
  await phone.open('/races/wager');
  await phone.getButton('See the races').waitFor();
  await captureScreen(phone, 'wager-empty');
  await phone.getButton('See the races').click();
  await phone.getText('No entries posted yet').waitFor();
  await captureScreen(phone, 'races-empty');
  await phone.getButton('Meet the contenders').click();
  await phone.getText('No points awarded yet').waitFor();
  await captureScreen(phone, 'contenders-empty');
});

test('wager', async ({ phone }) => {
  await phone.open('/races/wager');
  await phone.getButton('Sign in to continue').waitFor();
  await captureScreen(phone, 'wager-signed-out');
  await phone.getButton('Sign in to continue').click();
  await phone.completeSignIn(createEmailAddress());
  await captureScreen(phone, 'wager');
  await phone.getButton(/^Continue to/).click();
  await phone.getButton(/again$/).waitFor();
  await captureScreen(phone, 'wager-opened');
  await phone.goOffline();
  await captureScreen(phone, 'wager-offline');
});

test('wagering not offered', async ({ phone, backend }) => {
  const { data: settings } = await backend.guestApi.get('/venue/settings');
  await phone.overrideResponse('/venue/settings', { ...settings, wagerUrlTemplate: null });
  await phone.open('/races/wager');
  await phone.getText(/Wagering isn’t offered/).waitFor();
  await captureScreen(phone, 'wager-not-offered');
});

test('horses', async ({ phone, backend }) => {
  await phone.open('/horses');
  await phone.getText('Night Ferry').waitFor();
  await captureScreen(phone, 'contenders');
  await phone.getText('Night Ferry').click();
  await phone.getText('Recent races').waitFor();
  await captureScreen(phone, 'horse');

  await phone.page.getByRole('switch', { name: 'Follow' }).click();
  await captureScreen(phone, 'horse-follow-primer');
  await phone.getButton('Not now').click();
  await captureScreen(phone, 'horse-notifications-off');
  await phone.getButton('Turn on').click();
  await phone.getText(/We’ll alert you/).waitFor();
  await captureScreen(phone, 'horse-following');
  await phone.page.mouse.wheel(0, 2000);
  await captureScreen(phone, 'horse-scrolled');

  await phone.open(`/horses/${(await findRace(backend, 'Bluegrass Sprint')).entries[2]?.horseId}`);
  await phone.getText('Recent races').waitFor();
  await captureScreen(phone, 'horse-scratched');
  await phone.goOffline();
  await captureScreen(phone, 'horse-offline');
  await phone.open('/horses');
  await phone.getText('Night Ferry').waitFor();
  await captureScreen(phone, 'contenders-offline');

  await phone.goOnline();
  await phone.open(`/horses/${UNKNOWN_ID}`);
  await phone.getButton('Go to Home').waitFor();
  await captureScreen(phone, 'horse-missing');
});

test('races states', async ({ phone }) => {
  await captureQueryStates(phone, { name: 'races', route: '/races', apiPath: '/races' });
});

test('race states', async ({ phone }) => {
  // Home loads the current card, so only a race outside it needs a request.
  const route = `/races/${UNKNOWN_ID}`;
  await captureQueryStates(phone, { name: 'race', route, apiPath: route });
});

test('wager states', async ({ phone }) => {
  await captureQueryStates(phone, { name: 'wager', route: '/races/wager', apiPath: '/races' });
});

test('horse states', async ({ phone, backend }) => {
  const route = `/horses/${(await findRace(backend, 'Larkspur Derby')).entries[0]?.horseId}`;
  await captureQueryStates(phone, { name: 'horse', route, apiPath: route });
});

test('contenders states', async ({ phone }) => {
  await captureQueryStates(phone, { name: 'contenders', route: '/horses', apiPath: '/horses' });
});
