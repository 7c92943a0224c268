import { useMemo } from 'react';
import { rankByWalk, type Walk } from '@/domain/routing';
import { useRoutingGraph } from './useRoutingGraph';
import { useVenueMap } from './useVenue';
import { useWalkingOrigin } from './useWalkingOrigin';

/**
 * The walk from the walking origin to each POI, by POI id. A POI without a route has no entry,
 * and without an origin the map is empty.
 */
export function useWalks(): ReadonlyMap<string, Walk> {
  const venue = useVenueMap();
  const graph = useRoutingGraph();
  const { origin } = useWalkingOrigin();
  return useMemo(() => {
    const rankedPois = origin ? rankByWalk(graph, origin, venue.pois) : [];
    return new Map(rankedPois.flatMap(({ poi, walk }) => (walk ? [[poi.id, walk] as const] : [])));
  }, [graph, origin, venue]);
}
