import type { LatLng } from '@/domain/routing';
import type { Venue } from '@/types/map';

import type { MapFocus } from './camera';

const POINT_METERS_PER_POINT = 0.55;

export function focusOnPoints(points: readonly LatLng[]): MapFocus {
  return { points, metersPerPoint: POINT_METERS_PER_POINT };
}

/** On the ground, everything inside the gates. On another level, that floor. */
export function focusOnLevel(venue: Venue, level: number): MapFocus {
  const pois = venue.pois.filter((poi) => poi.level === level && poi.type !== 'parking');
  const isGround = pois.some((poi) => poi.type === 'gate');
  const outlines = venue.shapes
    .filter((shape) => (isGround ? shape.type === 'dirt_track' : shape.level === level))
    .flatMap((shape) => shape.rings.flat());
  const points = [...pois, ...outlines];
  return points.length > 0 ? { ...focusOnPoints(points), marginPoints: 8 } : focusOnVenue(venue);
}

export function focusOnVenue({ bounds }: Venue): MapFocus {
  return { ...focusOnPoints([bounds.southWest, bounds.northEast]), marginPoints: 0 };
}
