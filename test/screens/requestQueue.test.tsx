import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { createStores, eraseAccountFromStores, restoreStores } from '@/stores/createStores';
import type { QueuedRequest } from '@/types/requests';
import { createSession, createUser } from '../factories/account';
import { createQueuedRequest, createServiceRequest } from '../factories/requests';
import {
  adapters,
  api,
  pressButton,
  renderApp,
  restartApp,
  setOnline,
  storeSession,
} from '../testPhone';

async function fillForm() {
  fireEvent.press(await screen.findByRole('radio', { name: 'Spill' }));
  fireEvent.changeText(screen.getByLabelText('Description'), 'A drink is spilled on the steps.');
}

async function storeQueue(...requests: QueuedRequest[]) {
  await storeSession();
  const { saveRequest } = createStores(adapters).requestQueueStore.getState();
  for (const request of requests) saveRequest('user-1', request);
}

function getSentHeaders(name: string) {
  return api.getRequests('POST /requests').map(({ headers }) => headers[name]);
}

async function waitUntilQueueIsEmpty() {
  await waitFor(() => expect(adapters.storage.entries.get('requestQueue')).not.toContain('user-1'));
}

/** Leaves user-1 signed out by a 401, with one request queued. */
async function expireSession() {
  api.refuse('POST /requests', 401, 'unauthorized');
  await storeQueue(createQueuedRequest());
  await renderApp('/requests');
  await screen.findByText(/You were signed out/);
  api.respond('POST /requests', createServiceRequest());
}

async function signIn(userId: string, token: string) {
  api.respond('POST /auth/verify', createSession({ token, user: createUser({ id: userId }) }));
  fireEvent.changeText(await screen.findByLabelText('Email'), 'visitor@example.com');
  await pressButton('Email me a code');
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '123456');
}

describe('request queue', () => {
  it('keeps a request and its photo across a restart, and sends both on reconnect', async () => {
    await storeSession();
    await renderApp('/requests/new');
    setOnline(false);
    await fillForm();
    await pressButton('Choose photo');
    await screen.findByRole('button', { name: 'Remove photo' });
    await pressButton('Submit');
    await screen.findByText('Waiting to send');
    await restartApp('/requests');
    await screen.findByText('Waiting to send');

    setOnline(true);

    await waitUntilQueueIsEmpty();
    expect(api.getRequests('POST /requests')[0].bodyText).toContain('file:///cache/picked.jpg');
    expect(adapters.photoFiles.contentsByName.size).toBe(0);
  });

  it('lists a sent request before the list is refetched', async () => {
    api.delay('GET /requests');
    await storeQueue(createQueuedRequest());

    await renderApp('/requests');

    expect(await screen.findByText('Open')).toBeVisible();
  });

  it('repeats the idempotency key after a lost response', async () => {
    api.dropResponse('POST /requests');
    await storeQueue(createQueuedRequest());
    await renderApp('/');
    await waitFor(() => expect(getSentHeaders('idempotency-key')).not.toEqual([]));

    api.respond('POST /requests', createServiceRequest());

    await waitUntilQueueIsEmpty();
    expect(getSentHeaders('idempotency-key').length).toBeGreaterThan(1);
    expect(new Set(getSentHeaders('idempotency-key'))).toEqual(new Set(['key-1']));
  });

  it('queues a request while the connection hangs, and retries after the timeout', async () => {
    const releaseResponses = api.delay('POST /requests');
    await storeSession();
    await renderApp('/requests/new', { ...adapters, requestTimeoutMs: 2000 });
    await fillForm();

    await pressButton('Submit');

    await waitFor(() => expect(api.getRequests('POST /requests').length).toBeGreaterThan(1));
    expect(screen.getByText('Waiting to send')).toBeVisible();
    releaseResponses();
    await waitUntilQueueIsEmpty();
  });

  it.each([
    [400, 'invalid_request'],
    [500, 'server_error'],
  ])('attempts the next request after a %i', async (status, code) => {
    api.refuse('POST /requests', status, code);
    await storeQueue(createQueuedRequest(), createQueuedRequest({ idempotencyKey: 'key-2' }));

    await renderApp('/requests');

    await waitFor(() =>
      expect(getSentHeaders('idempotency-key').slice(0, 2)).toEqual(['key-1', 'key-2']),
    );
  });

  it('keeps a refused request editable, and sends the edit', async () => {
    api.refuse('POST /requests', 400, 'invalid_request');
    await storeQueue(createQueuedRequest());
    await renderApp('/requests/key-1');
    await pressButton('Edit and resend');
    api.respond('POST /requests', createServiceRequest());

    fireEvent.changeText(await screen.findByDisplayValue(/A drink/), 'The corrected description');
    await pressButton('Submit');

    await waitUntilQueueIsEmpty();
    expect(api.getRequests('POST /requests')[1].bodyText).toContain('The corrected description');
  });

  it('marks a request as not sent when its photo file is missing', async () => {
    await storeQueue(createQueuedRequest({ photoName: 'missing.jpg' }));

    await renderApp('/requests');

    expect(await screen.findByText(/photo is no longer on this phone/)).toBeVisible();
  });

  it('resumes after a 401 when the same account signs in', async () => {
    await expireSession();

    await signIn('user-1', 'token-2');

    await waitUntilQueueIsEmpty();
    expect(getSentHeaders('authorization')).toEqual(['Bearer token-1', 'Bearer token-2']);
  });

  it('neither shows nor sends the queue for another account after a 401', async () => {
    await expireSession();

    await signIn('user-2', 'token-2');

    await screen.findByText('No requests');
    expect(getSentHeaders('authorization')).toEqual(['Bearer token-1']);
    expect(adapters.storage.entries.get('requestQueue')).toContain('key-1');
  });

  it('deletes an unsent request after confirmation', async () => {
    await storeQueue(createQueuedRequest({ refusalReason: 'Refused' }));
    await renderApp('/requests/key-1');

    await pressButton('Delete');
    await pressButton('Delete request');

    expect(await screen.findByText('No requests')).toBeVisible();
  });

  it('erases the queue and its photos with the account', async () => {
    await adapters.photoFiles.savePhoto('file:///cache/picked.jpg', 'photo.jpg');
    await storeQueue(createQueuedRequest({ photoName: 'photo.jpg' }));
    const stores = createStores(adapters);
    await restoreStores(stores);

    await eraseAccountFromStores(stores, 'user-1');

    expect(adapters.storage.entries.get('requestQueue')).not.toContain('user-1');
    expect(adapters.photoFiles.contentsByName.size).toBe(0);
  });
});

describe('request detail', () => {
  it('opens by the server id that a push carries, with the staff reply', async () => {
    const replies = [{ text: 'On our way.', at: createServiceRequest().createdAt }];
    api.respond('GET /requests', { items: [createServiceRequest({ replies })], nextCursor: null });
    await storeSession();

    await renderApp('/requests/request-1');

    expect(await screen.findByText('On our way.')).toBeVisible();
  });
});
