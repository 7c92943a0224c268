import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { getGroundLevel, resolveLevel } from '@/domain/map/levels';
import { describePosition, isAccuracyPoor, type PositionFix } from '@/domain/routing';
import { useIsScreenVisible } from '@/hooks/useAppStatus';
import { useDependencies } from '@/hooks/useDependencies';
import { useLocationPermission } from './useLocationPermission';
import { useVenue } from './useVenue';

interface PositionState {
  /** Null without the permission or a fix. */
  position: PositionFix | null;
  /** True while a first fix can still be expected. */
  isLocating: boolean;
  /** The level that the visitor is on, also without a position. */
  level: number;
  confirmLevel: (level: number) => void;
}

/** Watches the position while the screen is visible. It never shows the permission prompt. */
export function usePosition(): PositionState {
  const { positionStore, walkingStore } = useDependencies().stores;
  const { venue } = useVenue();
  const { permission } = useLocationPermission();
  const isGranted = permission === 'granted';
  const isWatching = useIsScreenVisible() && isGranted;
  const fix = useStore(positionStore, (state) => (isWatching ? state.fix : null));
  const hasTimedOut = useStore(positionStore, (state) => state.hasTimedOut);
  const confirmedLevel = useStore(walkingStore, (state) => state.confirmedLevel);

  useEffect(
    () => (isWatching ? positionStore.getState().watchPosition() : undefined),
    [isWatching, positionStore],
  );

  const level =
    fix && !isAccuracyPoor(fix.accuracyMeters)
      ? resolveLevel(venue, fix, confirmedLevel)
      : (venue.levels.find((venueLevel) => venueLevel === confirmedLevel) ?? getGroundLevel(venue));
  // Without this, walking back into the grandstand would restore the floor that was left.
  useEffect(() => {
    if (fix && level !== confirmedLevel) walkingStore.setState({ confirmedLevel: level });
  }, [confirmedLevel, fix, level, walkingStore]);

  return {
    position: useMemo(() => fix && { ...fix, level }, [fix, level]),
    isLocating: permission === undefined || (isGranted && !fix && !hasTimedOut),
    level,
    confirmLevel: (newLevel) => walkingStore.setState({ confirmedLevel: newLevel }),
  };
}

/** "Near Paddock Grill, Level 1", or null without a position or away from the venue. */
export function usePositionDescription(): string | null {
  const { pois } = useVenue();
  const { position } = usePosition();
  return position && describePosition(pois, position);
}
