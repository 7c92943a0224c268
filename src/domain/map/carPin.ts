import { describePosition, type Destination } from '@/domain/routing';
import { joinFacts } from '@/domain/text';
import type { CarPin, Venue } from '@/types/map';
import { getGroundLevel } from './levels';
import type { SceneMarker } from './scene';

export const CAR_MARKER_ID = 'my-car';
export const MAX_CAR_NOTE_LENGTH = 200;
export const MAX_CAR_LEVEL_LENGTH = 20;

/** What the visitor typed. The level is the lot's own signage, not a level of the map. */
export interface CarDetails {
  note: string;
  level: string;
}

export function toPinDetails({ note, level }: CarDetails): Pick<CarPin, 'note' | 'level'> {
  return {
    note: normalizeText(note, MAX_CAR_NOTE_LENGTH),
    level: normalizeText(level, MAX_CAR_LEVEL_LENGTH),
  };
}

export function toCarDestination(venue: Venue, { lat, lng }: CarPin): Destination {
  return { name: 'your car', lat, lng, level: getGroundLevel(venue) };
}

export function toCarMarker(venue: Venue, pin: CarPin, isSelected: boolean): SceneMarker {
  return {
    ...toCarDestination(venue, pin),
    id: CAR_MARKER_ID,
    kind: 'car',
    name: 'My car',
    isSelected,
  };
}

/** "Near Lot B" */
export function describeCarLocation(venue: Venue, pin: CarPin): string {
  const point = toCarDestination(venue, pin);
  const lots = venue.pois.filter((poi) => poi.type === 'parking');
  return (
    describePosition(lots, point) ?? describePosition(venue.pois, point) ?? 'Pinned on the map'
  );
}

/** "Level 2 · Row 14", or empty. */
export function describeCarDetails({ level, note }: CarPin): string {
  return joinFacts(level && (/^level/i.test(level) ? level : `Level ${level}`), note);
}

// The server refuses NUL and overlong text, and a refused pin would never sync.
function normalizeText(text: string, maxLength: number): string | null {
  return text.replaceAll('\0', '').slice(0, maxLength).trim() || null;
}
