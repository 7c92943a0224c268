import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { createTicket } from '../factories/tickets';
import { createNotification, createTransfer, TRANSFER_ID } from '../factories/transfers';
import {
  adapters,
  api,
  pressButton,
  renderApp,
  setOnline,
  storeSession,
  waitUntilCached,
} from '../testPhone';

const TOKEN_ROUTE = 'PUT /notifications/push-token';

beforeEach(() => storeSession());

describe('push', () => {
  it('opens the path of the push that launched the app', async () => {
    api.respond('GET /transfers/{id}', createTransfer());
    adapters.notifications.launchData = {
      notificationId: 'n-1',
      path: `/transfers/${TRANSFER_ID}`,
    };

    await renderApp('/');

    expect(await screen.findByText('1 ticket from Morgan Ellis')).toBeOnTheScreen();
  });

  it('opens the tab of the push that launched the app', async () => {
    adapters.notifications.launchData = { path: '/tickets' };

    await renderApp('/');

    await waitFor(() => expect(screen).toHavePathname('/tickets'));
  });

  it.each([
    ['/tickets', '/tickets'],
    ['https://example.com', '/inbox'],
  ])('after a tap with path %s, shows %s', async (path, expectedPath) => {
    await renderApp('/inbox');
    await screen.findByText('Nothing here yet');

    act(() => adapters.notifications.listener?.onOpen({ notificationId: 'n-1', path }));

    await waitFor(() => expect(screen).toHavePathname(expectedPath));
  });

  it('switches to the tab of a push that is tapped on another tab', async () => {
    await renderApp('/news');
    await screen.findByRole('heading', { name: 'News' });

    act(() => adapters.notifications.listener?.onOpen({ path: '/tickets' }));

    await waitFor(() => expect(screen).toHavePathname('/tickets'));
  });

  it('registers the token after the permission is granted', async () => {
    adapters.notifications.permission = 'undetermined';
    await renderApp('/inbox');

    await pressButton('Turn on');

    await waitFor(() => expect(api.getRequests(TOKEN_ROUTE)[0]?.bodyText).toContain('device-1'));
  });

  it('retries a failed registration on reconnecting', async () => {
    adapters.notifications.getPushToken.mockRejectedValueOnce(new Error('Network error'));
    await renderApp('/inbox');
    await screen.findByText('Nothing here yet');

    setOnline(false);
    setOnline(true);

    await waitFor(() => expect(api.getRequests(TOKEN_ROUTE)).not.toEqual([]));
  });

  it('unregisters the device when the session ends', async () => {
    api.refuse('GET /notifications', 401, 'unauthorized');

    await renderApp('/inbox');

    await waitFor(() => expect(adapters.notifications.unregisterDevice).toHaveBeenCalled());
  });

  it('offers Settings when the permission is denied', async () => {
    adapters.notifications.permission = 'denied';
    await renderApp('/inbox');

    await pressButton('Turn on');

    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });
});

describe('Inbox', () => {
  it('lists a pending transfer that has no notification', async () => {
    api.respond('GET /transfers', { items: [createTransfer()] });

    await renderApp('/inbox');

    expect(await screen.findByText('1 ticket from Morgan Ellis')).toBeOnTheScreen();
  });

  it('returns to the existing tabs for a notification that opens one', async () => {
    api.respond('GET /notifications', { items: [createNotification({ path: '/tickets' })] });
    await renderApp('/inbox');

    fireEvent.press(await screen.findByText('Transfer accepted'));

    await waitFor(() => expect(screen).toHavePathname('/tickets'));
    expect(router.canDismiss()).toBe(false);
  });

  it('refetches the tickets when a notification is opened', async () => {
    api.respond('GET /notifications', { items: [createNotification({ path: '/tickets' })] });
    api.respond('GET /tickets', { items: [createTicket()] });
    await renderApp('/inbox');
    await waitUntilCached('ticket-1');
    api.respond('GET /tickets', { items: [createTicket({ state: 'void', entrySecret: null })] });

    fireEvent.press(await screen.findByText('Transfer accepted'));

    // The timeout is below the poll interval of My tickets.
    expect(await screen.findByText('Refunded', {}, { timeout: 10_000 })).toBeVisible();
  });

  it('marks the unread notifications as read on leaving', async () => {
    const readNotification = createNotification({ id: 'read-1', title: 'Earlier', isRead: true });
    api.respond('GET /notifications', { items: [createNotification(), readNotification] });
    await renderApp('/inbox');

    fireEvent.press(await screen.findByText('Transfer accepted'));

    await waitFor(() =>
      expect(api.getRequests('POST /notifications/read')[0]?.bodyText).toBe(
        '{"notificationIds":["notification-1"]}',
      ),
    );
  });
});
