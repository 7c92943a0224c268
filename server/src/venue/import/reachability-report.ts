import type { MapEdge, MapPoi, VenueMap } from './venue-map.js';

interface ReachabilityReport {
  /** POIs outside the main network: the connected component that contains the most POIs. */
  unreachablePois: MapPoi[];
  /** Reachable sections that no gate reaches over accessible edges. */
  sectionsWithoutStepFreeRoute: MapPoi[];
}

type Adjacency = Map<string, string[]>;

export function createReachabilityReport({
  edges,
  pois,
}: Pick<VenueMap, 'edges' | 'pois'>): ReachabilityReport {
  const reachablePois = findMainNetworkPois(buildAdjacency(edges), pois);
  const stepFreeNodeIds = findConnectedNodeIds(
    buildAdjacency(edges.filter((edge) => edge.accessible)),
    reachablePois.filter((poi) => poi.type === 'gate').map((gate) => gate.nodeId),
  );
  return {
    unreachablePois: pois.filter((poi) => !reachablePois.includes(poi)),
    sectionsWithoutStepFreeRoute: reachablePois.filter(
      (poi) => poi.type === 'seat_section' && !stepFreeNodeIds.has(poi.nodeId),
    ),
  };
}

/** One line per finding; empty when there is none. */
export function formatReachabilityReport(report: ReachabilityReport): string[] {
  return [
    ...report.unreachablePois.map(
      ({ id, name }) => `POI "${id}" (${name}) is not connected to the main path network`,
    ),
    ...report.sectionsWithoutStepFreeRoute.map(
      ({ id, name }) => `Section "${id}" (${name}) has no step-free route from a gate`,
    ),
  ];
}

function buildAdjacency(edges: MapEdge[]): Adjacency {
  const adjacency: Adjacency = new Map();
  for (const { fromNodeId, toNodeId } of edges) {
    adjacency.set(fromNodeId, [...(adjacency.get(fromNodeId) ?? []), toNodeId]);
    adjacency.set(toNodeId, [...(adjacency.get(toNodeId) ?? []), fromNodeId]);
  }
  return adjacency;
}

function findConnectedNodeIds(adjacency: Adjacency, startNodeIds: string[]): Set<string> {
  const nodeIds = new Set(startNodeIds);
  // A Set's iterator also visits entries added meanwhile, so this is a breadth-first search.
  for (const nodeId of nodeIds) {
    for (const neighborId of adjacency.get(nodeId) ?? []) nodeIds.add(neighborId);
  }
  return nodeIds;
}

function findMainNetworkPois(adjacency: Adjacency, pois: MapPoi[]): MapPoi[] {
  let mainNetworkPois: MapPoi[] = [];
  for (const { nodeId } of pois) {
    if (mainNetworkPois.some((poi) => poi.nodeId === nodeId)) continue;
    const nodeIds = findConnectedNodeIds(adjacency, [nodeId]);
    const connectedPois = pois.filter((poi) => nodeIds.has(poi.nodeId));
    if (connectedPois.length > mainNetworkPois.length) mainNetworkPois = connectedPois;
  }
  return mainNetworkPois;
}
