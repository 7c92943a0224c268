import { queryOptions, useSuspenseQuery } from '@tanstack/react-query';
import { api, getData } from '../api/api';
import type { Schemas } from '../api/types';

const venueSettingsQuery = queryOptions({
  queryKey: ['venueSettings'],
  queryFn: () => getData(api.GET('/venue/settings')),
  staleTime: 60_000,
});

export function useVenueSettings(): Schemas['VenueSettings'] {
  return useSuspenseQuery(venueSettingsQuery).data;
}
