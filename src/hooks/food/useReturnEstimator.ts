import { useMemo } from 'react';
import { SECOND_MS } from '@/constants/time';
import { estimateReturn, type ReturnEstimate } from '@/domain/food/stands';
import { rankByWalk, type Walk } from '@/domain/routing';
import { useMySeat } from '@/hooks/map/useMySeat';
import { useRoutingGraph } from '@/hooks/map/useRoutingGraph';
import { useVenue } from '@/hooks/map/useVenue';
import { useWalkingOrigin } from '@/hooks/map/useWalkingOrigin';
import { useNextRace } from '@/hooks/racing/useNextRace';
import { useNow } from '@/hooks/useNow';
import type { Stand } from '@/types/food';

const UPDATE_INTERVAL_MS = 15 * SECOND_MS;

type ReturnEstimator = (stand: Stand, walkToStand: Walk | undefined) => ReturnEstimate | null;

/** Estimates only for a visitor who has a seat on the day of the next race and is not far away. */
export function useReturnEstimator(): ReturnEstimator {
  const { venue } = useVenue();
  const graph = useRoutingGraph();
  const seat = useMySeat();
  const { metersAway } = useWalkingOrigin();
  const race = useNextRace()?.race;
  const nowMs = useNow(UPDATE_INTERVAL_MS);

  const seatPoi = seat?.poi;
  const seatWalks = useMemo(
    () => (seatPoi ? rankByWalk(graph, seatPoi, venue.pois) : []),
    [graph, seatPoi, venue],
  );
  const hasSeatOnRaceDay =
    seat && race && seat.ticket.event.gatesOpenAt.slice(0, 10) <= race.postTime.slice(0, 10);

  return (stand, walkToStand) => {
    if (!hasSeatOnRaceDay || metersAway !== null) return null;
    const walkToSeat = seatWalks.find(({ poi }) => poi.id === stand.id)?.walk ?? undefined;
    return estimateReturn({ stand, walkToStand, walkToSeat, race, nowMs });
  };
}
