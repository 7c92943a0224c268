import type { LatLng, LevelPoint } from './types';

const RADIANS_PER_DEGREE = Math.PI / 180;
const EARTH_RADIUS_METERS = 6_371_008.8;
const METERS_PER_DEGREE = EARTH_RADIUS_METERS * RADIANS_PER_DEGREE;

/** Meters east (`x`) and north (`y`) of an origin. */
export interface PlanarPoint {
  x: number;
  y: number;
}

interface SegmentProjection {
  /** 0 at the start of the segment, 1 at its end. */
  fraction: number;
  distanceMeters: number;
}

/** Great-circle distance, valid at any range. */
export function getDistanceMeters(from: LatLng, to: LatLng): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Equirectangular projection, valid within a few kilometers of `origin`. */
export function toPlanarPoint(origin: LatLng, point: LatLng): PlanarPoint {
  return {
    x: (point.lng - origin.lng) * METERS_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE),
    y: (point.lat - origin.lat) * METERS_PER_DEGREE,
  };
}

export function toLatLng(origin: LatLng, { x, y }: PlanarPoint): LatLng {
  return {
    lat: origin.lat + y / METERS_PER_DEGREE,
    lng: origin.lng + x / (METERS_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE)),
  };
}

/** Degrees clockwise from north, from 0 to 360. */
export function getBearingDegrees(from: LatLng, to: LatLng): number {
  const { x, y } = toPlanarPoint(from, to);
  return (Math.atan2(x, y) / RADIANS_PER_DEGREE + 360) % 360;
}

/** The change of bearing at `vertex`, from -180 to 180. A right turn is positive. */
export function getTurnDegrees(previous: LatLng, vertex: LatLng, next: LatLng): number {
  const change = getBearingDegrees(vertex, next) - getBearingDegrees(previous, vertex);
  return ((change + 540) % 360) - 180;
}

export function interpolatePoint(start: LatLng, end: LatLng, fraction: number): LatLng {
  return {
    lat: start.lat + (end.lat - start.lat) * fraction,
    lng: start.lng + (end.lng - start.lng) * fraction,
  };
}

export function projectOntoSegment(
  point: PlanarPoint,
  start: PlanarPoint,
  end: PlanarPoint,
): SegmentProjection {
  const segmentX = end.x - start.x;
  const segmentY = end.y - start.y;
  const offsetX = point.x - start.x;
  const offsetY = point.y - start.y;
  const squaredLength = segmentX * segmentX + segmentY * segmentY;
  const dotProduct = offsetX * segmentX + offsetY * segmentY;
  const fraction = squaredLength === 0 ? 0 : Math.min(1, Math.max(0, dotProduct / squaredLength));
  return {
    fraction,
    distanceMeters: Math.hypot(offsetX - segmentX * fraction, offsetY - segmentY * fraction),
  };
}

/** The candidate on the level of `point` that is nearest in a straight line, within `maxMeters`. */
export function findClosestOnLevel<Candidate extends LevelPoint>(
  candidates: readonly Candidate[],
  point: LevelPoint,
  maxMeters: number,
): Candidate | null {
  let closest: Candidate | null = null;
  let closestMeters = maxMeters;
  for (const candidate of candidates) {
    if (candidate.level !== point.level) continue;
    const meters = getDistanceMeters(point, candidate);
    if (meters < closestMeters) {
      closest = candidate;
      closestMeters = meters;
    }
  }
  return closest;
}
