import { VENUE_SNAPSHOT } from '@/constants/venueSnapshot';
import type { Poi, VenueStatus } from '@/types/map';

export function getSamplePoi(poiId: string): Poi {
  const poi = VENUE_SNAPSHOT.pois.find(({ id }) => id === poiId);
  if (!poi) throw new Error(`The sample venue has no POI "${poiId}"`);
  return poi;
}

export function createVenueStatus(values: Partial<VenueStatus> = {}): VenueStatus {
  return {
    venueVersion: VENUE_SNAPSHOT.version,
    closedPoiIds: [],
    fullPoiIds: [],
    closedPathIds: [],
    ...values,
  };
}
