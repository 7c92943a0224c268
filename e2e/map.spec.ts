import { createEmailAddress } from './support/Backend';
import { expect, test } from './support/fixtures';
import { findPoi, getMapPoint, setPosition, setSimulation } from './support/location';
import type { Phone } from './support/Phone';

// Between two aisles of Lot A, so on no path.
const PARKING_SPACE = { lat: 38.16226, lng: -84.62135 };

async function getLabelDistance(phone: Phone) {
  const first = await getMapPoint(phone, { label: 'Infield' });
  const second = await getMapPoint(phone, { label: 'Homestretch' });
  return Math.hypot(first.x - second.x, first.y - second.y);
}

test('acceptance 6: the route to the car ends at the pinned point', async ({ phone, backend }) => {
  await phone.signIn(createEmailAddress());
  await setPosition(phone, PARKING_SPACE);
  await phone.open('/map/car');
  await phone.getButton('Pin here').click();
  await expect(phone.getText('Near Lot A')).toBeVisible();

  await phone.goOffline();
  await setPosition(phone, await findPoi(backend, 'section-114'));
  await expect(phone.getText('0.3 mi')).toBeVisible();
  await phone.getButton('Find my car').click();
  await expect(phone.getText('0.3 mi to your car')).toBeVisible();

  const routeLine = phone.page.getByTestId('route:surface:0');
  await expect(async () => {
    const lineEnd = await routeLine.evaluate((path: SVGPathElement) => {
      const { x, y } = path
        .getPointAtLength(path.getTotalLength())
        .matrixTransform(path.getScreenCTM() ?? undefined);
      return { x, y };
    });
    const car = await getMapPoint(phone, { markerId: 'my-car' });
    expect(Math.hypot(lineEnd.x - car.x, lineEnd.y - car.y)).toBeLessThan(1);
  }).toPass({ timeout: 30_000 });
  await setPosition(phone, PARKING_SPACE);
  await expect(phone.getText('You’ve arrived')).toBeVisible();
});

test('acceptance 7: Nearest restroom skips a closed one', async ({ phone, backend }) => {
  const staffApi = await backend.signIn('services@example.com');
  await phone.open('/map');
  await setPosition(phone, await findPoi(backend, 'gate-main'));
  await phone.getButton('Nearest restroom').click();
  await expect(phone.page.getByRole('heading', { name: 'Main Gate Restrooms' })).toBeVisible();

  await staffApi.put('/staff/pois/restroom-main-gate', { open: false });
  try {
    await phone.getButton('Close').click();
    // The next status poll brings the closure.
    await expect(async () => phone.waitUntilCached('restroom-main-gate')).toPass({
      timeout: 90_000,
    });
    await phone.getButton('Nearest restroom').click();

    await expect(
      phone.page.getByRole('heading', { name: 'Center Grandstand Restrooms' }),
    ).toBeVisible();
    await expect(phone.getText('Nearest one open')).toBeVisible();
  } finally {
    await staffApi.put('/staff/pois/restroom-main-gate', { open: true });
  }
});

test('acceptance 8: with location denied, the pin is saved at a picked point', async ({
  phone,
  backend,
}) => {
  const email = createEmailAddress();
  await phone.signIn(email);
  await setSimulation(phone, { permission: 'denied' });
  await phone.open('/map/car');

  await phone.getButton('Pin here').click();
  await expect(phone.getText('Location is off, so tap the map where your car is.')).toBeVisible();
  const { x, y } = await getMapPoint(phone, { label: 'Lot B' });
  await phone.page.touchscreen.tap(x, y);
  await phone.getButton('Pin my car here').click();

  await expect(phone.getButton('Find my car')).toBeVisible();
  const api = await backend.signIn(email);
  const { data: venue } = await api.get('/venue');
  const label = venue.labels.find(({ text }: { text: string }) => text === 'Lot B');
  await expect
    .poll(async () => (await api.get('/car-pin')).data.pin)
    .toMatchObject({ lat: expect.closeTo(label.lat, 4), lng: expect.closeTo(label.lng, 4) });
});

test('a tap on a marker opens its sheet', async ({ phone }) => {
  await phone.open('/map');

  const { x, y } = await getMapPoint(phone, { markerId: 'stand-infield-tacos' });
  await phone.page.touchscreen.tap(x, y);

  await expect(phone.page.getByRole('heading', { name: 'Infield Tacos' })).toBeVisible();
});

test('a drag pans the SVG renderer', async ({ phone }) => {
  await phone.open('/map');
  const start = await getMapPoint(phone, { label: 'Infield' });

  await phone.page.mouse.move(start.x, start.y);
  await phone.page.mouse.down();
  await phone.page.mouse.move(start.x - 100, start.y, { steps: 10 });
  await phone.page.mouse.up();

  await expect
    .poll(async () => (await getMapPoint(phone, { label: 'Infield' })).x)
    .toBeLessThan(start.x - 60);
});

test('a pinch zooms the SVG renderer', async ({ phone }) => {
  await phone.open('/map');
  const startDistance = await getLabelDistance(phone);
  const session = await phone.page.context().newCDPSession(phone.page);
  const touch = (type: 'touchStart' | 'touchMove', spread: number) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [-spread, spread].map((offset, id) => ({ id, x: 195 + offset, y: 300 })),
    });

  await touch('touchStart', 30);
  for (let spread = 35; spread <= 110; spread += 5) await touch('touchMove', spread);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect.poll(() => getLabelDistance(phone)).toBeGreaterThan(startDistance * 1.8);
});

test('the position controls walk the current route to its end', async ({ phone }) => {
  await phone.open('/map/route?poiId=restroom-main-gate');
  await setSimulation(phone, { permission: 'granted', hasControls: true });
  await phone.getButton('End').waitFor();

  await phone.getButton('Position controls').click();
  await phone.getButton('Walk the route').click();

  await expect(phone.getText('You’ve arrived')).toBeVisible();
});
