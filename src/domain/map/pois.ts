import type { Walk } from '@/domain/routing';
import type { Poi, Venue, VenueStatus } from '@/types/map';

import type { SceneMarker } from './scene';

export type PoiType = Poi['type'];

export interface PoiWithStatus extends Poi {
  open: boolean;
  full: boolean;
}

export const POI_TYPE_NAMES: Record<PoiType, { singular: string; plural: string }> = {
  restroom: { singular: 'restroom', plural: 'Restrooms' },
  concession: { singular: 'concession stand', plural: 'Concessions' },
  atm: { singular: 'ATM', plural: 'ATMs' },
  wager_window: { singular: 'wagering window', plural: 'Wagering windows' },
  parking: { singular: 'parking lot', plural: 'Parking' },
  landmark: { singular: 'landmark', plural: 'Landmarks' },
  seat_section: { singular: 'section', plural: 'Sections' },
  gate: { singular: 'gate', plural: 'Gates' },
};

/** Without `status`, as on a first start offline, every POI counts as open. */
export function applyStatus(venue: Venue, status: VenueStatus | undefined): PoiWithStatus[] {
  return venue.pois.map((poi) => ({
    ...poi,
    // Staff can retitle a landmark after the import.
    name: venue.landmarks.find(({ poiId }) => poiId === poi.id)?.title ?? poi.name,
    open: !status?.closedPoiIds.includes(poi.id),
    full: status?.fullPoiIds.includes(poi.id) ?? false,
  }));
}

export function isAvailable(poi: PoiWithStatus): boolean {
  return poi.open && !poi.full;
}

/** "Level 1 · Accessible · Family" */
export function describePoi(poi: Poi): string {
  if (poi.type === 'parking') return poi.description ?? POI_TYPE_NAMES.parking.plural;
  const facts = [`Level ${poi.level}`];
  if (poi.type === 'restroom' || !poi.accessible) {
    facts.push(poi.accessible ? 'Accessible' : 'Not accessible');
  }
  if (poi.family) facts.push('Family');
  if (poi.description) facts.push(poi.description);
  return facts.join(' · ');
}

/** Every word of `searchText` must occur in the POI's name, type or description. */
export function matchesSearch(poi: Poi, searchText: string): boolean {
  const { singular, plural } = POI_TYPE_NAMES[poi.type];
  const details = poi.accessible ? describePoi(poi) : (poi.description ?? '');
  const text = normalizeText([poi.name, singular, plural, details].join(' '));
  return normalizeText(searchText)
    .split(/\s+/)
    .every((word) => text.includes(word));
}

/** Shortest walk first. POIs without a walk follow, by name. */
export function sortByWalk<Item extends Poi>(
  pois: Item[],
  walks: ReadonlyMap<string, Walk>,
): Item[] {
  const getMeters = (poi: Poi): number => walks.get(poi.id)?.meters ?? Number.MAX_SAFE_INTEGER;
  return [...pois].sort(
    (first, second) => getMeters(first) - getMeters(second) || (first.name < second.name ? -1 : 1),
  );
}

export function toPoiMarker(poi: PoiWithStatus, isSelected = false): SceneMarker {
  const { id, type, name, lat, lng, level } = poi;
  // Visitors choose a lot by its name, and all lots have the same icon.
  const isAlwaysNamed = type === 'parking';
  return {
    id,
    kind: type,
    name,
    lat,
    lng,
    level,
    isClosed: !isAvailable(poi),
    isSelected,
    isAlwaysNamed,
  };
}

/** Lower case, without accents or apostrophes. */
function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
}
