import { SECOND_MS } from '@/constants/time';
import { findNextRace, getMinutesToPost } from '@/domain/racing/raceTiming';
import { useNow } from '@/hooks/useNow';
import type { Race } from '@/types/racing';
import { useRaceCardQuery } from './useRaceQueries';

const POLL_INTERVAL_MS = 30 * SECOND_MS;

interface NextRace {
  race: Race;
  minutesToPost: number;
}

/** The first upcoming race of the current card, which can be days away. */
export function useNextRace(): NextRace | undefined {
  const nowMs = useNow();
  const { data: card } = useRaceCardQuery(undefined, POLL_INTERVAL_MS);
  const race = card && findNextRace(card.items, nowMs);
  return race && { race, minutesToPost: getMinutesToPost(race, nowMs) };
}
