import { useState } from 'react';
import type { MapFocus } from '@/domain/map/camera';
import { focusOnLevel, focusOnPoints } from '@/domain/map/focus';
import type { LevelPoint } from '@/domain/routing';
import { useVenueMap } from './useVenue';

export interface MapView {
  level: number;
  focus: MapFocus;
  /** Changes with each request, so that a repeated one also overrides the visitor's panning. */
  focusKey: number;
  showLevel: (level: number) => void;
  showPoints: (level: number, points: LevelPoint[]) => void;
}

/** The level and the area that a browsable map shows. */
export function useMapView(initialLevel: number, initialFocus?: MapFocus): MapView {
  const venue = useVenueMap();
  const [view, setView] = useState(() => ({
    level: initialLevel,
    focus: initialFocus ?? focusOnLevel(venue, initialLevel),
    focusKey: 0,
  }));

  function showFocus(level: number, focus: MapFocus): void {
    setView({ level, focus, focusKey: view.focusKey + 1 });
  }

  return {
    ...view,
    showLevel: (level) => showFocus(level, focusOnLevel(venue, level)),
    showPoints: (level, points) => showFocus(level, focusOnPoints(points)),
  };
}
