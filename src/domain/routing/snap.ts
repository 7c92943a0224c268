import { interpolatePoint, projectOntoSegment, toPlanarPoint } from './geometry';
import type { GraphEdge, RoutingGraph } from './graph';
import type { SearchSource } from './search';
import type { LevelPoint } from './types';

// GPS cannot tell apart paths this close, so either may be the one that the visitor is on. A wider
// tolerance would route across whatever cuts the nearest path off: stairs, a closure or the track.
const SNAP_TOLERANCE_METERS = 15;

/** Where a point joins the graph. */
export interface Snap {
  edge: GraphEdge;
  /** 0 at `edge.from`, 1 at `edge.to`. */
  fraction: number;
  /** The straight distance from the point to the edge. */
  distanceMeters: number;
}

/** The nearest edge on the level of `point` in each nearby component, nearest first. */
export function findSnaps(graph: RoutingGraph, point: LevelPoint): Snap[] {
  const planarPoint = toPlanarPoint(graph.origin, point);
  const snapByComponentId = new Map<number, Snap>();
  let maxMeters = Infinity;
  for (const edge of graph.snapEdges) {
    if (edge.from.level !== point.level) continue;
    const { fraction, distanceMeters } = projectOntoSegment(planarPoint, edge.from, edge.to);
    if (distanceMeters > maxMeters) continue;
    maxMeters = Math.min(maxMeters, distanceMeters + SNAP_TOLERANCE_METERS);
    const current = snapByComponentId.get(edge.from.componentId);
    if (!current || distanceMeters < current.distanceMeters) {
      snapByComponentId.set(edge.from.componentId, { edge, fraction, distanceMeters });
    }
  }
  return Array.from(snapByComponentId.values())
    .filter((snap) => snap.distanceMeters <= maxMeters)
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
}

export function getSnapPoint({ edge, fraction }: Snap): LevelPoint {
  return { ...interpolatePoint(edge.from, edge.to, fraction), level: edge.from.level };
}

/** Both nodes of the snapped edge, each with its walking distance from the unsnapped point. */
export function getSnapEndpoints(snap: Snap): [SearchSource, SearchSource] {
  const { edge, fraction, distanceMeters } = snap;
  return [
    { node: edge.from, meters: distanceMeters + edge.meters * fraction },
    { node: edge.to, meters: distanceMeters + edge.meters * (1 - fraction) },
  ];
}
