import { createEmailAddress } from '../support/Backend';
import { test } from '../support/fixtures';
import { captureQueryStates, captureScreen } from './capture';

const HOUR_MS = 3_600_000;

/** A timestamp at a venue whose wall clock now reads about noon, so that the hour of the run has no effect. */
function createVenueTimestamp(hourOffset: number): string {
  const zoneHours = 12 - new Date().getUTCHours();
  const wallClock = new Date(Date.now() + (hourOffset + zoneHours) * HOUR_MS);
  const zone = `${zoneHours < 0 ? '-' : '+'}${String(Math.abs(zoneHours)).padStart(2, '0')}:00`;
  return (
    wallClock
      .toISOString()
      .slice(0, 19)
      .replace(/:\d\d:\d\d$/, ':00:00') + zone
  );
}

/** Moves today's event, and the test visitor's tickets for it, so that its gates open in `hourOffset`. */
async function openHomeAt({ phone, backend }, hourOffset: number) {
  const api = await backend.signIn('dana@example.com');
  const [event] = (await api.get('/events')).data.items;
  const times = {
    gatesOpenAt: createVenueTimestamp(hourOffset),
    startsAt: createVenueTimestamp(hourOffset + 1),
    endsAt: createVenueTimestamp(hourOffset + 8),
  };
  const tickets = (await api.get('/tickets')).data.items
    .filter((ticket) => ticket.event.id === event.id)
    .map((ticket) => ({ ...ticket, event: { ...ticket.event, ...times } }));
  const laterEvent = await backend.findEvent('Twilight Stakes');
  await phone.overrideResponse('/events', { items: [{ ...event, ...times }, laterEvent] });
  await phone.overrideResponse('/tickets', { items: tickets });
  await phone.signIn('dana@example.com');
  await phone.getText('Latest news').waitFor();
}

test('home before the gates', async ({ phone, backend }) => {
  await openHomeAt({ phone, backend }, 2);
  await phone.getButton(/lots open/).waitFor();
  await captureScreen(phone, 'home-before-gates');
});

test('home during racing', async ({ phone, backend }) => {
  await openHomeAt({ phone, backend }, -2);
  await phone.getButton(/Next race/).waitFor();
  await captureScreen(phone, 'home-racing');

  await phone.goOffline();
  await captureScreen(phone, 'home-offline');
});

test('home after racing', async ({ phone, backend }) => {
  const pinnedAt = new Date().toISOString();
  const pin = { lat: 38.1622, lng: -84.6213, note: 'Row 4', level: null, pinnedAt };
  await phone.overrideResponse('/car-pin', { pin, changedAt: pinnedAt });
  await openHomeAt({ phone, backend }, -9);
  await phone.getText('Find my car').waitFor();
  await captureScreen(phone, 'home-after-racing');
});

test('home off season', async ({ phone, backend }) => {
  await phone.overrideResponse('/events', { items: [await backend.findEvent('Twilight Stakes')] });
  await phone.open('/');
  await phone.getText('Twilight Stakes').waitFor();
  await captureScreen(phone, 'home-off-season');

  await phone.overrideResponse('/events', { items: [] });
  await phone.page.addInitScript(() => localStorage.removeItem('queryCache'));
  await phone.signIn(createEmailAddress());
  await phone.getText('See you next season').waitFor();
  await captureScreen(phone, 'home-no-events');
});

test('home states', async ({ phone }) => {
  await captureQueryStates(phone, { name: 'home', route: '/', apiPath: '/events' });
});

test('not found', async ({ phone }) => {
  await phone.open('/no-such-screen');
  await phone.getButton('Go to Home').waitFor();
  await captureScreen(phone, 'not-found');
});
