import { TREE_RADIUS_METERS } from '@/constants/mapStyle';
import type { SceneLine } from '@/domain/map/scene';
import { type LatLng, toLatLng, toPlanarPoint } from '@/domain/routing';

/** Meters east (`x`) and south (`y`) of an origin. */
export interface WorldPoint {
  x: number;
  y: number;
}

interface MergedLine {
  line: SceneLine;
  pathData: string;
}

export function toWorldPoint(origin: LatLng, point: LatLng): WorldPoint {
  const { x, y } = toPlanarPoint(origin, point);
  return { x, y: -y };
}

export function fromWorldPoint(origin: LatLng, { x, y }: WorldPoint): LatLng {
  return toLatLng(origin, { x, y: -y });
}

export function createPathData(origin: LatLng, points: readonly LatLng[]): string {
  const pairs = points
    .map((point) => toWorldPoint(origin, point))
    .map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`);
  return `M${pairs.join('L')}`;
}

export function createTreePathData(origin: LatLng, trees: readonly LatLng[]): string {
  const radius = TREE_RADIUS_METERS;
  const circle = `m${-radius} 0a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;
  return trees.map((tree) => createPathData(origin, [tree]) + circle).join('');
}

/** Joins the lines of one style into one path, because each SVG element is a native view. */
export function mergeLines(origin: LatLng, lines: readonly SceneLine[]): MergedLine[] {
  const mergedByStyle = new Map<string, MergedLine>();
  for (const line of lines) {
    const style = `${line.color} ${line.widthMeters} ${line.widthPoints}`;
    const merged = mergedByStyle.get(style) ?? { line, pathData: '' };
    merged.pathData += createPathData(origin, line.points);
    mergedByStyle.set(style, merged);
  }
  return [...mergedByStyle.values()];
}
