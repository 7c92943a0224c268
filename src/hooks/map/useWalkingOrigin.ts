import { useCallback, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { isEventToday } from '@/domain/events';
import { chooseOrigin, getMetersAway, type WalkingOrigin } from '@/domain/map/origin';
import type { LevelPoint, PositionFix } from '@/domain/routing';
import { useDependencies } from '@/hooks/useDependencies';
import { useNow } from '@/hooks/useNow';
import { useMySeat } from './useMySeat';
import { useCurrentLevel, usePosition, usePositionSelector } from './usePosition';
import { useVenueMap } from './useVenue';

interface WalkingOriginState {
  origin: WalkingOrigin | null;
  /** `origin` unless it is the seat: a guess that suits a walking time, but not directions. */
  knownOrigin: WalkingOrigin | null;
  /** The distance to the venue when the visitor is far from it, else null. */
  metersAway: number | null;
}

/**
 * Where walks start: the position at the venue, else a picked point, else today's seat.
 * Re-renders the caller on each fix.
 */
export function useWalkingOrigin(): WalkingOriginState {
  const resolveOrigin = useOriginResolver();
  const { position } = usePosition();
  return useMemo(() => resolveOrigin(position), [position, resolveOrigin]);
}

/** Re-renders the caller only when the result of `select` changes, by shallow comparison. */
export function useOriginSelector<Value>(select: (state: WalkingOriginState) => Value): Value {
  const resolveOrigin = useOriginResolver();
  return usePositionSelector((position) => select(resolveOrigin(position)));
}

export function usePickOrigin(): (point: LevelPoint) => void {
  const { positionStore } = useDependencies().stores;
  const { confirmLevel } = useCurrentLevel();
  return ({ lat, lng, level }) => {
    positionStore.setState({ pickedPoint: { lat, lng, level } });
    confirmLevel(level);
  };
}

function useOriginResolver(): (position: PositionFix | null) => WalkingOriginState {
  const { positionStore } = useDependencies().stores;
  const venue = useVenueMap();
  const pickedPoint = useStore(positionStore, (state) => state.pickedPoint);
  const mySeat = useMySeat();
  const nowMs = useNow();
  const seat = mySeat && isEventToday(mySeat.ticket.event, nowMs) ? mySeat.poi : null;
  const resolveOrigin = useCallback(
    (position: PositionFix | null) => {
      const origin = chooseOrigin(venue, { position, pickedPoint, seat });
      const knownOrigin = origin?.source === 'seat' ? null : origin;
      return { origin, knownOrigin, metersAway: getMetersAway(venue, position) };
    },
    [pickedPoint, seat, venue],
  );

  // Otherwise the next poor fix would move the origin back to a point that was left long ago.
  const isPickSuperseded = usePositionSelector(
    (position) => pickedPoint !== null && resolveOrigin(position).origin?.source === 'position',
  );
  useEffect(() => {
    if (isPickSuperseded) positionStore.setState({ pickedPoint: null });
  }, [isPickSuperseded, positionStore]);

  return resolveOrigin;
}
