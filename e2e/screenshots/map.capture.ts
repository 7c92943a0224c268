import { test } from '../support/fixtures';
import { findPoi, getMapPoint, setPosition, setSimulation } from '../support/location';
import { captureScreen, SERVER_ERROR } from './capture';
import { captureEnd, MAIN_WALK, overrideVenue } from './mapCapture';

const FAR_AWAY = { lat: 38.04, lng: -84.5 };

const LONG_NAMES: Record<string, string> = {
  'restroom-main-gate': 'Whitcomb Memorial Thoroughbred Pavilion Family Restrooms',
  'lot-a': 'Northwest Backstretch Overflow and Motorcoach Lot',
  'landmark-founders-statue': 'The Eleanor Whitcomb Centennial Commemorative Bronze',
};

test('map', async ({ phone }) => {
  await phone.open('/map');
  await phone.page.getByTestId('svg-map').waitFor();
  await captureScreen(phone, 'map');
  await captureEnd(phone, 'map-expanded');

  await phone.getButton('Nearest restroom').click();
  await captureScreen(phone, 'map-location-primer');
  await phone.getButton('Use my location').click();
  await phone.getText('Nearest one open').waitFor();
  await captureScreen(phone, 'map-nearest');

  await phone.getButton('Close').click();
  await phone.page.getByRole('radio', { name: 'Show Level 2' }).click();
  await captureScreen(phone, 'map-level-2');

  await phone.getButton(/^Search/).click();
  await phone.getText('Main Gate').first().waitFor();
  await captureScreen(phone, 'map-search');
  await phone.page.getByRole('textbox', { name: 'Search' }).fill('zebra');
  await captureScreen(phone, 'map-search-empty');
  await phone.page.getByRole('textbox', { name: 'Search' }).fill('center grandstand');
  await phone.getButton(/Center Grandstand Restrooms/).click();
  await captureScreen(phone, 'map-marker');

  await phone.getButton(/You’re on Level/).click();
  await captureScreen(phone, 'map-current-level');
});

test('map states', async ({ phone }) => {
  await phone.open('/map');
  await setPosition(phone, MAIN_WALK, 90);
  await phone.getText(/Weak GPS/).waitFor();
  await captureScreen(phone, 'map-weak-gps');

  await setPosition(phone, FAR_AWAY);
  await phone.getButton('Drive there').waitFor();
  await phone.getButton('Nearest ATM').click();
  await captureScreen(phone, 'map-far');

  await setSimulation(phone, { permission: 'denied' });
  await phone.goOffline();
  await phone.getText('Location is off').waitFor();
  await captureScreen(phone, 'map-denied');

  await phone.getButton('Pick a start point').click();
  const { x, y } = await getMapPoint(phone, { label: 'Paddock' });
  await phone.page.touchscreen.tap(x, y);
  await phone.getButton('Start here').waitFor();
  await captureScreen(phone, 'map-pick');

  await phone.getButton('Start here').click();
  await phone.getText(/You’re offline/).waitFor();
  await captureScreen(phone, 'map-offline');
  await phone.getButton('Route').click();
  await phone.getButton('Next step').waitFor();
  await captureScreen(phone, 'route-picked-start');
});

test('route', async ({ phone, backend }) => {
  await phone.open('/map');
  await setPosition(phone, MAIN_WALK);
  await phone.open('/map/route?poiId=section-112');
  await phone.getButton('End').waitFor();
  await captureScreen(phone, 'route');
  await captureEnd(phone, 'route-steps');

  await setPosition(phone, MAIN_WALK, 90);
  await phone.getText(/Weak GPS/).waitFor();
  await captureScreen(phone, 'route-weak-gps');

  await setPosition(phone, await findPoi(backend, 'section-112'));
  await phone.getText('You’ve arrived').waitFor();
  await captureScreen(phone, 'route-arrived');

  const { data: venue } = await backend.guestApi.get('/venue');
  await setPosition(
    phone,
    venue.paths.find(({ id }: { id: string }) => id === 'west-elevator').points[0],
  );
  await phone.open('/map/route?poiId=section-301');
  await phone.getButton('Show more or less').click();
  await phone.page.getByRole('switch', { name: 'Accessible only' }).click();
  await phone.open('/map/route?poiId=section-301');
  await phone.getButton('I’m on Level 3').waitFor();
  await captureScreen(phone, 'route-elevator');

  await overrideVenue(phone, backend, {}, { closedPathIds: ['west-elevator', 'east-elevator'] });
  await phone.open('/map/route?poiId=section-301');
  await phone.getText('No step-free route').waitFor();
  await captureScreen(phone, 'route-no-step-free');
});

test('no seat, position or route', async ({ phone, backend }) => {
  await phone.open('/map');
  await phone.page.getByRole('checkbox', { name: 'My seat' }).click();
  await phone.getText('No seat yet').waitFor();
  await captureScreen(phone, 'map-no-seat');

  await setSimulation(phone, { permission: 'granted', hasSignal: false });
  await phone.open('/map/route?poiId=section-112');
  await phone.getText('Finding you…').waitFor();
  await captureScreen(phone, 'route-locating');

  const { data: venue } = await backend.guestApi.get('/venue');
  const paths: { id: string }[] = venue.paths;
  const closedPathIds = paths.map(({ id }) => id).filter((id) => /elevator|stairs/.test(id));
  await overrideVenue(phone, backend, {}, { closedPathIds });
  await setPosition(phone, MAIN_WALK);
  await phone.open('/map/route?poiId=section-301');
  await phone.getText('No route right now').waitFor();
  await captureScreen(phone, 'route-closed');
});

test('long names', async ({ phone, backend }) => {
  const { data: venue } = await backend.guestApi.get('/venue');
  const pois = venue.pois.map((poi: { id: string; name: string }) => ({
    ...poi,
    name: LONG_NAMES[poi.id] ?? poi.name,
  }));
  const landmarks = venue.landmarks.map((landmark: { poiId: string; title: string }) => ({
    ...landmark,
    title: LONG_NAMES[landmark.poiId] ?? landmark.title,
  }));
  await overrideVenue(phone, backend, { pois, landmarks }, { fullPoiIds: ['lot-a'] });
  await phone.open('/map');
  await setPosition(phone, MAIN_WALK);
  await phone.getButton('Nearest restroom').click();
  await phone.page.getByRole('heading', { name: /Whitcomb Memorial/ }).waitFor();
  await captureScreen(phone, 'map-long-name');

  await phone.open('/map/route?poiId=lot-a');
  await phone.getText('It’s full right now.').waitFor();
  await captureScreen(phone, 'route-long-name-full');

  await phone.open('/map/parking');
  await phone.page.getByRole('group', { name: /Motorcoach/ }).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'parking-long-name');

  await phone.open('/map/tour');
  await phone.page.getByRole('heading', { name: /Commemorative/ }).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'tour-long-name');
});

test('empty and failed states', async ({ phone, backend }) => {
  await phone.open('/map/route?poiId=unknown');
  await phone.getButton('Done').waitFor();
  await captureScreen(phone, 'route-not-found');

  const { data: venue } = await backend.guestApi.get('/venue');
  const pois: { id: string; type: string }[] = venue.pois;
  await overrideVenue(
    phone,
    backend,
    { pois: pois.filter(({ type }) => type !== 'parking'), landmarks: [] },
    { closedPoiIds: pois.filter(({ type }) => type === 'atm').map(({ id }) => id) },
  );
  await phone.open('/map/parking');
  await phone.getText('No official lots').waitFor();
  await captureScreen(phone, 'parking-empty');
  await phone.open('/map/tour');
  await phone.getText('No tour yet').waitFor();
  await captureScreen(phone, 'tour-empty');

  await setPosition(phone, MAIN_WALK);
  await phone.open('/map');
  await phone.waitUntilCached('atm-paddock');
  await phone.getButton('Nearest ATM').click();
  await phone.getText('Every ATM is closed').waitFor();
  await captureScreen(phone, 'map-all-closed');
  await phone.page.getByRole('checkbox', { name: 'My car' }).click();
  await phone.getText('No car pinned').waitFor();
  await captureScreen(phone, 'map-no-car');

  await phone.overrideResponse('/venue/status', SERVER_ERROR, 500);
  await phone.open('/map/parking');
  await phone.getText(/Couldn’t refresh/).waitFor();
  await captureScreen(phone, 'parking-error');
});
