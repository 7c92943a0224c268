import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { createHorse, createRace } from '../factories/racing';
import { adapters, api, renderApp, setOnline } from '../testPhone';

beforeEach(() => {
  api.respond('GET /horses/{id}', createHorse());
  api.respond('GET /races', { date: '2027-05-01', items: [createRace()] });
  api.respond('GET /races/{id}', createRace());
  api.respond('PUT /race-reminders', undefined);
});

async function toggleSwitch(name: string) {
  fireEvent.press(await screen.findByRole('switch', { name }));
}

function getLastSubscription() {
  return JSON.parse(api.getRequests('PUT /race-reminders').at(-1)?.bodyText ?? 'null');
}

describe('Race reminders', () => {
  it('subscribes the push token of a guest to a race', async () => {
    await renderApp('/races/race-7');

    await toggleSwitch('Remind me');

    await screen.findByText('We’ll alert you 10 minutes before post time.');
    expect(getLastSubscription()).toEqual({
      pushToken: 'ExponentPushToken[device-1]',
      raceIds: ['race-7'],
      horseIds: [],
    });
  });

  it('unsubscribes from a horse on the second toggle', async () => {
    await renderApp('/horses/horse-5');
    await toggleSwitch('Follow');
    await screen.findByText(/We’ll alert you/);

    await toggleSwitch('Following');

    await waitFor(() => expect(getLastSubscription().horseIds).toEqual([]));
  });

  it('sends a follow made offline after reconnecting', async () => {
    await renderApp('/horses/horse-5');
    await screen.findByText('Recent races');
    setOnline(false);
    await toggleSwitch('Follow');
    await screen.findByText(/Your alert isn’t set yet/);

    setOnline(true);

    await waitFor(() => expect(getLastSubscription()?.horseIds).toEqual(['horse-5']));
  });

  it('warns, and sends nothing, when the permission is denied', async () => {
    adapters.notifications.permission = 'denied';
    await renderApp('/horses/horse-5');

    await toggleSwitch('Follow');

    expect(await screen.findByText(/Notifications are off, so/)).toBeVisible();
    expect(getLastSubscription()).toBeNull();
  });

  it('opens the race from a push without a notificationId', async () => {
    adapters.notifications.launchData = { path: '/races/race-7' };
    await renderApp('/');

    expect(await screen.findByRole('heading', { name: 'Bluegrass Sprint' })).toBeVisible();
  });
});
