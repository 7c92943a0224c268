import { findClosestOnLevel, getDistanceMeters } from './geometry';
import type { LatLng, LevelPoint, PathNetwork, RoutingPoi } from './types';

const POOR_ACCURACY_METERS = 50;
export const FAR_FROM_VENUE_METERS = 800;
// Reaches the corners of a parking lot from the POI at its center.
const NEAR_POI_METERS = 120;

/** An unknown accuracy is poor: the platform reports none when it has no real fix. */
export function isAccuracyPoor(accuracyMeters: number | null): boolean {
  return accuracyMeters === null || accuracyMeters > POOR_ACCURACY_METERS;
}

/** The straight distance to the nearest node on any level. */
export function getMetersFromVenue(network: Pick<PathNetwork, 'nodes'>, point: LatLng): number {
  return network.nodes.reduce(
    (meters, node) => Math.min(meters, getDistanceMeters(point, node)),
    Infinity,
  );
}

export function isFarFromVenue(network: Pick<PathNetwork, 'nodes'>, point: LatLng): boolean {
  return !network.nodes.some((node) => getDistanceMeters(point, node) <= FAR_FROM_VENUE_METERS);
}

/** "Near Paddock Grill, Level 1", or `null` when no POI on that level is near. */
export function describePosition(pois: readonly RoutingPoi[], point: LevelPoint): string | null {
  const poi = findClosestOnLevel(pois, point, NEAR_POI_METERS);
  if (!poi) return null;
  return poi.type === 'parking' ? `Near ${poi.name}` : `Near ${poi.name}, Level ${poi.level}`;
}
