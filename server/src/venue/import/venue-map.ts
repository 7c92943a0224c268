import type { AreaType, ConnectorType, LabelSize, PathType, PoiType } from './venue-file.schema.js';

export interface LatLng {
  lat: number;
  lng: number;
}

export interface MapNode extends LatLng {
  id: string;
  level: number;
}

/** A two-way edge. Closing the path `pathId` closes all of its edges. */
export interface MapEdge {
  fromNodeId: string;
  toNodeId: string;
  meters: number;
  accessible: boolean;
  pathId: string;
}

/** A path (one level, two or more points) or a connector (two or more levels, one point). */
export interface MapPath {
  id: string;
  name: string;
  type: PathType | ConnectorType;
  levels: number[];
  accessible: boolean;
  widthMeters: number;
  points: LatLng[];
}

export interface MapPoi extends LatLng {
  id: string;
  type: PoiType;
  name: string;
  description: string | null;
  level: number;
  nodeId: string;
  accessible: boolean;
  family: boolean;
}

export interface MapShape {
  id: string;
  type: AreaType;
  /** `null` is drawn on every level. */
  level: number | null;
  poiId: string | null;
  /** The outline, then any holes. The first point of a ring is not repeated at its end. */
  rings: LatLng[][];
}

export interface MapLabel extends LatLng {
  id: string;
  text: string;
  size: LabelSize;
  /** `null` is drawn on every level. */
  level: number | null;
}

export interface MapLandmark {
  poiId: string;
  order: number;
  title: string;
  story: string;
  /** Relative to the directory of the venue file. */
  imagePath: string;
}

export interface VenueMap {
  name: string;
  bounds: { southWest: LatLng; northEast: LatLng };
  levels: number[];
  nodes: MapNode[];
  edges: MapEdge[];
  paths: MapPath[];
  pois: MapPoi[];
  /** In drawing order, bottom first. */
  shapes: MapShape[];
  labels: MapLabel[];
  trees: LatLng[];
  /** In tour order. */
  landmarks: MapLandmark[];
}
