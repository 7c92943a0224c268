import { fireEvent, screen, waitFor, within } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { createAppDependencies } from '@/createAppDependencies';
import { createUser } from '../factories/account';
import { createPurchase } from '../factories/events';
import {
  adapters,
  api,
  pressButton,
  renderApp,
  restartApp,
  setOnline,
  storeSession,
} from '../testPhone';

async function openSignedIn(url: string) {
  await storeSession();
  await renderApp(url);
}

async function saveName(name: string) {
  await pressButton('Edit name');
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await pressButton('Save');
}

async function confirmDeletion() {
  await pressButton('Delete my account');
  await pressButton('Delete forever');
}

async function findPermissionRow(name: string, status: 'On' | 'Off') {
  const row = await screen.findByRole('button', { name });
  await within(row).findByText(status);
  return row;
}

function storeRefusedRequest() {
  createAppDependencies(adapters)
    .stores.requestQueueStore.getState()
    .saveRequest(createUser().id, {
      idempotencyKey: 'key-1',
      input: { category: 'spill', description: 'A drink is spilled.', locationText: '' },
      photoName: null,
      queuedAtMs: 0,
      refusalReason: 'Try again.',
    });
}

function getStoredText() {
  return [...adapters.storage.entries.values(), ...adapters.secureStorage.entries.values()].join();
}

describe('Profile', () => {
  it('shows the display name that the server has', async () => {
    api.respond('GET /account', createUser({ displayName: 'Dana Ortega' }));

    await openSignedIn('/profile');

    expect(await screen.findByText('Dana Ortega')).toBeOnTheScreen();
  });

  it('shows a saved display name', async () => {
    api.respond('PATCH /account', createUser({ displayName: 'Dana W.' }));
    await openSignedIn('/profile');

    await saveName('Dana W.');

    expect(await screen.findByText('Dana W.')).toBeOnTheScreen();
  });

  it('keeps the typed name after a failed save', async () => {
    api.fail('PATCH /account');
    await openSignedIn('/profile');

    await saveName('Dana W.');

    await screen.findByText(/went wrong on our side/);
    expect(screen.getByDisplayValue('Dana W.')).toBeOnTheScreen();
  });

  it('requests an undetermined location permission', async () => {
    await renderApp('/profile');

    fireEvent.press(await findPermissionRow('Location', 'Off'));

    expect(await findPermissionRow('Location', 'On')).toBeOnTheScreen();
  });

  it('opens Settings for a denied location permission', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    adapters.location.permission = 'denied';
    await renderApp('/profile');

    fireEvent.press(await findPermissionRow('Location', 'Off'));

    expect(openSettings).toHaveBeenCalled();
  });

  it('requests an undetermined notification permission', async () => {
    adapters.notifications.permission = 'undetermined';
    await renderApp('/profile');

    fireEvent.press(await findPermissionRow('Notifications', 'Off'));

    expect(await findPermissionRow('Notifications', 'On')).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  it('erases the token while offline', async () => {
    await openSignedIn('/profile');
    setOnline(false);

    await pressButton('Sign out');
    await pressButton('Yes, sign out');

    await screen.findByText('You’re a guest');
    await waitFor(() => expect(getStoredText()).not.toContain('token-1'));
  });

  it('names unsent tour progress', async () => {
    api.availability = 'down';
    await storeSession();
    await renderApp('/map/tour');
    fireEvent.press((await screen.findAllByRole('button', { name: 'Mark visited' }))[0]);
    await restartApp('/profile');

    await pressButton('Sign out');

    expect(screen.getByText(/hasn’t been sent yet: your tour progress\./)).toBeOnTheScreen();
  });

  it('names unsent requests before discarding them', async () => {
    storeRefusedRequest();
    await openSignedIn('/profile');

    await pressButton('Sign out');

    expect(screen.getByText(/hasn’t been sent yet: 1 request\./)).toBeOnTheScreen();
    await pressButton('Discard and sign out');
    await waitFor(() => expect(getStoredText()).not.toContain('A drink is spilled.'));
  });
});

describe('account deletion', () => {
  it('shows the reason of a 409 and keeps the session', async () => {
    api.refuse('DELETE /account', 409, 'active_order', 'You have a food order in progress.');
    await openSignedIn('/profile/delete');

    await confirmDeletion();

    expect(await screen.findByText('You have a food order in progress.')).toBeOnTheScreen();
    expect(getStoredText()).toContain('token-1');
  });

  it('erases the token, the user and unsent work from the phone', async () => {
    api.respond('DELETE /account', undefined);
    storeRefusedRequest();
    await openSignedIn('/profile/delete');

    await confirmDeletion();

    await screen.findByText('Your account has been deleted');
    await waitFor(() => expect(getStoredText()).not.toMatch(/token-1|dana@|A drink is spilled/));
  });
});

describe('Purchase history', () => {
  it('marks a refunded purchase and gives the reason', async () => {
    const purchase = createPurchase({ state: 'refunded', refundReason: 'The stand closed.' });
    api.respond('GET /account/purchases', { items: [purchase], nextCursor: null });

    await openSignedIn('/profile/purchases');

    expect(await screen.findByText('Refunded')).toBeOnTheScreen();
    expect(screen.getByText('The stand closed.')).toBeOnTheScreen();
  });
});
