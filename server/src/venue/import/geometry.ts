import type { LatLng, VenueMap } from './venue-map.js';

const METERS_PER_DEGREE = (6_371_008.8 * Math.PI) / 180;

interface SegmentProjection {
  point: LatLng;
  /** 0 at the start of the segment, 1 at its end. */
  fraction: number;
  distanceMeters: number;
}

// An equirectangular projection errs by less than 1 cm per 100 m at the size of a venue.
function getOffsetMeters(from: LatLng, to: LatLng): { east: number; north: number } {
  const lngScale = Math.cos(((from.lat + to.lat) / 2) * (Math.PI / 180));
  return {
    east: (to.lng - from.lng) * lngScale * METERS_PER_DEGREE,
    north: (to.lat - from.lat) * METERS_PER_DEGREE,
  };
}

export function getDistanceMeters(from: LatLng, to: LatLng): number {
  const { east, north } = getOffsetMeters(from, to);
  return Math.hypot(east, north);
}

export function projectOntoSegment(point: LatLng, start: LatLng, end: LatLng): SegmentProjection {
  const segment = getOffsetMeters(start, end);
  const offset = getOffsetMeters(start, point);
  const squaredLength = segment.east ** 2 + segment.north ** 2;
  const dotProduct = offset.east * segment.east + offset.north * segment.north;
  const fraction = squaredLength === 0 ? 0 : Math.min(1, Math.max(0, dotProduct / squaredLength));
  const projected = {
    lat: start.lat + (end.lat - start.lat) * fraction,
    lng: start.lng + (end.lng - start.lng) * fraction,
  };
  return { point: projected, fraction, distanceMeters: getDistanceMeters(point, projected) };
}

export function getBounds(points: LatLng[]): VenueMap['bounds'] {
  const southWest = { lat: Infinity, lng: Infinity };
  const northEast = { lat: -Infinity, lng: -Infinity };
  for (const { lat, lng } of points) {
    southWest.lat = Math.min(southWest.lat, lat);
    southWest.lng = Math.min(southWest.lng, lng);
    northEast.lat = Math.max(northEast.lat, lat);
    northEast.lng = Math.max(northEast.lng, lng);
  }
  return { southWest, northEast };
}

export function getCenter(points: LatLng[]): LatLng {
  const { southWest, northEast } = getBounds(points);
  return roundPoint({
    lat: (southWest.lat + northEast.lat) / 2,
    lng: (southWest.lng + northEast.lng) / 2,
  });
}

/** Rounds to 6 decimals, about 0.1 m, which keeps the map payload small. */
export function roundPoint({ lat, lng }: LatLng): LatLng {
  return { lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) };
}

/** `[a, b, c]` gives `[[a, b], [b, c]]`. */
export function getConsecutivePairs<Item>(items: Item[]): [Item, Item][] {
  return items.flatMap((item, index): [Item, Item][] => {
    const next = items[index + 1];
    return next === undefined ? [] : [[item, next]];
  });
}
