import { getDistanceMeters, type LatLng } from '@/domain/routing';
import type { Venue } from '@/types/map';

// Above the worst accuracy that routing accepts, so a stray fix does not change the level.
const OUTSIDE_LEVEL_METERS = 80;

/** The level of the gates, and so of the parking lots outside them. */
export function getGroundLevel(venue: Venue): number {
  return venue.pois.find((poi) => poi.type === 'gate')?.level ?? 1;
}

/** `confirmedLevel`, unless `point` lies well outside that floor: the visitor has then left it. */
export function resolveLevel(venue: Venue, point: LatLng, confirmedLevel: number | null): number {
  const nearbyNode = venue.nodes.find(
    (node) =>
      node.level === confirmedLevel && getDistanceMeters(point, node) <= OUTSIDE_LEVEL_METERS,
  );
  return nearbyNode?.level ?? getGroundLevel(venue);
}
