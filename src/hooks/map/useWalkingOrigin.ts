import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { isEventToday } from '@/domain/events';
import { chooseOrigin, getMetersAway, type WalkingOrigin } from '@/domain/map/origin';
import type { LevelPoint } from '@/domain/routing';
import { useDependencies } from '@/hooks/useDependencies';
import { useNow } from '@/hooks/useNow';
import { useMySeat } from './useMySeat';
import { usePosition } from './usePosition';
import { useVenueMap } from './useVenue';

interface WalkingOriginState {
  origin: WalkingOrigin | null;
  /** `origin` unless it is the seat: a guess that suits a walking time, but not directions. */
  knownOrigin: WalkingOrigin | null;
  /** The distance to the venue when the visitor is far from it, else null. */
  metersAway: number | null;
  pickOrigin: (point: LevelPoint) => void;
}

/** Where walks start: the position at the venue, else a picked point, else today's seat. */
export function useWalkingOrigin(): WalkingOriginState {
  const { positionStore } = useDependencies().stores;
  const venue = useVenueMap();
  const { position, confirmLevel } = usePosition();
  const pickedPoint = useStore(positionStore, (state) => state.pickedPoint);
  const mySeat = useMySeat();
  const nowMs = useNow();
  const seat = mySeat && isEventToday(mySeat.ticket.event, nowMs) ? mySeat.poi : null;
  const origin = useMemo(
    () => chooseOrigin(venue, { position, pickedPoint, seat }),
    [pickedPoint, position, seat, venue],
  );

  // Otherwise the next poor fix would move the origin back to a point that was left long ago.
  const isPickSuperseded = pickedPoint !== null && origin?.source === 'position';
  useEffect(() => {
    if (isPickSuperseded) positionStore.setState({ pickedPoint: null });
  }, [isPickSuperseded, positionStore]);

  return {
    origin,
    knownOrigin: origin?.source === 'seat' ? null : origin,
    metersAway: useMemo(() => getMetersAway(venue, position), [position, venue]),
    pickOrigin: ({ lat, lng, level }) => {
      positionStore.setState({ pickedPoint: { lat, lng, level } });
      confirmLevel(level);
    },
  };
}
