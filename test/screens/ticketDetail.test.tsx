import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { ScrollView } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@/constants/time';
import { advancePhoneClock, setAppState } from '../appState';
import { createTicket } from '../factories/tickets';
import { adapters, api, renderApp, restartApp, storeSession, waitUntilCached } from '../testPhone';

async function startWithTicket(url, ticket = createTicket()) {
  api.respond('GET /tickets', { items: [ticket] });
  await storeSession();
  await renderApp(url);
  await waitUntilCached(ticket.id);
}

async function findWindowIndex() {
  await screen.findByLabelText('Entry code');
  return Number(screen.UNSAFE_getByType(QRCode).props.value.split('.')[2]);
}

describe('Ticket detail', () => {
  it.each(['down', 'hanging'])(
    'shows the code of a never-opened ticket on a cold start 6 weeks later with the API %s',
    async (availability) => {
      await startWithTicket('/');
      api.availability = availability;
      advancePhoneClock(42 * DAY_MS);

      await restartApp('/tickets/ticket-1');

      expect(await screen.findByLabelText('Entry code')).toBeVisible();
    },
  );

  it('keeps the cached ticket after a start whose refresh failed', async () => {
    await startWithTicket('/');
    api.availability = 'down';
    advancePhoneClock(DAY_MS);
    await restartApp('/tickets');
    await waitUntilCached('"errorUpdateCount":1');

    await restartApp('/tickets/ticket-1');

    expect(await screen.findByLabelText('Entry code')).toBeVisible();
  });

  it('keeps the cached ticket when the list answers 404', async () => {
    await startWithTicket('/');
    api.refuse('GET /tickets', 404, 'not_found');
    advancePhoneClock(DAY_MS);

    await restartApp('/tickets/ticket-1');
    await waitUntilCached('"errorUpdateCount":1');

    expect(await screen.findByLabelText('Entry code')).toBeVisible();
  });

  it.each([
    ['scrolls to a code that ends below the viewport', 400, [[{ y: 120, animated: false }]]],
    ['does not scroll when the code fits', 600, []],
  ])('%s', async (_name, viewportHeight, expectedCalls) => {
    await startWithTicket('/tickets/ticket-1');
    const entryCode = await screen.findByLabelText('Entry code');
    const scrollView = screen
      .UNSAFE_getAllByType(ScrollView)
      .findLast(({ props }) => !props.horizontal);
    scrollView.instance.scrollTo.mockClear();

    fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: viewportHeight } } });
    fireEvent(entryCode, 'layout', { nativeEvent: { layout: { y: 300, height: 200 } } });

    expect(scrollView.instance.scrollTo.mock.calls).toEqual(expectedCalls);
  });

  it('changes the code on the window boundary', async () => {
    await startWithTicket('/');
    api.availability = 'down';
    advancePhoneClock(55 * SECOND_MS - (Date.now() % (30 * SECOND_MS)));
    const windowIndex = Math.floor(Date.now() / (30 * SECOND_MS));

    await restartApp('/tickets/ticket-1');

    await waitFor(async () => expect(await findWindowIndex()).toBe(windowIndex + 1));
  });

  it('recomputes the code on return to the foreground', async () => {
    await startWithTicket('/tickets/ticket-1');
    const windowIndex = await findWindowIndex();
    api.availability = 'down';
    setAppState('background');
    advancePhoneClock(5 * MINUTE_MS);

    setAppState('active');

    expect(await findWindowIndex()).toBeGreaterThanOrEqual(windowIndex + 10);
  });

  it('keeps the entry secret out of unencrypted storage', async () => {
    await startWithTicket('/', createTicket({ entrySecret: 'entry-secret-1' }));

    expect(adapters.secureStorage.dumpEntries()).toContain('entry-secret-1');
    expect(adapters.storage.dumpEntries()).not.toContain('entry-secret-1');
  });

  it('restores the brightness in the background', async () => {
    await startWithTicket('/tickets/ticket-1');
    const restoreBrightness = adapters.display.maximizeBrightness.mock.results[0].value;

    setAppState('background');

    expect(restoreBrightness).toHaveBeenCalledTimes(1);
  });

  it.each(['used', 'void'])('shows no code for a %s ticket', async (state) => {
    await startWithTicket('/tickets/ticket-1', createTicket({ state, entrySecret: null }));

    expect(await screen.findByText('Twilight Stakes')).toBeVisible();
    expect(screen.queryByText(/New code in/)).toBeNull();
  });
});
