import { MAP_COLORS } from '@/constants/mapStyle';
import { getPointAlongRoute, type LevelPoint, type Route } from '@/domain/routing';

import type { SceneLine } from './scene';

const ROUTE_WIDTH_POINTS = 6;
const CASING_WIDTH_POINTS = 9;
const OTHER_LEVEL_WIDTH_POINTS = 4;

export function getRemainingPoints(route: Route, metersFromStart: number): LevelPoint[] {
  return [
    getPointAlongRoute(route, metersFromStart),
    ...route.points.filter((point) => point.metersFromStart > metersFromStart),
  ];
}

/** Stretches on `level` are drawn in full, and those on other levels thin and pale beneath them. */
export function buildRouteLines(points: readonly LevelPoint[], level: number): SceneLine[] {
  const stretches = splitByLevel(points).filter((stretch) => stretch.length > 1);
  const onLevel = stretches.filter(([start]) => start?.level === level);
  const onOtherLevels = stretches.filter(([start]) => start?.level !== level);
  return [
    ...toLines(onOtherLevels, 'other', MAP_COLORS.routeOnOtherLevel, OTHER_LEVEL_WIDTH_POINTS),
    ...toLines(onLevel, 'casing', MAP_COLORS.routeCasing, CASING_WIDTH_POINTS),
    ...toLines(onLevel, 'surface', MAP_COLORS.route, ROUTE_WIDTH_POINTS),
  ];
}

function splitByLevel(points: readonly LevelPoint[]): LevelPoint[][] {
  const stretches: LevelPoint[][] = [];
  for (const point of points) {
    const stretch = stretches.at(-1);
    if (stretch?.[0]?.level === point.level) stretch.push(point);
    else stretches.push([point]);
  }
  return stretches;
}

function toLines(
  stretches: LevelPoint[][],
  name: string,
  color: string,
  widthPoints: number,
): SceneLine[] {
  return stretches.map((points, index) => ({
    id: `route:${name}:${index}`,
    points,
    color,
    widthMeters: 0,
    widthPoints,
  }));
}
