import { useMemo } from 'react';
import { buildBaseLayer } from '@/domain/map/baseLayer';
import { buildRouteLines } from '@/domain/map/routeLines';
import type { MapScene, SceneMarker } from '@/domain/map/scene';
import type { LevelPoint } from '@/domain/routing';
import { useVenue } from './useVenue';

const NO_POINTS: LevelPoint[] = [];

interface MapSceneOptions {
  level: number;
  /** Most important first. Of those on other levels, only a selected one is drawn. */
  markers: SceneMarker[];
  routePoints?: LevelPoint[];
  routeLeg?: LevelPoint[];
}

export function useMapScene({
  level,
  markers,
  routePoints = NO_POINTS,
  routeLeg = NO_POINTS,
}: MapSceneOptions): MapScene {
  const { venue, closedPathIds } = useVenue();
  const highlightedPoiId = markers.find((marker) => marker.isSelected)?.id ?? null;
  const base = useMemo(
    () => buildBaseLayer(venue, { level, closedPathIds, highlightedPoiId }),
    [closedPathIds, highlightedPoiId, level, venue],
  );
  return {
    base,
    routeLines: buildRouteLines(routePoints, level),
    routeLeg,
    markers: useMemo(
      () => markers.filter((marker) => marker.level === level || marker.isSelected),
      [level, markers],
    ),
  };
}
