import { MINUTE_MS } from '@/constants/time';
import { getVisitPhase, type VisitPhase } from '@/domain/visitPhase';
import { useEventsQuery } from '@/hooks/events/useEventQueries';
import { useRaceCardQuery } from '@/hooks/racing/useRaceQueries';
import { useTicketsQuery } from '@/hooks/tickets/useTicketsQuery';
import { useNow } from '@/hooks/useNow';

/** Undefined until the events are known. */
export function useVisitPhase(): VisitPhase | undefined {
  const { data: events } = useEventsQuery();
  const { data: tickets = [] } = useTicketsQuery();
  const { data: card } = useRaceCardQuery(undefined, MINUTE_MS);
  const nowMs = useNow();
  if (!events) return undefined;
  return getVisitPhase([...events, ...tickets.map(({ event }) => event)], card, nowMs);
}
