import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { createAppDependencies } from '@/createAppDependencies';
import { createUser } from '../factories/account';
import { createTicket } from '../factories/tickets';
import { adapters, api, pressButton, renderApp, storeSession } from '../testPhone';

async function requestCode(email = 'dana@example.com') {
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Email me a code' }));
}

async function enterCode() {
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '123 456');
}

describe('Sign in', () => {
  it('returns to the screen that asked for it', async () => {
    api.respond('GET /tickets', { items: [createTicket()] });
    await renderApp('/tickets');
    await pressButton('Sign in');

    await requestCode();
    await enterCode();

    expect(await screen.findByText('Row F · Seat 7')).toBeVisible();
  });

  it('rejects a malformed address without a request', async () => {
    await renderApp('/sign-in');

    await requestCode('dana@');

    expect(await screen.findByText(/Enter an email address/)).toBeVisible();
    expect(api.getRequests('POST /auth/code')).toEqual([]);
  });

  it('shows the reason for a refused code', async () => {
    api.refuse('POST /auth/verify', 409, 'expired_code', 'That code has expired.');
    await renderApp('/sign-in');

    await requestCode();
    await enterCode();

    expect(await screen.findByText('That code has expired.')).toBeVisible();
  });
});

describe('session', () => {
  it('sends the stored token as a bearer header', async () => {
    await storeSession();

    await renderApp('/tickets');

    await screen.findByText('No tickets yet – browse events');
    expect(api.getRequests('GET /tickets')[0].headers.authorization).toBe('Bearer token-1');
  });

  it('erases the token and opens Sign in on a 401', async () => {
    api.refuse('GET /tickets', 401, 'unauthorized');
    await storeSession();

    await renderApp('/tickets');

    expect(await screen.findByText(/You were signed out/)).toBeVisible();
    expect(adapters.secureStorage.dumpEntries()).toBe('');
  });

  it('stays signed in after a network error', async () => {
    api.availability = 'down';
    await storeSession();

    await renderApp('/tickets');

    await screen.findByText('You’re offline');
    expect(adapters.secureStorage.dumpEntries()).toContain('token-1');
  });

  it('stays signed in when secure storage cannot be read', async () => {
    await storeSession();
    jest
      .spyOn(adapters.secureStorage, 'getItem')
      .mockRejectedValue(new Error('Keychain is locked'));

    await renderApp('/tickets');

    await screen.findByRole('button', { name: 'Retry' });
    expect(adapters.secureStorage.dumpEntries()).toContain('token-1');
  });

  it('ignores a late 401 for an earlier token', async () => {
    const { api: client, stores, vault } = createAppDependencies(adapters);
    stores.sessionStore.setState({ user: createUser() });
    await vault.saveToken('old-token');
    api.refuse('GET /tickets', 401, 'unauthorized');
    const releaseResponse = api.delay('GET /tickets');
    const lateRequest = client.get('/tickets');
    await waitFor(() => expect(api.getRequests('GET /tickets')).toHaveLength(1));
    await vault.saveToken('new-token');

    releaseResponse();

    await expect(lateRequest).rejects.toThrow('401');
    expect(await vault.getToken()).toBe('new-token');
  });
});
