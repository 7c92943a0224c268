import { toPlanarPoint, type PlanarPoint } from './geometry';
import { getItem } from './getItem';
import type {
  LatLng,
  NamedPath,
  PathEdge,
  PathNetwork,
  PathNode,
  RouteRestrictions,
} from './types';

export interface GraphNode extends PathNode, PlanarPoint {
  index: number;
  /** Each edge is stored once per direction, in the node that it leaves. */
  edges: GraphEdge[];
  /** Two nodes are mutually reachable exactly when this is equal. */
  componentId: number;
}

export interface GraphEdge {
  from: GraphNode;
  to: GraphNode;
  meters: number;
  /** `null` on the dead-end link between a path and a POI. */
  path: NamedPath | null;
}

export interface RoutingGraph {
  network: PathNetwork;
  restrictions: RouteRestrictions;
  /** The origin of the nodes' planar coordinates. */
  origin: LatLng;
  nodes: GraphNode[];
  nodeById: Map<string, GraphNode>;
  /** The permitted single-level edges of the main network, in one direction. */
  snapEdges: GraphEdge[];
  /** Keeps the straight-line heuristic admissible when an edge's `meters` is below its length. */
  heuristicScale: number;
}

/** Builds the graph of the edges that `restrictions` permits. Rebuild it when they change. */
export function buildGraph(
  network: PathNetwork,
  restrictions: RouteRestrictions = {},
): RoutingGraph {
  const origin = network.nodes[0] ?? { lat: 0, lng: 0 };
  const nodes = network.nodes.map((node, index) => createNode(node, index, origin));
  const nodeById = new Map(nodes.map((node) => [node.id, node]));
  const pathById = new Map(network.paths.map((path) => [path.id, path]));
  const edges = network.edges.map((source) => ({
    source,
    from: getNode(nodeById, source.fromNodeId),
    to: getNode(nodeById, source.toNodeId),
  }));

  // These two describe the venue itself, so they are computed before any edge is dropped.
  const mainNetworkNodes = findLargestComponent(nodes, edges);
  const deadEndPoiNodes = findDeadEndPoiNodes(network, nodeById, edges);

  const permittedEdges = edges
    .filter(({ source }) => isEdgePermitted(source, restrictions))
    .map(({ source, from, to }): GraphEdge => {
      const isPoiLink = deadEndPoiNodes.has(from) || deadEndPoiNodes.has(to);
      const path = pathById.get(source.pathId) ?? null;
      const isNamed = !isPoiLink || from.level !== to.level;
      return { from, to, meters: source.meters, path: isNamed ? path : null };
    });
  for (const edge of permittedEdges) {
    edge.from.edges.push(edge);
    edge.to.edges.push({ from: edge.to, to: edge.from, meters: edge.meters, path: edge.path });
  }
  findComponents(nodes, permittedEdges).forEach((component, componentId) => {
    for (const node of component) node.componentId = componentId;
  });

  return {
    network,
    restrictions,
    origin,
    nodes,
    nodeById,
    snapEdges: permittedEdges.filter(
      ({ from, to }) => from.level === to.level && mainNetworkNodes.has(from),
    ),
    heuristicScale: getHeuristicScale(permittedEdges),
  };
}

type NodePair = Pick<GraphEdge, 'from' | 'to'>;

function createNode({ id, lat, lng, level }: PathNode, index: number, origin: LatLng): GraphNode {
  const { x, y } = toPlanarPoint(origin, { lat, lng });
  return { id, lat, lng, level, x, y, index, edges: [], componentId: 0 };
}

function getNode(nodeById: Map<string, GraphNode>, nodeId: string): GraphNode {
  const node = nodeById.get(nodeId);
  if (!node) throw new Error(`An edge refers to node "${nodeId}", which is not in network.nodes`);
  return node;
}

function isEdgePermitted(edge: PathEdge, restrictions: RouteRestrictions): boolean {
  if (restrictions.accessibleOnly && !edge.accessible) return false;
  return !restrictions.closedPathIds?.includes(edge.pathId);
}

function getNeighbors(nodeCount: number, edges: NodePair[]): GraphNode[][] {
  const neighbors = Array.from({ length: nodeCount }, (): GraphNode[] => []);
  for (const { from, to } of edges) {
    getItem(neighbors, from.index).push(to);
    getItem(neighbors, to.index).push(from);
  }
  return neighbors;
}

function findComponents(nodes: GraphNode[], edges: NodePair[]): GraphNode[][] {
  const neighbors = getNeighbors(nodes.length, edges);
  const visitedNodes = new Set<GraphNode>();
  const components: GraphNode[][] = [];
  for (const root of nodes) {
    if (visitedNodes.has(root)) continue;
    visitedNodes.add(root);
    const component = [root];
    for (let index = 0; index < component.length; index++) {
      for (const neighbor of getItem(neighbors, getItem(component, index).index)) {
        if (visitedNodes.has(neighbor)) continue;
        visitedNodes.add(neighbor);
        component.push(neighbor);
      }
    }
    components.push(component);
  }
  return components;
}

function findLargestComponent(nodes: GraphNode[], edges: NodePair[]): Set<GraphNode> {
  const components = findComponents(nodes, edges);
  return new Set(components.sort((first, second) => second.length - first.length)[0]);
}

function findDeadEndPoiNodes(
  network: PathNetwork,
  nodeById: Map<string, GraphNode>,
  edges: NodePair[],
): Set<GraphNode> {
  const neighbors = getNeighbors(network.nodes.length, edges);
  const poiNodes = network.pois.flatMap((poi) => nodeById.get(poi.nodeId) ?? []);
  return new Set(poiNodes.filter((node) => getItem(neighbors, node.index).length === 1));
}

function getHeuristicScale(edges: GraphEdge[]): number {
  return edges.reduce((scale, { from, to, meters }) => {
    const straightMeters = Math.hypot(to.x - from.x, to.y - from.y);
    return straightMeters > 0 ? Math.min(scale, meters / straightMeters) : scale;
  }, 1);
}
