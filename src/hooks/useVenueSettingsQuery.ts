import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { STALE_TIME_MS } from '@/constants/time';
import { getVenueSettings } from '@/services/venueSettings.service';
import type { VenueSettings } from '@/types/api';
import { useDependencies } from './useDependencies';

export function useVenueSettingsQuery(): UseQueryResult<VenueSettings> {
  const { api } = useDependencies();
  return useQuery({
    queryKey: ['venueSettings'],
    queryFn: () => getVenueSettings(api),
    staleTime: STALE_TIME_MS.long,
    meta: { isPersisted: true },
  });
}
