import type { Venue, VenueStatus } from '@/types/map';
import type { ApiClient } from './apiClient';

const NOT_MODIFIED_STATUS = 304;
// The map is far larger than any other response.
const VENUE_TIMEOUT_MS = 60_000;

/** Resolves with `currentVenue` when the server has the same version. */
export async function getVenue(api: ApiClient, currentVenue: Venue): Promise<Venue> {
  const response = await api.get<Venue>('/venue', {
    headers: { 'If-None-Match': `W/"${currentVenue.version}"` },
    timeout: VENUE_TIMEOUT_MS,
    validateStatus: (status) => status === 200 || status === NOT_MODIFIED_STATUS,
  });
  return response.status === NOT_MODIFIED_STATUS ? currentVenue : response.data;
}

export async function getVenueStatus(api: ApiClient): Promise<VenueStatus> {
  return (await api.get<VenueStatus>('/venue/status')).data;
}
