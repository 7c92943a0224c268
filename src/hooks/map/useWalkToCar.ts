import { useMemo } from 'react';
import { toCarDestination } from '@/domain/map/carPin';
import { planRoute, type Walk } from '@/domain/routing';
import type { CarPin } from '@/types/map';
import { useRoutingGraph } from './useRoutingGraph';
import { useVenueMap } from './useVenue';
import { useWalkingOrigin } from './useWalkingOrigin';

export function useWalkToCar(pin: CarPin): Walk | undefined {
  const venue = useVenueMap();
  const graph = useRoutingGraph();
  const { knownOrigin: origin } = useWalkingOrigin();
  return useMemo(() => {
    if (!origin) return undefined;
    const result = planRoute(graph, origin, toCarDestination(venue, pin));
    return result.status === 'found' ? result.route : undefined;
  }, [graph, origin, pin, venue]);
}
