import { screen } from 'expo-router/testing-library';
import { createServiceRequest } from '../factories/requests';
import {
  api,
  pressButton,
  renderApp,
  restartApp,
  setOnline,
  storeSession,
  waitUntilCached,
} from '../testPhone';

const OLDER_REQUEST = createServiceRequest({
  id: 'request-0',
  idempotencyKey: 'key-0',
  description: 'My hat is in the paddock.',
});

beforeEach(async () => {
  api.respond('GET /requests', { items: [createServiceRequest()], nextCursor: 'cursor-1' });
  await storeSession();
});

async function openList() {
  await renderApp('/requests');
  await screen.findByText(/A drink is spilled/);
}

describe('My requests', () => {
  it('appends the next page', async () => {
    await openList();
    api.respond('GET /requests', { items: [OLDER_REQUEST], nextCursor: null });

    await pressButton('Show older requests');

    expect(await screen.findByText(OLDER_REQUEST.description)).toBeVisible();
    expect(screen.getByText(/A drink is spilled/)).toBeVisible();
    expect(api.getRequests('GET /requests').at(-1)?.url).toBe('/requests?cursor=cursor-1');
  });

  it('shows the error when the next page fails', async () => {
    await openList();
    api.fail('GET /requests');

    await pressButton('Show older requests');

    expect(await screen.findByText(/went wrong on our side/)).toBeVisible();
  });

  it('shows the cached requests after an offline restart', async () => {
    await openList();
    await waitUntilCached('A drink is spilled');

    setOnline(false);
    await restartApp('/requests');

    expect(await screen.findByText(/A drink is spilled/)).toBeVisible();
  });
});

describe('a request outside the loaded pages', () => {
  it('is fetched by its id', async () => {
    api.respond('GET /requests/{id}', OLDER_REQUEST);

    await renderApp('/requests/request-0');

    expect(await screen.findByText(OLDER_REQUEST.description)).toBeVisible();
  });

  it('is reported as missing after a 404', async () => {
    api.refuse('GET /requests/{id}', 404, 'not_found');

    await renderApp('/requests/request-0');

    expect(await screen.findByText('We can’t find that request')).toBeVisible();
  });
});
