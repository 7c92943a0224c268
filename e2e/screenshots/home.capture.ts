import { HOUR_MS } from '../../src/constants/time';
import { createEmailAddress } from '../support/Backend';
import { test } from '../support/fixtures';
import { sendTransfer } from '../support/sendTransfer';
import { captureQueryStates, captureScreen, LONG_EVENT_NAME } from './capture';

/** The UTC offset, from -11 to 12 hours, of the zone whose wall clock now shows `hour`. */
function getZoneHours(hour: number): number {
  return ((hour - new Date().getUTCHours() + 35) % 24) - 11;
}

/** Puts the phone in the zone where it is now `hour`, so that the hour of the run has no effect. */
function setPhoneHour(hour: number): void {
  const zoneHours = getZoneHours(hour);
  // The sign of an Etc zone is the opposite of its UTC offset.
  test.use({ timezoneId: `Etc/GMT${zoneHours > 0 ? '-' : '+'}${Math.abs(zoneHours)}` });
}

/** Today at `hour`, in the zone where it is now `currentHour`. */
function createVenueTimestamp(currentHour: number, hour: number): string {
  const zoneHours = getZoneHours(currentHour);
  const date = new Date(Date.now() + zoneHours * HOUR_MS).toISOString().slice(0, 10);
  const zone = `${zoneHours < 0 ? '-' : '+'}${String(Math.abs(zoneHours)).padStart(2, '0')}:00`;
  return `${date}T${hour}:30:00${zone}`;
}

/** Moves today's event, and the test visitor's tickets for it, to 10:30 am until 6:30 pm. */
async function openHomeAt({ phone, backend }, currentHour: number) {
  const api = await backend.signIn('dana@example.com');
  const [event] = (await api.get('/events')).data.items;
  const times = {
    gatesOpenAt: createVenueTimestamp(currentHour, 10),
    startsAt: createVenueTimestamp(currentHour, 11),
    endsAt: createVenueTimestamp(currentHour, 18),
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

test.describe('in the morning', () => {
  setPhoneHour(8);
  test('home before the gates', async ({ phone, backend }) => {
    // The seeded card always has a race within minutes, which cannot happen before the gates open.
    const { currentDate } = (await backend.guestApi.get('/races/calendar')).data;
    await phone.overrideResponse('/races', { date: currentDate, items: [] });
    await openHomeAt({ phone, backend }, 8);
    await phone.getButton(/lots open/).waitFor();
    await captureScreen(phone, 'home-before-gates');
  });
});

test.describe('in the afternoon', () => {
  setPhoneHour(13);
  test('home during racing', async ({ phone, backend }) => {
    await openHomeAt({ phone, backend }, 13);
    await phone.getButton(/Next race/).waitFor();
    await captureScreen(phone, 'home-racing');

    await phone.goOffline();
    await phone.getText(/You’re offline/).scrollIntoViewIfNeeded();
    await captureScreen(phone, 'home-offline');
  });
});

test.describe('in the evening', () => {
  setPhoneHour(19);
  test('home after racing', async ({ phone, backend }) => {
    const pinnedAt = new Date().toISOString();
    const pin = { lat: 38.1622, lng: -84.6213, note: 'Row 4', level: null, pinnedAt };
    await phone.overrideResponse('/car-pin', { pin, changedAt: pinnedAt });
    await openHomeAt({ phone, backend }, 19);
    await phone.getText('Find my car').waitFor();
    await captureScreen(phone, 'home-after-racing');
  });
});

test('home with long names and an incoming transfer', async ({ phone, backend }) => {
  const email = createEmailAddress();
  const api = await backend.signIn(email);
  await api.patch('/account', { displayName: 'Alexandria-Josephine Montgomery' });
  await sendTransfer(backend, email);
  const event = await backend.findEvent('Twilight Stakes');
  await phone.overrideResponse('/events', { items: [{ ...event, name: LONG_EVENT_NAME }] });
  await phone.signIn(email);
  await phone.getButton(/^2 tickets from/).waitFor();
  await captureScreen(phone, 'home-long-names');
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
