import { type QueryClient, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { MINUTE_MS, SECOND_MS } from '@/constants/time';
import { useDependencies } from '@/hooks/useDependencies';
import { usePolling } from '@/hooks/usePolling';
import { getRaceCalendar, getRaceCard, getRaceDate } from '@/services/races.service';
import type { RaceCalendar, RaceCard } from '@/types/racing';

const RACE_CARD_QUERY_KEY = ['raceCard'];
const LIVE_POLL_INTERVAL_MS = 10 * SECOND_MS;
const CALENDAR_POLL_INTERVAL_MS = 5 * MINUTE_MS;

/** A card's query, or the query that must succeed before the card's date is known. */
export type RaceCardQuery = Pick<
  UseQueryResult,
  'dataUpdatedAt' | 'error' | 'isError' | 'isFetchedAfterMount' | 'isFetching'
> & {
  data: RaceCard | undefined;
  refetch: () => Promise<unknown>;
};

export function useRaceCalendarQuery(): UseQueryResult<RaceCalendar> {
  const { api } = useDependencies();
  return useQuery({
    queryKey: ['raceCalendar'],
    queryFn: () => getRaceCalendar(api),
    refetchInterval: usePolling(CALENDAR_POLL_INTERVAL_MS),
    meta: { isPersisted: true },
  });
}

/** One response holds a whole day, so every race of a loaded card is readable offline. */
function useCardQuery(
  date: string | undefined,
  dateQuery: UseQueryResult,
  pollIntervalMs: number,
): RaceCardQuery {
  const { api } = useDependencies();
  const cardQuery = useQuery({
    queryKey: [...RACE_CARD_QUERY_KEY, date],
    queryFn: date ? () => getRaceCard(api, date) : skipToken,
    staleTime: pollIntervalMs / 2,
    refetchInterval: usePolling(pollIntervalMs),
    meta: { isPersisted: true },
  });
  return date ? cardQuery : { ...dateQuery, data: undefined };
}

/** The card of `date`, or the current card. */
export function useRaceCardQuery(
  date?: string,
  pollIntervalMs: number = LIVE_POLL_INTERVAL_MS,
): RaceCardQuery {
  const calendarQuery = useRaceCalendarQuery();
  return useCardQuery(date ?? calendarQuery.data?.currentDate, calendarQuery, pollIntervalMs);
}

/** The card that holds `raceId`. */
export function useContainingCardQuery(raceId: string): RaceCardQuery {
  const { api, queryClient } = useDependencies();
  const dateQuery = useQuery({
    queryKey: ['raceDate', raceId],
    queryFn: () => getRaceDate(api, raceId),
    initialData: () => findCachedDate(queryClient, raceId),
    gcTime: 0,
  });
  return useCardQuery(dateQuery.data, dateQuery, LIVE_POLL_INTERVAL_MS);
}

function findCachedDate(queryClient: QueryClient, raceId: string): string | undefined {
  return queryClient
    .getQueriesData<RaceCard>({ queryKey: RACE_CARD_QUERY_KEY })
    .flatMap(([, card]) => card?.items ?? [])
    .find(({ id }) => id === raceId)?.date;
}
