import type { MarkerKind } from '@/constants/mapStyle';
import type { LatLng, LevelPoint } from '@/domain/routing';
import type { Venue, VenueLabel } from '@/types/map';

export interface SceneArea {
  id: string;
  /** The outline, then any holes. */
  rings: LatLng[][];
  fillColor: string;
  outlineColor?: string;
}

/** The drawn width is `widthMeters` at the current zoom plus `widthPoints`. */
export interface SceneLine {
  id: string;
  points: LatLng[];
  color: string;
  widthMeters: number;
  widthPoints: number;
}

export interface SceneMarker extends LevelPoint {
  id: string;
  kind: MarkerKind;
  name: string;
  isClosed?: boolean;
  /** Drawn large, and never reduced to a dot. */
  isSelected?: boolean;
  /** The name shows at every zoom, and replaces an area label with the same text. */
  isAlwaysNamed?: boolean;
}

export interface ScenePosition extends LatLng {
  accuracyMeters: number | null;
}

/** The part of a scene that changes only with the level, the closures or the highlighted area. */
export interface BaseLayer {
  level: number;
  bounds: Venue['bounds'];
  /** Each list is in drawing order, bottom first. */
  areas: SceneArea[];
  lines: SceneLine[];
  trees: LatLng[];
  labels: VenueLabel[];
  connectors: SceneMarker[];
}

/** What a renderer draws on one level, besides the position. */
export interface MapScene {
  base: BaseLayer;
  routeLines: SceneLine[];
  /** The route from the last turn on, which labels keep clear of. A fix does not change it. */
  routeLeg: LevelPoint[];
  /** Most important first. */
  markers: SceneMarker[];
}

export function getLineWidth(line: SceneLine, metersPerPoint: number): number {
  return line.widthMeters / metersPerPoint + line.widthPoints;
}
