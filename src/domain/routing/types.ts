// The input types are structural subsets of the API's venue types, so the rules need no API import.

export interface LatLng {
  lat: number;
  lng: number;
}

export interface LevelPoint extends LatLng {
  level: number;
}

export interface PathNode extends LevelPoint {
  id: string;
}

/** Two-way. */
export interface PathEdge {
  fromNodeId: string;
  toNodeId: string;
  meters: number;
  accessible: boolean;
  pathId: string;
}

export type PathType =
  'walkway' | 'ramp' | 'steps' | 'tunnel' | 'elevator' | 'stairs' | 'escalator';

export interface NamedPath {
  id: string;
  name: string;
  type: PathType;
}

export interface RoutingPoi extends LevelPoint {
  id: string;
  type: string;
  name: string;
  nodeId: string;
}

export interface PathNetwork {
  nodes: readonly PathNode[];
  edges: readonly PathEdge[];
  paths: readonly NamedPath[];
  pois: readonly RoutingPoi[];
}

export interface RouteRestrictions {
  accessibleOnly?: boolean;
  closedPathIds?: readonly string[];
}

/** A POI satisfies this type. Without `nodeId` the route ends at the point itself. */
export interface Destination extends LevelPoint {
  /** Follows "Arrive at": "Section 114", "your car". */
  name: string;
  nodeId?: string;
  seat?: { row: string; seat: string };
}

export interface RoutePoint extends LevelPoint {
  metersFromStart: number;
  /** The path that leads to this point; `null` at the origin and off the named paths. */
  path: NamedPath | null;
}

export type Maneuver =
  | 'depart'
  | 'straight'
  | 'slight_left'
  | 'left'
  | 'sharp_left'
  | 'slight_right'
  | 'right'
  | 'sharp_right'
  | 'elevator'
  | 'stairs'
  | 'escalator'
  | 'arrive';

/** Perform `maneuver` at `points[pointIndex]`, then walk `meters` to the next step. */
export interface RouteStep {
  maneuver: Maneuver;
  instruction: string;
  detail: string | null;
  pointIndex: number;
  meters: number;
  level: number;
  /** The level that this step leads to, or `null` when it stays on `level`. */
  targetLevel: number | null;
}

export interface Walk {
  meters: number;
  seconds: number;
}

export interface Route extends Walk {
  destination: Destination;
  points: RoutePoint[];
  /** The last step is the arrival. */
  steps: RouteStep[];
}

/** `level` is the last confirmed one, because GPS reports no floor. */
export interface PositionFix extends LevelPoint {
  accuracyMeters: number | null;
}
