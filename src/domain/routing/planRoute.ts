import { buildGraph, type RoutingGraph } from './graph';
import { getMetersFromVenue, isFarFromVenue } from './position';
import { findRoutePoints, getTotalMeters } from './routePoints';
import { buildSteps } from './steps';
import type { Destination, LevelPoint, Route } from './types';
import { createWalk } from './walk';

export type RouteResult =
  | { status: 'found'; route: Route }
  | { status: 'far_from_venue'; metersFromVenue: number }
  /** A route exists, but only over an edge that "Accessible only" drops. */
  | { status: 'no_step_free_route' }
  | { status: 'no_route' };

export function planRoute(
  graph: RoutingGraph,
  origin: LevelPoint,
  destination: Destination,
): RouteResult {
  const { network, restrictions } = graph;
  if (isFarFromVenue(network, origin)) {
    return { status: 'far_from_venue', metersFromVenue: getMetersFromVenue(network, origin) };
  }

  const points = findRoutePoints(graph, origin, destination);
  if (points) {
    const steps = buildSteps(points, destination, network.pois);
    const route = { ...createWalk(getTotalMeters(points)), destination, points, steps };
    return { status: 'found', route };
  }

  if (!restrictions.accessibleOnly) return { status: 'no_route' };
  const graphWithStairs = buildGraph(network, { ...restrictions, accessibleOnly: false });
  const hasRouteWithStairs = findRoutePoints(graphWithStairs, origin, destination) !== null;
  return { status: hasRouteWithStairs ? 'no_step_free_route' : 'no_route' };
}
