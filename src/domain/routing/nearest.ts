import { getItem } from './getItem';
import type { RoutingGraph } from './graph';
import { getMetersFromVenue, isFarFromVenue } from './position';
import { searchGraph, type SearchResult } from './search';
import { findSnaps, getSnapEndpoints } from './snap';
import type { LevelPoint, Walk } from './types';
import { createWalk } from './walk';

interface NetworkPoi {
  nodeId: string;
}

interface NearestCandidate extends NetworkPoi {
  open: boolean;
  /** Whether the facility itself is accessible, whatever the route to it. */
  accessible: boolean;
}

interface RankedPoi<Poi> {
  poi: Poi;
  /** `null` when there is no route, or the origin is far from the venue. */
  walk: Walk | null;
}

export type NearestResult<Poi> =
  | { status: 'found'; poi: Poi; walk: Walk }
  | { status: 'far_from_venue'; metersFromVenue: number }
  | { status: 'all_closed' }
  /** Some are open, but "Accessible only" is on and none is accessible with a step-free route. */
  | { status: 'no_step_free_route' }
  | { status: 'no_route' };

/** The open candidate with the shortest walk. The caller filters `candidates` by type. */
export function findNearest<Poi extends NearestCandidate>(
  graph: RoutingGraph,
  origin: LevelPoint,
  candidates: readonly Poi[],
): NearestResult<Poi> {
  const { network, restrictions } = graph;
  if (isFarFromVenue(network, origin)) {
    return { status: 'far_from_venue', metersFromVenue: getMetersFromVenue(network, origin) };
  }
  const openPois = candidates.filter((poi) => poi.open);
  if (openPois.length === 0) return { status: 'all_closed' };

  const usablePois = openPois.filter((poi) => poi.accessible || !restrictions.accessibleOnly);
  const { reachedTargets, meters } = searchPois(graph, origin, usablePois, 1);
  const [node] = reachedTargets;
  const poi = usablePois.find(({ nodeId }) => nodeId === node?.id);
  if (node && poi) return { status: 'found', poi, walk: createWalk(getItem(meters, node.index)) };
  return { status: restrictions.accessibleOnly ? 'no_step_free_route' : 'no_route' };
}

/** Every POI, open or not, shortest walk first. Those without a walk come last, in input order. */
export function rankByWalk<Poi extends NetworkPoi>(
  graph: RoutingGraph,
  origin: LevelPoint,
  pois: readonly Poi[],
): RankedPoi<Poi>[] {
  if (isFarFromVenue(graph.network, origin)) return pois.map((poi) => ({ poi, walk: null }));

  const { reachedTargets, meters } = searchPois(graph, origin, pois, Infinity);
  const reachedNodeIds = new Set(reachedTargets.map((node) => node.id));
  const reachablePois = reachedTargets.flatMap((node) =>
    pois
      .filter((poi) => poi.nodeId === node.id)
      .map((poi) => ({ poi, walk: createWalk(getItem(meters, node.index)) })),
  );
  const unreachablePois = pois.filter((poi) => !reachedNodeIds.has(poi.nodeId));
  return [...reachablePois, ...unreachablePois.map((poi) => ({ poi, walk: null }))];
}

function searchPois(
  graph: RoutingGraph,
  origin: LevelPoint,
  pois: readonly NetworkPoi[],
  targetLimit: number,
): SearchResult {
  return searchGraph(graph, {
    sources: findSnaps(graph, origin).flatMap(getSnapEndpoints),
    targets: pois.flatMap((poi) => graph.nodeById.get(poi.nodeId) ?? []),
    targetLimit,
  });
}
