import { toLatLng, toPlanarPoint } from '@/domain/routing';

import {
  fitCamera,
  fromGoogleZoom,
  getVisibleCenter,
  MIN_METERS_PER_POINT,
  toGoogleZoom,
  zoomCamera,
} from '../camera';

const origin = { lat: 38, lng: -84 };
const viewport = { width: 400, height: 800 };
const insets = { top: 100, bottom: 300 };

describe('map camera', () => {
  it('fits the focus between the insets', () => {
    const north = toLatLng(origin, { x: 0, y: 800 });

    const camera = fitCamera(
      { points: [origin, north], metersPerPoint: 0.5, marginPoints: 0 },
      viewport,
      insets,
    );

    const getScreenY = (point) =>
      400 - toPlanarPoint(camera.center, point).y / camera.metersPerPoint;
    expect(getScreenY(north)).toBeCloseTo(100);
    expect(getScreenY(origin)).toBeCloseTo(500);
  });

  it('uses the zoom of the focus for a single point', () => {
    expect(
      fitCamera({ points: [origin], metersPerPoint: 0.5 }, viewport, insets).metersPerPoint,
    ).toBe(0.5);
  });

  it('zooms around the visible center, up to the limit', () => {
    const camera = fitCamera({ points: [origin], metersPerPoint: 1 }, viewport, insets);

    const zoomedCamera = zoomCamera(camera, 1000, insets);

    expect(zoomedCamera.metersPerPoint).toBe(MIN_METERS_PER_POINT);
    expect(getVisibleCenter(zoomedCamera, insets).lat).toBeCloseTo(origin.lat, 8);
  });

  it('converts to and from the Web Mercator zoom', () => {
    expect(fromGoogleZoom(17, 0)).toBeCloseTo(1.194, 3);
    expect(toGoogleZoom(0.597164, 60)).toBeCloseTo(17, 3);
  });
});
