import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { SECOND_MS } from '@/constants/time';
import { VENUE_SNAPSHOT } from '@/constants/venueSnapshot';
import type { AppDependencies } from '@/createAppDependencies';
import { applyStatus, type PoiWithStatus } from '@/domain/map/pois';
import { useDependencies } from '@/hooks/useDependencies';
import { usePolling } from '@/hooks/usePolling';
import { getVenue, getVenueStatus } from '@/services/venue.service';
import type { Venue, VenueStatus } from '@/types/map';

const STATUS_POLL_INTERVAL_MS = 30 * SECOND_MS;
const VENUE_QUERY_KEY = ['venue'];
const NO_CLOSED_PATH_IDS: string[] = [];

interface VenueDownload {
  venue: Venue;
  /** An app update that brings another snapshot supersedes this download. */
  snapshotVersion: string;
}

interface VenueData {
  venue: Venue;
  pois: PoiWithStatus[];
  closedPathIds: string[];
  statusQuery: UseQueryResult<VenueStatus>;
}

/** The map with its statuses, which are polled while the screen is visible. */
export function useVenue(): VenueData {
  const statusQuery = useVenueStatusQuery(STATUS_POLL_INTERVAL_MS);
  const venue = useVenueMap();
  const status = statusQuery.data;
  const pois = useMemo(() => applyStatus(venue, status), [venue, status]);
  return { venue, pois, closedPathIds: status?.closedPathIds ?? NO_CLOSED_PATH_IDS, statusQuery };
}

/** Always has data: the downloaded map, else the bundled one. */
export function useVenueMap(): Venue {
  return selectVenue(useQuery({ ...createVenueQuery(useDependencies()), enabled: false }).data);
}

/** Also downloads the map, but only when the status names a version that the phone lacks. */
export function useVenueStatusQuery(pollIntervalMs?: number): UseQueryResult<VenueStatus> {
  const dependencies = useDependencies();
  return useQuery({
    queryKey: ['venueStatus'],
    queryFn: async () => {
      const status = await getVenueStatus(dependencies.api);
      if (status.venueVersion !== getCurrentVenue(dependencies).version) {
        void dependencies.queryClient.prefetchQuery(createVenueQuery(dependencies));
      }
      return status;
    },
    refetchInterval: usePolling(pollIntervalMs),
    meta: { isPersisted: true },
  });
}

function createVenueQuery(dependencies: AppDependencies): UseQueryOptions<VenueDownload> {
  return {
    queryKey: VENUE_QUERY_KEY,
    queryFn: async () => ({
      venue: await getVenue(dependencies.api, getCurrentVenue(dependencies)),
      snapshotVersion: VENUE_SNAPSHOT.version,
    }),
    staleTime: 0,
    meta: { isPersisted: true },
  };
}

function getCurrentVenue({ queryClient }: AppDependencies): Venue {
  return selectVenue(queryClient.getQueryData<VenueDownload>(VENUE_QUERY_KEY));
}

function selectVenue(download: VenueDownload | undefined): Venue {
  return download?.snapshotVersion === VENUE_SNAPSHOT.version ? download.venue : VENUE_SNAPSHOT;
}
