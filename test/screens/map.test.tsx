import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { VENUE_SNAPSHOT } from '@/constants/venueSnapshot';
import { createVenueStatus, getSamplePoi } from '../factories/venue';
import { layOutMap } from '../layOutMap';
import {
  adapters,
  api,
  pressButton,
  renderApp,
  restartApp,
  setOnline,
  waitUntilCached,
} from '../testPhone';

function getPoiIds(type: string) {
  return VENUE_SNAPSHOT.pois.filter((poi) => poi.type === type).map(({ id }) => id);
}

describe('Map', () => {
  it('draws the bundled snapshot on a first start offline', async () => {
    setOnline(false);
    await renderApp('/map');

    await layOutMap();

    expect(await screen.findByText('Infield')).toBeOnTheScreen();
  });

  it('refreshes statuses without downloading the geometry', async () => {
    api.respond('GET /venue', VENUE_SNAPSHOT);
    api.respond('GET /venue/status', createVenueStatus({ fullPoiIds: ['lot-a'] }));

    await renderApp('/map/parking');

    expect(await screen.findByText('Full')).toBeVisible();
    expect(api.getRequests('GET /venue')).toEqual([]);
  });

  it('replaces the snapshot with a newer version, and keeps it offline', async () => {
    api.respond('GET /venue', { ...VENUE_SNAPSHOT, name: 'Renamed Downs', version: 'newer' });
    api.respond('GET /venue/status', createVenueStatus({ venueVersion: 'newer' }));
    await renderApp('/map');
    await waitUntilCached('Renamed Downs');

    setOnline(false);
    await restartApp('/map');

    expect(await screen.findByText('Search Renamed Downs')).toBeVisible();
  });

  it('reports that every candidate of Nearest is closed', async () => {
    api.respond('GET /venue/status', createVenueStatus({ closedPoiIds: getPoiIds('atm') }));
    adapters.location.setPosition(getSamplePoi('gate-main'));
    await renderApp('/map');
    await waitUntilCached('atm-paddock');

    await pressButton('Nearest ATM');

    expect(await screen.findByText('Every ATM is closed')).toBeVisible();
  });

  it('skips an inaccessible restroom under the remembered Accessible only preference', async () => {
    adapters.location.setPosition(getSamplePoi('restroom-garden'));
    await renderApp('/map');
    fireEvent.press(await screen.findByRole('switch', { name: 'Accessible only' }));
    await restartApp('/map');

    await pressButton('Nearest restroom');

    expect(await screen.findByText(/^Level 1 · Accessible/)).toBeVisible();
  });

  it('asks for a start point for Nearest when location is denied', async () => {
    adapters.location.permission = 'denied';
    await renderApp('/map');

    await pressButton('Nearest restroom');

    expect(await screen.findByText('Location is off')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Pick a start point' })).toBeVisible();
  });

  it('warns when the accuracy is worse than 50 m', async () => {
    adapters.location.setPosition(getSamplePoi('gate-main'), 50);
    await renderApp('/map');
    await screen.findByLabelText('You’re on Level 1');
    expect(screen.queryByText(/Weak GPS/)).toBeNull();

    act(() => adapters.location.setPosition(getSamplePoi('gate-main'), 51));

    expect(await screen.findByText(/Weak GPS/)).toBeVisible();
  });

  it('stops watching the position when no screen needs it', async () => {
    adapters.location.setPosition(getSamplePoi('gate-main'));
    await renderApp('/map');
    await screen.findByLabelText('You’re on Level 1');

    fireEvent.press(screen.getByRole('tab', { name: 'Tickets' }));

    await waitFor(() => expect(adapters.location.listeners.size).toBe(0));
  });
});

describe('renderer fallback', () => {
  const OnlineRenderer = jest.fn((_props) => null);
  const OfflineRenderer = jest.fn((_props) => null);
  const camera = { center: { lat: 38.164, lng: -84.621 }, metersPerPoint: 0.3 };

  async function openRoute() {
    OnlineRenderer.mockClear();
    OfflineRenderer.mockClear();
    adapters.location.setPosition(getSamplePoi('gate-main'));
    await renderApp('/map/route?poiId=section-114', {
      ...adapters,
      mapRenderers: { OnlineRenderer, OfflineRenderer },
    });
    await screen.findByText('End');
    await layOutMap();
    return OnlineRenderer.mock.lastCall?.[0];
  }

  it('keeps the camera and the route after the load timeout', async () => {
    const { scene, onCameraChange } = await openRoute();
    act(() => onCameraChange(camera));

    await waitFor(() => expect(OfflineRenderer).toHaveBeenCalled());

    expect(OfflineRenderer.mock.lastCall?.[0]).toMatchObject({
      camera,
      scene: { routeLines: scene.routeLines },
    });
  });

  it('replaces a loaded online renderer when the phone goes offline', async () => {
    const { onLoad } = await openRoute();
    act(onLoad);

    setOnline(false);

    await waitFor(() => expect(OfflineRenderer).toHaveBeenCalled());
  });
});
