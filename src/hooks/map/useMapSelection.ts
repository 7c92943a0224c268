import { useState } from 'react';
import { CAR_MARKER_ID, toCarMarker } from '@/domain/map/carPin';
import { type PoiType, type PoiWithStatus, toPoiMarker } from '@/domain/map/pois';
import type { SceneMarker } from '@/domain/map/scene';
import { findNearest, type LevelPoint, type NearestResult } from '@/domain/routing';
import { useCarPin } from './useCarPin';
import type { MapView } from './useMapView';
import { useMySeat } from './useMySeat';
import { useRoutingGraph } from './useRoutingGraph';
import { useVenue } from './useVenue';
import { useOriginSelector } from './useWalkingOrigin';

export type MapFilter = Exclude<PoiType, 'gate' | 'seat_section'> | 'seat' | 'car';

export type NearestFailure = Exclude<NearestResult<PoiWithStatus>['status'], 'found'> | 'no_origin';

export type Selection =
  | { kind: 'marker'; id: string; isNearest?: boolean }
  /** Resolves to a marker as soon as there is a start point and a result. */
  | { kind: 'nearest'; type: PoiType }
  /** Centers the map on the visitor as soon as it is known where they are. */
  | { kind: 'origin' }
  | { kind: 'no_seat' };

interface MapSelection {
  filters: MapFilter[];
  markers: SceneMarker[];
  selection: Selection | null;
  nearestFailure: NearestFailure;
  select: (selection: Selection | null) => void;
  showMarker: (marker: LevelPoint & { id: string }) => void;
  toggleFilter: (filter: MapFilter) => void;
}

/** The chips, the markers and the sheet's subject on the Map tab. */
export function useMapSelection(view: MapView): MapSelection {
  const { venue, pois } = useVenue();
  const graph = useRoutingGraph();
  const seat = useMySeat();
  const { pin } = useCarPin();
  const [chosenFilters, setFilters] = useState<MapFilter[]>([
    'restroom',
    'concession',
    'seat',
    'car',
  ]);
  const [selection, select] = useState<Selection | null>(null);
  const needsOrigin = selection?.kind === 'origin' || selection?.kind === 'nearest';
  const knownOrigin = useOriginSelector((state) => (needsOrigin ? state.knownOrigin : null));

  const selectedId = selection?.kind === 'marker' ? selection.id : undefined;
  const ownMarkers = {
    seat: seat && { ...toPoiMarker(seat.poi, seat.poi.id === selectedId), name: 'My seat' },
    car: pin && toCarMarker(venue, pin, selectedId === CAR_MARKER_ID),
  };
  const isOwnFilter = (filter: MapFilter): filter is 'seat' | 'car' => filter in ownMarkers;
  const filters = chosenFilters.filter((filter) => !isOwnFilter(filter) || ownMarkers[filter]);

  if (selection?.kind === 'origin' && knownOrigin) {
    select(null);
    view.showPoints(knownOrigin.level, [knownOrigin]);
  }

  let nearestFailure: NearestFailure = 'no_origin';
  if (selection?.kind === 'nearest' && knownOrigin) {
    const result = findNearest(
      graph,
      knownOrigin,
      pois.filter((poi) => poi.type === selection.type),
    );
    if (result.status === 'found') {
      select({ kind: 'marker', id: result.poi.id, isNearest: true });
      view.showPoints(result.poi.level, [knownOrigin, result.poi]);
    } else {
      nearestFailure = result.status;
    }
  }

  function showMarker(marker: LevelPoint & { id: string }): void {
    select({ kind: 'marker', id: marker.id });
    view.showPoints(marker.level, [marker]);
  }

  function toggleFilter(filter: MapFilter): void {
    const otherFilters = chosenFilters.filter((other) => other !== filter);
    const isTurningOn = !filters.includes(filter);
    setFilters(isTurningOn ? [...otherFilters, filter] : otherFilters);
    if (!isTurningOn) return;

    if (isOwnFilter(filter)) {
      const marker = ownMarkers[filter];
      if (marker) showMarker(marker);
      else select(filter === 'seat' ? { kind: 'no_seat' } : { kind: 'marker', id: CAR_MARKER_ID });
      return;
    }
    const matches = pois.filter((poi) => poi.type === filter);
    const first = matches.find((poi) => poi.level === view.level) ?? matches[0];
    if (first)
      view.showPoints(
        first.level,
        matches.filter((poi) => poi.level === first.level),
      );
  }

  const shownOwnMarkers = filters.filter(isOwnFilter).flatMap((filter) => ownMarkers[filter] ?? []);
  const filteredPois = pois.filter(
    (poi) => poi.id === selectedId || filters.some((filter) => filter === poi.type),
  );
  const gates = pois.filter((poi) => poi.type === 'gate' && poi.id !== selectedId);
  const poiMarkers = [...filteredPois, ...gates]
    .filter((poi) => !shownOwnMarkers.some(({ id }) => id === poi.id))
    .map((poi) => toPoiMarker(poi, poi.id === selectedId));

  const markers = [...shownOwnMarkers, ...poiMarkers].filter(({ level }) => level === view.level);
  return { filters, markers, selection, nearestFailure, select, showMarker, toggleFilter };
}
