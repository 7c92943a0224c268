import {
  FAR_FROM_VENUE_METERS,
  getMetersFromVenue,
  isAccuracyPoor,
  isFarFromVenue,
  type LevelPoint,
  type PositionFix,
} from '@/domain/routing';
import type { Venue } from '@/types/map';
import type { SceneMarker } from './scene';

export interface WalkingOrigin extends LevelPoint {
  source: 'position' | 'picked' | 'seat';
}

interface OriginCandidates {
  position: PositionFix | null;
  pickedPoint: LevelPoint | null;
  seat: LevelPoint | null;
}

/** An accurate position at the venue, else the visitor's own pick, a poor position, or the seat. */
export function chooseOrigin(
  venue: Venue,
  { position, pickedPoint, seat }: OriginCandidates,
): WalkingOrigin | null {
  const isPositionUsable =
    position !== null &&
    !isFarFromVenue(venue, position) &&
    !(pickedPoint && isAccuracyPoor(position.accuracyMeters));
  if (isPositionUsable) return toOrigin(position, 'position');
  if (pickedPoint) return toOrigin(pickedPoint, 'picked');
  return seat && toOrigin(seat, 'seat');
}

/** Null unless the visitor is far from the venue wherever within its accuracy the fix is. */
export function getMetersAway(venue: Venue, position: PositionFix | null): number | null {
  if (!position || !isFarFromVenue(venue, position)) return null;
  const meters = getMetersFromVenue(venue, position);
  return meters - (position.accuracyMeters ?? 0) > FAR_FROM_VENUE_METERS ? meters : null;
}

/** A picked origin gets a marker. The position has its own dot. */
export function getOriginMarkers(pickedPoint: LevelPoint | null): SceneMarker[] {
  return pickedPoint ? [{ ...pickedPoint, id: 'origin', kind: 'point', name: 'You' }] : [];
}

function toOrigin({ lat, lng, level }: LevelPoint, source: WalkingOrigin['source']): WalkingOrigin {
  return { lat, lng, level, source };
}
