import FlatQueue from 'flatqueue';

import type { PlanarPoint } from './geometry';
import type { GraphEdge, GraphNode, RoutingGraph } from './graph';

export interface SearchSource {
  node: GraphNode;
  /** The distance already walked to reach `node`. */
  meters: number;
}

interface SearchQuery {
  sources: readonly SearchSource[];
  targets: readonly GraphNode[];
  /** Stops after this many targets; all of them by default. */
  targetLimit?: number;
  /** Directs the search toward this point (A*). Without it, the search is Dijkstra's. */
  goal?: PlanarPoint;
}

/** Both arrays are indexed by `GraphNode.index`, and are final for the reached targets only. */
export interface SearchResult {
  /** In the order reached, which is nearest first when the query has no `goal`. */
  reachedTargets: GraphNode[];
  meters: Float64Array;
  incomingEdges: (GraphEdge | undefined)[];
}

const IS_TARGET = 1;
const IS_SETTLED = 2;

/** The one shortest-path search behind a route, "nearest" and every list of walking times. */
export function searchGraph(graph: RoutingGraph, query: SearchQuery): SearchResult {
  const { sources, targets, targetLimit = Infinity, goal } = query;
  const nodeCount = graph.nodes.length;
  const meters = new Float64Array(nodeCount).fill(Infinity);
  const incomingEdges = new Array<GraphEdge | undefined>(nodeCount);
  const states = new Uint8Array(nodeCount);
  const queue = new FlatQueue<GraphNode>();
  const reachedTargets: GraphNode[] = [];
  const heuristicScale = goal ? graph.heuristicScale : 0;
  const goalX = goal?.x ?? 0;
  const goalY = goal?.y ?? 0;

  // Leaving out unreachable targets avoids exhausting the component in search of them.
  let reachableTargetCount = 0;
  for (const target of targets) {
    const isReachable = sources.some(({ node }) => node.componentId === target.componentId);
    if (!isReachable || states[target.index] === IS_TARGET) continue;
    states[target.index] = IS_TARGET;
    reachableTargetCount++;
  }
  const stopCount = Math.min(targetLimit, reachableTargetCount);

  for (const { node, meters: sourceMeters } of sources) {
    if (sourceMeters >= (meters[node.index] ?? Infinity)) continue;
    meters[node.index] = sourceMeters;
    queue.push(node, sourceMeters + heuristicScale * Math.hypot(node.x - goalX, node.y - goalY));
  }

  while (reachedTargets.length < stopCount) {
    const node = queue.pop();
    if (!node) break;
    const state = states[node.index];
    if (state === IS_SETTLED) continue;
    if (state === IS_TARGET) reachedTargets.push(node);
    states[node.index] = IS_SETTLED;

    // Hermes has no JIT: an indexed loop and an inline heuristic avoid an iterator and a call.
    const nodeMeters = meters[node.index] ?? Infinity;
    const { edges } = node;
    for (let edgeIndex = 0; edgeIndex < edges.length; edgeIndex++) {
      const edge = edges[edgeIndex];
      if (!edge) break;
      const next = edge.to;
      const nextMeters = nodeMeters + edge.meters;
      if (nextMeters >= (meters[next.index] ?? Infinity)) continue;
      // Every POI beside a path is a dead end, which no route passes through.
      if (next.edges.length === 1 && states[next.index] !== IS_TARGET) continue;
      meters[next.index] = nextMeters;
      incomingEdges[next.index] = edge;
      const deltaX = next.x - goalX;
      const deltaY = next.y - goalY;
      queue.push(next, nextMeters + heuristicScale * Math.sqrt(deltaX * deltaX + deltaY * deltaY));
    }
  }
  return { reachedTargets, meters, incomingEdges };
}

/** The edges from a source to the reached `target`, in walking order. */
export function getEdgesTo(result: SearchResult, target: GraphNode): GraphEdge[] {
  const edges: GraphEdge[] = [];
  let edge = result.incomingEdges[target.index];
  while (edge) {
    edges.push(edge);
    edge = result.incomingEdges[edge.from.index];
  }
  return edges.reverse();
}
