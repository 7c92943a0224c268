import { MARKER_DIAMETERS } from '@/constants/mapStyle';
import {
  getDistanceMeters,
  interpolatePoint,
  toPlanarPoint,
  type LatLng,
  type LevelPoint,
} from '@/domain/routing';
import type { VenueLabel } from '@/types/map';

import type { MapScene, SceneMarker } from './scene';

const LABEL_STYLES: Record<VenueLabel['size'], { fontSize: number; maxMetersPerPoint: number }> = {
  large: { fontSize: 13, maxMetersPerPoint: Infinity },
  medium: { fontSize: 12, maxMetersPerPoint: 3 },
  small: { fontSize: 11, maxMetersPerPoint: 1.1 },
};
const LABEL_ORDER: VenueLabel['size'][] = ['large', 'medium', 'small'];
const MAX_CONNECTOR_METERS_PER_POINT = 0.75;
const MAX_MARKER_NAME_METERS_PER_POINT = 0.6;
const MARKER_NAME_FONT_SIZE = 11;
// Text cannot be measured before it is drawn. This is above Google Sans's average.
const CHARACTER_WIDTH_PER_FONT_SIZE = 0.62;
const LINE_HEIGHT_PER_FONT_SIZE = 1.4;
const ROUTE_FOOTPRINT_POINTS = 8;
const TOUCH_RADIUS_POINTS = 24;

export interface MarkerAnnotation extends SceneMarker {
  size: 'dot' | 'regular' | 'large';
}

export interface LabelAnnotation extends LatLng {
  id: string;
  text: string;
  fontSize: number;
  width: number;
  height: number;
  /** The distance in points from the coordinate down to the middle of the text. */
  offsetY: number;
}

/** What keeps its size on screen at every zoom. */
export interface Annotations {
  markers: MarkerAnnotation[];
  labels: LabelAnnotation[];
}

type Footprint = LatLng & Pick<LabelAnnotation, 'width' | 'height' | 'offsetY'>;

/** Chooses what fits at this zoom without overlap. Earlier `markers` take precedence. */
export function layoutAnnotations(
  { base, markers, routeLeg }: Omit<MapScene, 'routeLines'>,
  metersPerPoint: number,
): Annotations {
  const footprints: Footprint[] = [];
  function reserveSpace(footprint: Footprint, isRequired = false): boolean {
    const isFree = !footprints.some((other) => hasOverlap(footprint, other, metersPerPoint));
    if (isFree || isRequired) footprints.push(footprint);
    return isFree || isRequired;
  }
  function reserveMarker(marker: MarkerAnnotation): boolean {
    const diameter = MARKER_DIAMETERS[marker.size];
    const footprint = { ...marker, width: diameter, height: diameter, offsetY: 0 };
    return reserveSpace(footprint, marker.isSelected);
  }

  const connectors = metersPerPoint <= MAX_CONNECTOR_METERS_PER_POINT ? base.connectors : [];
  const icons = [
    ...markers.filter((marker) => marker.isSelected).map((marker) => withSize(marker, 'large')),
    ...[...markers, ...connectors]
      .filter((marker) => !marker.isSelected)
      .map((marker) => withSize(marker, 'regular')),
  ].filter(reserveMarker);
  const dots = markers
    .filter((marker) => !icons.some((icon) => icon.id === marker.id))
    .map((marker) => withSize(marker, 'dot'))
    .filter(reserveMarker);
  footprints.push(...getRouteFootprints(routeLeg, base.level, metersPerPoint));
  // On a route, the banner names what matters.
  const hasRoute = routeLeg.length > 0;
  const hasNames = !hasRoute && metersPerPoint <= MAX_MARKER_NAME_METERS_PER_POINT;
  const namedIcons = icons
    .filter((icon) => icon.isAlwaysNamed && !hasRoute)
    // A long name must not take the room of several short ones.
    .sort((first, second) => first.name.length - second.name.length);
  const labels = [
    ...namedIcons.map(getNameLabel),
    ...getAreaLabels(base.labels, metersPerPoint).filter(
      ({ text }) => !namedIcons.some(({ name }) => name === text),
    ),
    ...icons.filter((icon) => hasNames && !icon.isAlwaysNamed).map(getNameLabel),
  ].filter((label) => reserveSpace(label));

  return { markers: [...icons, ...dots], labels };
}

/** The marker nearest to a tap at `point`, within a thumb's reach. */
export function findMarkerAt(
  markers: readonly MarkerAnnotation[],
  point: LatLng,
  metersPerPoint: number,
): MarkerAnnotation | undefined {
  return markers
    .filter((marker) => getDistanceMeters(marker, point) <= TOUCH_RADIUS_POINTS * metersPerPoint)
    .sort((first, second) => getDistanceMeters(first, point) - getDistanceMeters(second, point))[0];
}

/** Squares that cover the route where it is on `level`. */
function getRouteFootprints(
  points: readonly LevelPoint[],
  level: number,
  metersPerPoint: number,
): Footprint[] {
  const size = { width: ROUTE_FOOTPRINT_POINTS, height: ROUTE_FOOTPRINT_POINTS, offsetY: 0 };
  return points.flatMap((end, index) => {
    const start = points[index - 1];
    if (start?.level !== level || end.level !== level) return [];
    const count = Math.ceil(
      getDistanceMeters(start, end) / metersPerPoint / ROUTE_FOOTPRINT_POINTS,
    );
    return Array.from({ length: count }, (_, step) => ({
      ...interpolatePoint(start, end, step / count),
      ...size,
    }));
  });
}

function withSize(marker: SceneMarker, size: MarkerAnnotation['size']): MarkerAnnotation {
  return { ...marker, size };
}

function getAreaLabels(labels: VenueLabel[], metersPerPoint: number): LabelAnnotation[] {
  return LABEL_ORDER.filter((size) => metersPerPoint <= LABEL_STYLES[size].maxMetersPerPoint)
    .flatMap((size) => labels.filter((label) => label.size === size))
    .map((label) => createLabel(label, label.text, LABEL_STYLES[label.size].fontSize));
}

function getNameLabel(marker: MarkerAnnotation): LabelAnnotation {
  const label = createLabel(marker, marker.name, MARKER_NAME_FONT_SIZE);
  const offsetY = (MARKER_DIAMETERS[marker.size] + label.height) / 2 + 1;
  return { ...label, id: `${marker.id}:name`, offsetY };
}

function createLabel(
  { id, lat, lng }: LatLng & { id: string },
  text: string,
  fontSize: number,
): LabelAnnotation {
  const width = Math.ceil(text.length * fontSize * CHARACTER_WIDTH_PER_FONT_SIZE);
  const height = Math.ceil(fontSize * LINE_HEIGHT_PER_FONT_SIZE);
  return { id, lat, lng, text, fontSize, width, height, offsetY: 0 };
}

function hasOverlap(first: Footprint, second: Footprint, metersPerPoint: number): boolean {
  const { x, y } = toPlanarPoint(first, second);
  const distanceX = Math.abs(x / metersPerPoint);
  const distanceY = Math.abs(-y / metersPerPoint + second.offsetY - first.offsetY);
  return (
    distanceX < (first.width + second.width) / 2 && distanceY < (first.height + second.height) / 2
  );
}
