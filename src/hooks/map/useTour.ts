import { useStore } from 'zustand';
import { changeValue } from '@/domain/map/syncedValue';
import { useUser } from '@/hooks/account/useSession';
import { useDependencies } from '@/hooks/useDependencies';
import { GUEST_ACCOUNT_ID } from '@/stores/tourStore';
import type { Landmark } from '@/types/map';
import { useVenue } from './useVenue';

export interface TourStop extends Landmark {
  /** From 1. */
  stopNumber: number;
  isVisited: boolean;
  isOpen: boolean;
}

interface Tour {
  stops: TourStop[];
  visitedCount: number;
  /** The first unvisited stop that is open. */
  nextStop: TourStop | undefined;
  /** False while a change has not reached the server. */
  isSynced: boolean;
  setVisited: (poiId: string, isVisited: boolean) => void;
}

export function useTour(): Tour {
  const { tourStore, clockStore } = useDependencies().stores;
  const { venue, pois } = useVenue();
  const accountId = useUser()?.id ?? GUEST_ACCOUNT_ID;
  const visits = useStore(tourStore, (state) => state.visitsByAccountId[accountId]);
  const stops = venue.landmarks.map((landmark, index) => ({
    ...landmark,
    stopNumber: index + 1,
    isVisited: visits?.[landmark.poiId]?.value ?? false,
    isOpen: pois.some(({ id, open }) => id === landmark.poiId && open),
  }));

  return {
    stops,
    visitedCount: stops.filter((stop) => stop.isVisited).length,
    nextStop: stops.find((stop) => stop.isOpen && !stop.isVisited),
    isSynced: Object.values(visits ?? {}).every((visit) => visit.isSynced),
    setVisited: (poiId, isVisited) => {
      const nowMs = clockStore.getState().getServerTimeMs();
      tourStore
        .getState()
        .updateVisit(accountId, poiId, (visit) => changeValue(visit, isVisited, nowMs));
    },
  };
}
