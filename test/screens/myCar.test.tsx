import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { getSamplePoi } from '../factories/venue';
import {
  adapters,
  api,
  pressButton,
  renderApp,
  restartApp,
  setOnline,
  storeSession,
} from '../testPhone';

const OLD_TIME = '2020-01-01T10:00:00.000Z';
const { lat, lng } = getSamplePoi('lot-c');
const oldServerState = {
  pin: { lat, lng, note: 'Old note', level: null, pinnedAt: OLD_TIME },
  changedAt: OLD_TIME,
};

/** Reconnects to a server that answers with its old pin, and returns the change sent to it. */
async function reconnectToStaleServer() {
  api.respond('GET /car-pin', oldServerState);
  api.fail('PUT /car-pin');
  setOnline(true);
  await waitFor(() => expect(api.getRequests('PUT /car-pin')).not.toEqual([]));
  return JSON.parse(api.getRequests('PUT /car-pin').at(-1)?.bodyText ?? '');
}

beforeEach(async () => {
  await storeSession();
  adapters.location.setPosition(getSamplePoi('lot-a'));
});

describe('My car', () => {
  it('keeps a pin set offline across a restart and over older server data', async () => {
    setOnline(false);
    await renderApp('/map/car');
    fireEvent.changeText(await screen.findByLabelText('Note'), ' Row 14 ');
    await pressButton('Pin here');
    await screen.findByText('Near Lot A');

    await restartApp('/map/car');
    const change = await reconnectToStaleServer();

    expect(screen.getByText('Near Lot A')).toBeVisible();
    expect(change.pin).toMatchObject({ lat: getSamplePoi('lot-a').lat, note: 'Row 14' });
  });

  it('keeps a pin cleared offline across a restart and over older server data', async () => {
    api.respond('GET /car-pin', oldServerState);
    await renderApp('/map/car');
    await screen.findByText('Near Lot C');
    setOnline(false);
    await pressButton('Clear');
    await pressButton('Clear pin');

    await restartApp('/map/car');
    const change = await reconnectToStaleServer();

    expect(screen.getByText('Remember where you parked')).toBeVisible();
    expect(change.pin).toBeNull();
  });

  it('keeps a pin set while an older server response is in flight', async () => {
    api.respond('GET /car-pin', oldServerState);
    api.fail('PUT /car-pin');
    const releaseResponse = api.delay('GET /car-pin');
    await renderApp('/map/car');
    await pressButton('Pin here');
    await screen.findByText('Near Lot A');

    releaseResponse();
    await waitFor(() => expect(api.getRequests('PUT /car-pin')).not.toEqual([]));

    expect(screen.getByText('Near Lot A')).toBeVisible();
  });

  it('replaces a pin only after confirmation', async () => {
    api.respond('GET /car-pin', oldServerState);
    await renderApp('/map/car');
    await screen.findByText('Near Lot C');

    await pressButton('Pin here');
    expect(screen.getByText('Near Lot C')).toBeOnTheScreen();
    await pressButton('Replace pin');

    expect(await screen.findByText('Near Lot A')).toBeVisible();
  });

  it('opens the point picker when the permission prompt is declined', async () => {
    adapters.location.permission = 'undetermined';
    adapters.location.promptAnswer = 'denied';
    await renderApp('/map/car');

    await pressButton('Pin here');
    await pressButton('Use my location');

    expect(await screen.findByText('Where did you park?')).toBeVisible();
  });
});
