import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { STALE_TIME_MS } from '@/constants/time';
import { hasEventEnded } from '@/domain/events';
import { useDependencies } from '@/hooks/useDependencies';
import { useNow } from '@/hooks/useNow';
import { getEvent, listEvents } from '@/services/events.service';
import type { VenueEvent } from '@/types/events';

export const EVENTS_QUERY_KEY = ['events'];

export function useEventsQuery(): UseQueryResult<VenueEvent[]> {
  const { api } = useDependencies();
  const nowMs = useNow();
  return useQuery({
    queryKey: EVENTS_QUERY_KEY,
    queryFn: () => listEvents(api),
    // A cached list can hold events that have ended since.
    select: (events) => events.filter((event) => !hasEventEnded(event, nowMs)),
    meta: { isPersisted: true },
  });
}

export function useEventQuery(eventId: string): UseQueryResult<VenueEvent> {
  const { api, queryClient } = useDependencies();
  const listState = queryClient.getQueryState<VenueEvent[]>(EVENTS_QUERY_KEY);
  return useQuery({
    queryKey: [...EVENTS_QUERY_KEY, eventId],
    queryFn: () => getEvent(api, eventId),
    initialData: listState?.data?.find(({ id }) => id === eventId),
    initialDataUpdatedAt: listState?.dataUpdatedAt,
    staleTime: STALE_TIME_MS.live,
  });
}
