import { AREA_COLORS, MAP_COLORS } from '@/constants/mapStyle';
import type { Venue, VenuePath } from '@/types/map';

import type { BaseLayer, SceneLine, SceneMarker } from './scene';

const CASING_WIDTH_POINTS = 1.5;

interface BaseLayerOptions {
  level: number;
  closedPathIds: readonly string[];
  highlightedPoiId: string | null;
}

export function buildBaseLayer(
  venue: Venue,
  { level, closedPathIds, highlightedPoiId }: BaseLayerOptions,
): BaseLayer {
  const isOnLevel = (item: { level: number | null }): boolean =>
    item.level === null || item.level === level;
  const isClosed = (path: VenuePath): boolean => closedPathIds.includes(path.id);
  const paths = venue.paths.filter((path) => path.levels.includes(level));
  const walkways = paths.filter((path) => !isConnector(path));

  return {
    level,
    bounds: venue.bounds,
    areas: venue.shapes.filter(isOnLevel).map(({ id, type, poiId, rings }) => {
      const isHighlighted = poiId !== null && poiId === highlightedPoiId;
      const { fill, outline } = AREA_COLORS[type];
      const fillColor = isHighlighted ? MAP_COLORS.highlightedArea : fill;
      return { id, rings, fillColor, outlineColor: outline };
    }),
    // All casings lie under all surfaces, so that junctions merge.
    lines: [
      ...walkways.map(toCasingLine),
      ...walkways.map((path) => toSurfaceLine(path, isClosed(path))),
    ],
    trees: venue.trees,
    labels: venue.labels.filter(isOnLevel),
    connectors: paths.filter(isConnector).flatMap((path) =>
      path.points.map((point): SceneMarker => ({
        ...point,
        id: path.id,
        kind: path.type === 'elevator' ? 'elevator' : 'stairs',
        name: path.name,
        level,
        isClosed: isClosed(path),
      })),
    ),
  };
}

function isConnector(path: VenuePath): boolean {
  return path.levels.length > 1;
}

function toCasingLine({ id, points, widthMeters }: VenuePath): SceneLine {
  const color = MAP_COLORS.pathCasing;
  return { id: `${id}:casing`, points, color, widthMeters, widthPoints: CASING_WIDTH_POINTS };
}

function toSurfaceLine(path: VenuePath, isClosed: boolean): SceneLine {
  const { id, points, widthMeters } = path;
  const color = isClosed ? MAP_COLORS.closedPath : getSurfaceColor(path);
  return { id, points, color, widthMeters, widthPoints: 0 };
}

function getSurfaceColor({ accessible, type }: VenuePath): string {
  if (!accessible) return MAP_COLORS.steps;
  return type === 'tunnel' ? MAP_COLORS.tunnel : MAP_COLORS.path;
}
