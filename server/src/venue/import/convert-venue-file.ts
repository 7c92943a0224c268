import { buildPathNetwork, isConnectorAccessible, isPathAccessible } from './build-path-network.js';
import { getBounds, getCenter } from './geometry.js';
import { parseVenueFile } from './parse-venue-file.js';
import type {
  AreaFeature,
  ConnectorFeature,
  LabelFeature,
  PathFeature,
  PoiFeature,
} from './venue-file.schema.js';
import type { MapLabel, MapLandmark, MapPath, MapPoi, MapShape, VenueMap } from './venue-map.js';

const CONNECTOR_WIDTH_METERS = 4;

/** Converts the parsed JSON of a venue file into map data. Throws `VenueFileError`. */
export function convertVenueFile(json: unknown): VenueMap {
  const file = parseVenueFile(json);
  const { nodes, edges, poiNodes } = buildPathNetwork(file);
  const shapes = file.areas.map(toMapShape);
  return {
    name: file.name,
    bounds: getBounds([...nodes, ...shapes.flatMap((shape) => shape.rings.flat())]),
    levels: [...new Set(nodes.map((node) => node.level))].sort((first, second) => first - second),
    nodes,
    edges,
    paths: [...file.paths.map(toMapPath), ...file.connectors.map(toConnectorMapPath)],
    pois: poiNodes.map(({ poi, nodeId }) => toMapPoi(poi, nodeId)),
    shapes,
    labels: [...file.labels.map(toMapLabel), ...file.areas.flatMap(getAreaLabels)],
    trees: file.trees.flatMap((feature) => feature.geometry.coordinates),
    landmarks: getLandmarks(file.pois),
  };
}

function toMapPath(path: PathFeature): MapPath {
  const { name, type, level, widthMeters } = path.properties;
  return {
    id: path.id,
    name,
    type,
    levels: [level],
    accessible: isPathAccessible(path),
    widthMeters,
    points: path.geometry.coordinates,
  };
}

function toConnectorMapPath(connector: ConnectorFeature): MapPath {
  const { name, type, levels } = connector.properties;
  return {
    id: connector.id,
    name,
    type,
    levels,
    accessible: isConnectorAccessible(connector),
    widthMeters: CONNECTOR_WIDTH_METERS,
    points: [connector.geometry.coordinates],
  };
}

function toMapPoi({ id, properties, geometry }: PoiFeature, nodeId: string): MapPoi {
  const { type, name, description = null, level, accessible, family } = properties;
  return {
    id,
    type,
    name,
    description,
    ...geometry.coordinates,
    level,
    nodeId,
    accessible,
    family,
  };
}

function toMapShape({ id, properties, geometry }: AreaFeature): MapShape {
  const { type, level = null, poiId = null } = properties;
  return { id, type, level, poiId, rings: geometry.coordinates.map((ring) => ring.slice(0, -1)) };
}

function toMapLabel({ id, properties, geometry }: LabelFeature): MapLabel {
  const { text, size, level = null } = properties;
  return { id, text, size, level, ...geometry.coordinates };
}

function getAreaLabels({ id, properties, geometry }: AreaFeature): MapLabel[] {
  const { label, level = null } = properties;
  if (label === undefined) return [];
  return [{ id, text: label, size: 'small', level, ...getCenter(geometry.coordinates.flat()) }];
}

function getLandmarks(pois: PoiFeature[]): MapLandmark[] {
  return pois
    .flatMap(({ id, properties }) => {
      if (properties.type !== 'landmark') return [];
      const { order, name, story, image } = properties;
      return [{ poiId: id, order, title: name, story, imagePath: image }];
    })
    .sort((first, second) => first.order - second.order);
}
