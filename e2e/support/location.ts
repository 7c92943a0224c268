import type { Backend } from './Backend';
import type { Phone } from './Phone';

interface LatLng {
  lat: number;
  lng: number;
}

/** Sets the dev entry's simulated location. The app must be open, and keeps it across restarts. */
export async function setSimulation({ page }: Phone, simulation: object): Promise<void> {
  await page.evaluate((value) => {
    localStorage.setItem('dev.location', value);
    window.dispatchEvent(new Event('storage'));
  }, JSON.stringify(simulation));
}

export function setPosition(phone: Phone, { lat, lng }: LatLng, accuracyMeters = 8): Promise<void> {
  return setSimulation(phone, {
    permission: 'granted',
    hasSignal: true,
    fix: { lat, lng, accuracyMeters },
  });
}

export async function findPoi(backend: Backend, poiId: string): Promise<LatLng> {
  const { data } = await backend.guestApi.get('/venue');
  return data.pois.find(({ id }: { id: string }) => id === poiId);
}

/** The screen position of a marker, or of a label with that text, once the camera has settled. */
export async function getMapPoint(
  { page }: Phone,
  target: { markerId: string } | { label: string },
) {
  const map = page.getByTestId('svg-map').filter({ visible: true });
  const element =
    'markerId' in target
      ? map.getByTestId(`marker-${target.markerId}`)
      : map.getByText(target.label, { exact: true });
  await element.scrollIntoViewIfNeeded();
  return element.evaluate((node) => {
    const { x, y, width, height } = node.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  });
}
