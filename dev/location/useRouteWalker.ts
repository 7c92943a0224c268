import { useEffect } from 'react';
import { getDistanceMeters, interpolatePoint, type LatLng } from '@/domain/routing';
import { drawnRouteStore } from './recordRoute';
import { FIX_INTERVAL_MS, moveSimulatedPosition } from './simulatedLocation';

// Several times walking speed.
const STRIDE_METERS = 5;

/** Moves the simulated position along the drawn route. It waits at a level change. */
export function useRouteWalker(isWalking: boolean): void {
  useEffect(() => {
    if (!isWalking) return undefined;
    const timer = setInterval(() => {
      const point = getPointAhead(drawnRouteStore.getState().points, STRIDE_METERS);
      if (point) moveSimulatedPosition(point);
    }, FIX_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isWalking]);
}

function getPointAhead([start, ...rest]: LatLng[], meters: number): LatLng | undefined {
  const [end] = rest;
  if (!start || !end) return start;
  const legMeters = getDistanceMeters(start, end);
  return legMeters > meters
    ? interpolatePoint(start, end, meters / legMeters)
    : getPointAhead(rest, meters - legMeters);
}
