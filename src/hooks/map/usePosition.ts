import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { LocationFix } from '@/adapters/location';
import { getGroundLevel, resolveLevel } from '@/domain/map/levels';
import { describePosition, isAccuracyPoor, type PositionFix } from '@/domain/routing';
import { useIsScreenVisible } from '@/hooks/useAppStatus';
import { useDependencies } from '@/hooks/useDependencies';
import { useLocationPermission } from './useLocationPermission';
import { useVenue, useVenueMap } from './useVenue';

interface PositionState {
  /** Null without the permission or a fix. */
  position: PositionFix | null;
  /** True while a first fix can still be expected. */
  isLocating: boolean;
}

interface CurrentLevel {
  /** The level that the visitor is on, also without a position. */
  level: number;
  confirmLevel: (level: number) => void;
}

/** Watches the position while the screen is visible. It never shows the permission prompt. */
function useFix<Value>(select: (fix: LocationFix | null) => Value): Value {
  const { positionStore } = useDependencies().stores;
  const { permission } = useLocationPermission();
  const isWatching = useIsScreenVisible() && permission === 'granted';

  useEffect(
    () => (isWatching ? positionStore.getState().watchPosition() : undefined),
    [isWatching, positionStore],
  );

  return useStore(positionStore, (state) => select(isWatching ? state.fix : null));
}

export function useCurrentLevel(): CurrentLevel {
  const { walkingStore } = useDependencies().stores;
  const venue = useVenueMap();
  const confirmedLevel = useStore(walkingStore, (state) => state.confirmedLevel);
  const knownLevel =
    venue.levels.find((level) => level === confirmedLevel) ?? getGroundLevel(venue);
  const fixLevel = useFix((fix) => {
    if (!fix) return null;
    return isAccuracyPoor(fix.accuracyMeters)
      ? knownLevel
      : resolveLevel(venue, fix, confirmedLevel);
  });

  // Without this, walking back into the grandstand would restore the floor that was left.
  useEffect(() => {
    if (fixLevel !== null && fixLevel !== confirmedLevel) {
      walkingStore.setState({ confirmedLevel: fixLevel });
    }
  }, [confirmedLevel, fixLevel, walkingStore]);

  return {
    level: fixLevel ?? knownLevel,
    confirmLevel: (level) => walkingStore.setState({ confirmedLevel: level }),
  };
}

/** Re-renders the caller on each fix. */
export function usePosition(): PositionState {
  const { positionStore } = useDependencies().stores;
  const { permission } = useLocationPermission();
  const { level } = useCurrentLevel();
  const fix = useFix((currentFix) => currentFix);
  const hasTimedOut = useStore(positionStore, (state) => state.hasTimedOut);
  return {
    position: useMemo(() => fix && { ...fix, level }, [fix, level]),
    isLocating: permission === undefined || (permission === 'granted' && !fix && !hasTimedOut),
  };
}

/** Re-renders the caller only when the result of `select` changes, by shallow comparison. */
export function usePositionSelector<Value>(select: (position: PositionFix | null) => Value): Value {
  const { level } = useCurrentLevel();
  return useFix(useShallow((fix) => select(fix && { ...fix, level })));
}

/** "Near Paddock Grill, Level 1", or null without a position or away from the venue. */
export function usePositionDescription(): string | null {
  const { pois } = useVenue();
  return usePositionSelector((position) => position && describePosition(pois, position));
}
