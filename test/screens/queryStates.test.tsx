import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { HOUR_MS } from '@/constants/time';
import { advancePhoneClock } from '../appState';
import { createEvent } from '../factories/events';
import { createHorse } from '../factories/racing';
import {
  adapters,
  api,
  pressButton,
  renderApp,
  restartApp,
  setOnline,
  waitUntilCached,
} from '../testPhone';

describe('query states', () => {
  it('shows a skeleton while the request is pending', async () => {
    api.delay('GET /events');

    await renderApp('/events');

    expect(await screen.findByRole('progressbar')).toBeVisible();
  });

  it('offers a retry after the request timeout', async () => {
    api.delay('GET /events');

    await renderApp('/events', { ...adapters, requestTimeoutMs: 200 });

    expect(await screen.findByText(/taking longer/)).toBeVisible();
  });

  it('loads the content on retry after a server error', async () => {
    api.fail('GET /events');
    await renderApp('/events');
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    api.respond('GET /events', { items: [createEvent()] });

    fireEvent.press(retryButton);

    expect(await screen.findByText('From $68')).toBeVisible();
  });

  it('shows cached data and its age after an offline restart', async () => {
    await renderApp('/events');
    await waitUntilCached('Twilight Stakes');
    setOnline(false);

    await restartApp('/events');

    expect(await screen.findByText('You’re offline. Updated just now.')).toBeVisible();
    expect(screen.getByText('Twilight Stakes')).toBeVisible();
  });

  it('keeps writing the cache after the phone clock is set back', async () => {
    api.fail('GET /events');
    await renderApp('/events');
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    await waitUntilCached('Larkspur Downs');
    api.respond('GET /events', { items: [createEvent()] });
    advancePhoneClock(-HOUR_MS);

    fireEvent.press(retryButton);

    await waitFor(() => expect(adapters.storage.dumpEntries()).toContain('Twilight Stakes'));
  });

  it('refetches when the connection returns', async () => {
    setOnline(false);
    await renderApp('/events');
    await screen.findByText('You’re offline');

    setOnline(true);

    expect(await screen.findByText('From $68')).toBeVisible();
  });

  it('shows the not-found screen for an unknown route', async () => {
    await renderApp('/no-such-screen');

    expect(await screen.findByText('We can’t find that')).toBeVisible();
  });

  it.each([
    ['an unknown', 404, 'not_found'],
    ['a malformed', 400, 'invalid_request'],
  ])('leads Home from a link with %s id', async (_description, status, code) => {
    api.refuse('GET /events/{id}', status, code);
    await renderApp('/events/1');

    await pressButton('Go to Home');

    expect(screen).toHavePathname('/');
  });

  it.each(['/purchases/purchase-1', '/food/payments/purchase-1'])(
    'asks a guest at %s to sign in',
    async (url) => {
      await renderApp(url);

      expect(await screen.findByText('Sign in to see this order')).toBeVisible();
    },
  );

  it('shows the not-found state for a cached horse that has been removed', async () => {
    api.respond('GET /horses/{id}', createHorse({ trainer: 'Clara Brandt' }));
    await renderApp('/horses/horse-1');
    await waitUntilCached('Clara Brandt');
    api.refuse('GET /horses/{id}', 404, 'not_found');
    advancePhoneClock(HOUR_MS);

    await restartApp('/horses/horse-1');

    expect(await screen.findByText('We can’t find that')).toBeVisible();
  });

  it('shows the not-found state for a listed event that has been removed', async () => {
    api.refuse('GET /events/{id}', 404, 'not_found');
    await renderApp('/events');
    const eventCard = await screen.findByText('Twilight Stakes');
    advancePhoneClock(HOUR_MS);

    fireEvent.press(eventCard);

    expect(await screen.findByText('We can’t find that')).toBeVisible();
  });
});
