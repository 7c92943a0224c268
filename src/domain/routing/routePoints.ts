import { getDistanceMeters } from './geometry';
import { getItem } from './getItem';
import type { GraphNode, RoutingGraph } from './graph';
import { getEdgesTo, searchGraph } from './search';
import { findSnaps, getSnapEndpoints, getSnapPoint, type Snap } from './snap';
import type { Destination, LevelPoint, NamedPath, RoutePoint } from './types';

// A shorter leg has no meaningful bearing, so its end point is merged into the previous one.
const MIN_LEG_METERS = 0.2;

/** The shortest walk from `origin` to `destination`, or `null` when the graph has none. */
export function findRoutePoints(
  graph: RoutingGraph,
  origin: LevelPoint,
  destination: Destination,
): RoutePoint[] | null {
  const startSnaps = findSnaps(graph, origin);
  const destinationNode = destination.nodeId && graph.nodeById.get(destination.nodeId);
  const points = destinationNode
    ? findPointsToNode(graph, startSnaps, destinationNode)
    : findPointsToLocation(graph, startSnaps, origin, destination);
  return points && removeShortLegs([createPoint(origin, 0), ...points]);
}

function findPointsToNode(
  graph: RoutingGraph,
  startSnaps: Snap[],
  target: GraphNode,
): RoutePoint[] | null {
  const start = startSnaps.find((snap) => snap.edge.from.componentId === target.componentId);
  return start ? findNetworkPoints(graph, start, target) : null;
}

function findPointsToLocation(
  graph: RoutingGraph,
  startSnaps: Snap[],
  origin: LevelPoint,
  destination: LevelPoint,
): RoutePoint[] | null {
  const endSnaps = findSnaps(graph, destination);
  for (const start of startSnaps) {
    const end = endSnaps.find((snap) => snap.edge.from.componentId === start.edge.from.componentId);
    if (!end) continue;

    // Between two cars in a lot, walking straight is shorter than reaching a path and leaving it.
    const directMeters = getDistanceMeters(origin, destination);
    const offPathMeters = start.distanceMeters + end.distanceMeters;
    if (origin.level === destination.level && directMeters <= offPathMeters) {
      return [createPoint(destination, directMeters)];
    }
    const points = findPointsBetweenSnaps(graph, start, end);
    return [...points, createPoint(destination, getTotalMeters(points) + end.distanceMeters)];
  }
  return null;
}

function findPointsBetweenSnaps(graph: RoutingGraph, start: Snap, end: Snap): RoutePoint[] {
  const { edge, fraction } = end;
  const appendEndPoint = (points: RoutePoint[], edgeFraction: number): RoutePoint[] => [
    ...points,
    createPoint(getSnapPoint(end), getTotalMeters(points) + edge.meters * edgeFraction, edge.path),
  ];
  if (start.edge === edge) {
    const startPoint = createPoint(getSnapPoint(start), start.distanceMeters);
    return appendEndPoint([startPoint], Math.abs(fraction - start.fraction));
  }
  const viaFrom = appendEndPoint(findNetworkPoints(graph, start, edge.from), fraction);
  const viaTo = appendEndPoint(findNetworkPoints(graph, start, edge.to), 1 - fraction);
  return getTotalMeters(viaFrom) <= getTotalMeters(viaTo) ? viaFrom : viaTo;
}

/** `target` must be in the component of `start`. */
function findNetworkPoints(graph: RoutingGraph, start: Snap, target: GraphNode): RoutePoint[] {
  const sources = getSnapEndpoints(start);
  const result = searchGraph(graph, { sources, targets: [target], goal: target });
  const edges = getEdgesTo(result, target);
  const firstNode = edges[0]?.from ?? target;
  return [
    createPoint(getSnapPoint(start), start.distanceMeters),
    createPoint(firstNode, getItem(result.meters, firstNode.index), start.edge.path),
    ...edges.map(({ to, path }) => createPoint(to, getItem(result.meters, to.index), path)),
  ];
}

function createPoint(
  { lat, lng, level }: LevelPoint,
  metersFromStart: number,
  path: NamedPath | null = null,
): RoutePoint {
  return { lat, lng, level, metersFromStart, path };
}

export function getTotalMeters(points: RoutePoint[]): number {
  return points[points.length - 1]?.metersFromStart ?? 0;
}

function removeShortLegs(points: RoutePoint[]): RoutePoint[] {
  const keptPoints: RoutePoint[] = [];
  points.forEach((point, index) => {
    const previous = keptPoints[keptPoints.length - 1];
    const isShortLeg =
      previous?.level === point.level &&
      point.metersFromStart - previous.metersFromStart < MIN_LEG_METERS;
    if (!isShortLeg) {
      keptPoints.push(point);
    } else if (index === points.length - 1) {
      // The route must end exactly at the destination.
      keptPoints[keptPoints.length - 1] = { ...point, path: previous.path };
    }
  });
  return keptPoints;
}
