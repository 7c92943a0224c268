import { toLatLng, toPlanarPoint, type LatLng } from '@/domain/routing';

export const MIN_METERS_PER_POINT = 0.12;
export const MAX_METERS_PER_POINT = 6;
const FIT_MARGIN_POINTS = 36;
// At zoom 0, Google draws the equator 256 points long.
const METERS_PER_POINT_AT_ZOOM_0 = 40_075_016.686 / 256;

/** North is up. `center` is at the middle of the whole viewport, whatever covers its edges. */
export interface MapCamera {
  center: LatLng;
  metersPerPoint: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Points right of and below the middle of the viewport. */
export interface ScreenOffset {
  x: number;
  y: number;
}

/** The heights that controls and sheets cover. */
export interface MapInsets {
  top: number;
  bottom: number;
}

/** What the camera should show. */
export interface MapFocus {
  points: readonly LatLng[];
  /** The closest zoom to use. The camera zooms out from it until `points` fit. */
  metersPerPoint: number;
  marginPoints?: number;
}

export function fitCamera(focus: MapFocus, viewport: Size, insets: MapInsets): MapCamera {
  const { southWest, northEast } = getBounds(focus.points);
  const extent = toPlanarPoint(southWest, northEast);
  const margins = 2 * (focus.marginPoints ?? FIT_MARGIN_POINTS);
  const metersPerPoint = clampMetersPerPoint(
    Math.max(
      focus.metersPerPoint,
      extent.x / Math.max(1, viewport.width - margins),
      extent.y / Math.max(1, viewport.height - insets.top - insets.bottom - margins),
    ),
  );
  const visibleCenter = toLatLng(southWest, { x: extent.x / 2, y: extent.y / 2 });
  return createCamera(visibleCenter, metersPerPoint, insets);
}

/** The camera that puts `visibleCenter` at the middle of the area between `insets`. */
export function createCamera(
  visibleCenter: LatLng,
  metersPerPoint: number,
  insets: MapInsets,
): MapCamera {
  const offset = { x: 0, y: (insets.bottom - insets.top) / 2 };
  const center = getPointAtOffset({ center: visibleCenter, metersPerPoint }, offset);
  return { center, metersPerPoint };
}

export function getVisibleCenter(camera: MapCamera, insets: MapInsets): LatLng {
  return getPointAtOffset(camera, { x: 0, y: (insets.top - insets.bottom) / 2 });
}

export function zoomCamera(camera: MapCamera, factor: number, insets: MapInsets): MapCamera {
  const metersPerPoint = clampMetersPerPoint(camera.metersPerPoint / factor);
  return createCamera(getVisibleCenter(camera, insets), metersPerPoint, insets);
}

export function getPointAtOffset(camera: MapCamera, { x, y }: ScreenOffset): LatLng {
  return toLatLng(camera.center, { x: x * camera.metersPerPoint, y: -y * camera.metersPerPoint });
}

export function toGoogleZoom(metersPerPoint: number, lat: number): number {
  return Math.log2(getMetersPerPointAtZoom0(lat) / metersPerPoint);
}

export function fromGoogleZoom(zoom: number, lat: number): number {
  return getMetersPerPointAtZoom0(lat) / 2 ** zoom;
}

function getMetersPerPointAtZoom0(lat: number): number {
  return METERS_PER_POINT_AT_ZOOM_0 * Math.cos((lat * Math.PI) / 180);
}

function clampMetersPerPoint(metersPerPoint: number): number {
  return Math.min(MAX_METERS_PER_POINT, Math.max(MIN_METERS_PER_POINT, metersPerPoint));
}

function getBounds(points: readonly LatLng[]): { southWest: LatLng; northEast: LatLng } {
  const lats = points.map((point) => point.lat);
  const lngs = points.map((point) => point.lng);
  return {
    southWest: { lat: Math.min(...lats), lng: Math.min(...lngs) },
    northEast: { lat: Math.max(...lats), lng: Math.max(...lngs) },
  };
}
