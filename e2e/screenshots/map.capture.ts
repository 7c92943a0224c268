import { createEmailAddress } from '../support/Backend';
import { test } from '../support/fixtures';
import { findPoi, getMapPoint, setPosition, setSimulation } from '../support/location';
import { captureScreen } from './capture';

const MAIN_WALK = { lat: 38.16318, lng: -84.62 };
const FAR_AWAY = { lat: 38.04, lng: -84.5 };

test('map', async ({ phone }) => {
  await phone.open('/map');
  await phone.page.getByTestId('svg-map').waitFor();
  await captureScreen(phone, 'map');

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
  await captureScreen(phone, 'map-denied-offline');

  await phone.getButton('Pick a start point').click();
  const { x, y } = await getMapPoint(phone, { label: 'Paddock' });
  await phone.page.touchscreen.tap(x, y);
  await phone.getButton('Start here').waitFor();
  await captureScreen(phone, 'map-pick');

  await phone.getButton('Start here').click();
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
  await phone.getButton('Show more or less').click();
  await captureScreen(phone, 'route-steps');

  await setPosition(phone, await findPoi(backend, 'section-112'));
  await phone.getText('You’ve arrived').waitFor();
  await captureScreen(phone, 'route-arrived');

  const { data: venue } = await backend.guestApi.get('/venue');
  await setPosition(
    phone,
    venue.paths.find(({ id }: { id: string }) => id === 'west-elevator').points[0],
  );
  await phone.open('/map/route?poiId=section-301');
  await phone.page.getByRole('switch', { name: 'Accessible only' }).click();
  await phone.getButton('I’m on Level 3').waitFor();
  await captureScreen(phone, 'route-elevator');

  const closedPathIds = ['west-elevator', 'east-elevator'];
  await phone.overrideResponse('/venue/status', {
    venueVersion: venue.version,
    closedPoiIds: [],
    fullPoiIds: [],
    closedPathIds,
  });
  await phone.page.addInitScript(() => localStorage.removeItem('queryCache'));
  await phone.open('/map/route?poiId=section-301');
  await phone.getText('No step-free route').waitFor();
  await captureScreen(phone, 'route-no-step-free');
});

test('parking and my car', async ({ phone, backend }) => {
  await phone.open('/map/car');
  await phone.getButton('Sign in').waitFor();
  await captureScreen(phone, 'car-signed-out');

  await phone.signIn(createEmailAddress());
  await phone.open('/map/car');
  await phone.getButton('Pin here').click();
  await captureScreen(phone, 'car-primer');

  await setPosition(phone, await findPoi(backend, 'lot-a'));
  await phone.open('/map/car');
  await phone.page.getByRole('textbox', { name: 'Note' }).fill('Row 14, by the light pole');
  await captureScreen(phone, 'car-empty');
  await phone.getButton('Pin here').click();
  await phone.getButton('Find my car').waitFor();
  await setPosition(phone, await findPoi(backend, 'section-114'));
  await phone.open('/map/car');
  await phone.getButton('Find my car').waitFor();
  await captureScreen(phone, 'car');
  await phone.getButton('Find my car').click();
  await phone.getButton('End').waitFor();
  await captureScreen(phone, 'route-car');

  await phone.open('/map/parking');
  await phone.getText('Full').waitFor();
  await captureScreen(phone, 'parking');
  await phone.goOffline();
  await captureScreen(phone, 'parking-offline');
});

test('tour', async ({ phone, backend }) => {
  await phone.open('/map/tour');
  await phone.getButton('Start tour').waitFor();
  await captureScreen(phone, 'tour');

  await setPosition(phone, await findPoi(backend, 'landmark-founders-statue'));
  await phone.getButton('Start tour').click();
  await phone.getText('You’ve arrived').waitFor();
  await captureScreen(phone, 'tour-arrived');
  await phone.getButton('Mark visited').click();
  await captureScreen(phone, 'tour-next-stop');
  await phone.getButton('End').click();
  await captureScreen(phone, 'tour-in-progress');
});
