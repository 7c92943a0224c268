import {
  getConsecutivePairs,
  getDistanceMeters,
  projectOntoSegment,
  roundPoint,
} from './geometry.js';
import { formatFeatureProblem, VenueFileError } from './venue-file.error.js';
import type {
  ConnectorFeature,
  ConnectorType,
  PathFeature,
  PoiFeature,
  VenueFile,
} from './venue-file.schema.js';
import type { LatLng, MapEdge, MapNode } from './venue-map.js';

const JOIN_TOLERANCE_METERS = 0.5;
const MAX_POI_LINK_METERS = 50;

// The walking distance that takes as long as one level; the elevator's includes waiting for it.
const DEFAULT_METERS_PER_LEVEL: Record<ConnectorType, number> = {
  elevator: 35,
  stairs: 20,
  escalator: 20,
};

interface PathNetwork {
  nodes: MapNode[];
  edges: MapEdge[];
  poiNodes: { poi: PoiFeature; nodeId: string }[];
}

interface PathPoint {
  path: PathFeature;
  point: LatLng;
  distanceMeters: number;
}

export function isPathAccessible({ properties }: PathFeature): boolean {
  return properties.accessible ?? properties.type !== 'steps';
}

export function isConnectorAccessible({ properties }: ConnectorFeature): boolean {
  return properties.type === 'elevator';
}

/** Joins paths, connectors and POIs into one graph. Throws `VenueFileError`. */
export function buildPathNetwork(file: VenueFile): PathNetwork {
  assertConnectorsTouchPaths(file);
  const nodes: MapNode[] = [];

  // Every junction needs its node before createPathEdges splits the paths at the nodes on them.
  const pathVertices = file.paths.map((path) => ({
    path,
    vertices: path.geometry.coordinates.map((point) =>
      findOrAddNode(nodes, point, path.properties.level),
    ),
  }));
  const connectorEdges = file.connectors.flatMap((connector) => addConnector(nodes, connector));
  const poiLinks = file.pois.map((poi) => {
    const pathPoint = findPoiPathPoint(file.paths, poi);
    const link = pathPoint && {
      path: pathPoint.path,
      junction: findOrAddNode(nodes, pathPoint.point, poi.properties.level),
    };
    return { poi, link };
  });
  const pathEdges = pathVertices.flatMap(({ path, vertices }) =>
    createPathEdges(nodes, path, vertices),
  );

  const edges = [...pathEdges, ...connectorEdges];
  const poiNodes: PathNetwork['poiNodes'] = [];
  for (const { poi, link } of poiLinks) {
    const point = poi.geometry.coordinates;
    if (link && getDistanceMeters(point, link.junction) <= JOIN_TOLERANCE_METERS) {
      poiNodes.push({ poi, nodeId: link.junction.id });
      continue;
    }
    const node = addNode(nodes, point, poi.properties.level);
    poiNodes.push({ poi, nodeId: node.id });
    if (link) edges.push(createEdge(link.junction, node, link.path));
  }
  return { nodes, edges, poiNodes };
}

function assertConnectorsTouchPaths({ connectors, paths }: VenueFile): void {
  const problems = connectors.flatMap(({ id, properties, geometry }) =>
    properties.levels.flatMap((level) => {
      const levelPaths = paths.filter((path) => path.properties.level === level);
      const nearest = findNearestPathPoint(levelPaths, geometry.coordinates);
      if (nearest && nearest.distanceMeters <= JOIN_TOLERANCE_METERS) return [];
      const message = `no path on level ${level} is within ${JOIN_TOLERANCE_METERS} m`;
      return [formatFeatureProblem(id, message)];
    }),
  );
  if (problems.length > 0) throw new VenueFileError(problems);
}

function addNode(nodes: MapNode[], point: LatLng, level: number): MapNode {
  const node = { id: `n${nodes.length}`, ...roundPoint(point), level };
  nodes.push(node);
  return node;
}

function findOrAddNode(nodes: MapNode[], point: LatLng, level: number): MapNode {
  const existingNode = nodes.find(
    (node) => node.level === level && getDistanceMeters(node, point) <= JOIN_TOLERANCE_METERS,
  );
  return existingNode ?? addNode(nodes, point, level);
}

function addConnector(nodes: MapNode[], connector: ConnectorFeature): MapEdge[] {
  const { levels, type, metersPerLevel = DEFAULT_METERS_PER_LEVEL[type] } = connector.properties;
  const stops = levels.map((level) => findOrAddNode(nodes, connector.geometry.coordinates, level));
  return getConsecutivePairs(stops).map(([lower, upper]) => ({
    fromNodeId: lower.id,
    toNodeId: upper.id,
    meters: metersPerLevel * (upper.level - lower.level),
    accessible: isConnectorAccessible(connector),
    pathId: connector.id,
  }));
}

function findPoiPathPoint(paths: PathFeature[], poi: PoiFeature): PathPoint | null {
  const { level, pathId } = poi.properties;
  const candidates = paths.filter(({ id, properties }) =>
    pathId ? id === pathId : properties.level === level && properties.type !== 'tunnel',
  );
  const nearest = findNearestPathPoint(candidates, poi.geometry.coordinates);
  return nearest && nearest.distanceMeters <= MAX_POI_LINK_METERS ? nearest : null;
}

function findNearestPathPoint(paths: PathFeature[], target: LatLng): PathPoint | null {
  let nearest: PathPoint | null = null;
  for (const path of paths) {
    for (const [start, end] of getConsecutivePairs(path.geometry.coordinates)) {
      const { point, distanceMeters } = projectOntoSegment(target, start, end);
      if (!nearest || distanceMeters < nearest.distanceMeters) {
        nearest = { path, point, distanceMeters };
      }
    }
  }
  return nearest;
}

function createPathEdges(nodes: MapNode[], path: PathFeature, vertices: MapNode[]): MapEdge[] {
  const levelNodes = nodes.filter((node) => node.level === path.properties.level);
  // A tunnel passes under other paths, so it joins them at its own vertices only.
  const junctionCandidates = path.properties.type === 'tunnel' ? [] : levelNodes;
  return getConsecutivePairs(vertices)
    .filter(([start, end]) => start !== end)
    .flatMap(([start, end]) => {
      const junctions = junctionCandidates
        .filter((node) => node !== start && node !== end)
        .map((node) => ({ node, ...projectOntoSegment(node, start, end) }))
        .filter(({ distanceMeters }) => distanceMeters <= JOIN_TOLERANCE_METERS)
        .sort((first, second) => first.fraction - second.fraction)
        .map(({ node }) => node);
      return getConsecutivePairs([start, ...junctions, end]);
    })
    .map(([from, to]) => createEdge(from, to, path));
}

function createEdge(from: MapNode, to: MapNode, path: PathFeature): MapEdge {
  return {
    fromNodeId: from.id,
    toNodeId: to.id,
    meters: Number(getDistanceMeters(from, to).toFixed(2)),
    accessible: isPathAccessible(path),
    pathId: path.id,
  };
}
