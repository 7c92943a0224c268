import { MAP_COLORS } from '@/constants/mapStyle';
import { VENUE_SNAPSHOT as venue } from '@/constants/venueSnapshot';
import { toLatLng } from '@/domain/routing';

import { findMarkerAt, layoutAnnotations } from '../annotations';
import { buildBaseLayer } from '../baseLayer';
import { buildRouteLines } from '../routeLines';

function createBaseLayer(options = {}) {
  return buildBaseLayer(venue, { level: 1, closedPathIds: [], highlightedPoiId: null, ...options });
}

function createScene(markers) {
  return { base: createBaseLayer(), markers, routeLeg: [] };
}

function createPoint(metersEast, level = 1) {
  return { ...toLatLng({ lat: 38, lng: -84 }, { x: metersEast, y: 0 }), level };
}

function createMarker(id, metersEast, values = {}) {
  return { id, name: id, kind: 'atm' as const, ...createPoint(metersEast), ...values };
}

function getMarkerSizes(markers, metersPerPoint) {
  const annotations = layoutAnnotations(createScene(markers), metersPerPoint);
  return markers.map(({ id }) => annotations.markers.find((marker) => marker.id === id)?.size);
}

describe('base layer', () => {
  it('omits the labels of other levels', () => {
    const texts = createBaseLayer({ level: 3 }).labels.map((label) => label.text);

    expect(texts).toContain('301');
    expect(texts).not.toContain('114');
  });

  it('marks a closed path and a closed elevator', () => {
    const base = createBaseLayer({ closedPathIds: ['path-infield-tunnel', 'west-elevator'] });

    expect(base.lines.find(({ id }) => id === 'path-infield-tunnel')?.color).toBe(
      MAP_COLORS.closedPath,
    );
    expect(base.connectors.filter(({ isClosed }) => isClosed)).toMatchObject([
      { id: 'west-elevator' },
    ]);
  });
});

describe('annotation layout', () => {
  it('reduces an overlapping marker to a dot until the zoom separates them', () => {
    const markers = [createMarker('first', 0), createMarker('second', 25)];

    expect(getMarkerSizes(markers, 1)).toEqual(['regular', 'dot']);
    expect(getMarkerSizes(markers, 0.5)).toEqual(['regular', 'regular']);
  });

  it('replaces an area label with the name of an isAlwaysNamed marker', () => {
    const marker = createMarker('lot', 0, { name: 'Lot A', isAlwaysNamed: true });

    const { labels } = layoutAnnotations(createScene([marker]), 2);

    expect(labels.filter(({ text }) => text === 'Lot A')).toMatchObject([{ id: 'lot:name' }]);
  });

  it('omits a label that the route crosses', () => {
    const infield = venue.labels.filter(({ text }) => text === 'Infield');
    const routeLeg = infield.flatMap((label) =>
      [-100, 100].map((y) => ({ ...toLatLng(label, { x: 0, y }), level: 1 })),
    );

    const { labels } = layoutAnnotations({ ...createScene([]), routeLeg }, 1);

    expect(labels.map(({ text }) => text)).toContain('Paddock');
    expect(labels.map(({ text }) => text)).not.toContain('Infield');
  });

  it('gives the selected marker precedence', () => {
    const markers = [createMarker('first', 0), createMarker('second', 5, { isSelected: true })];

    expect(getMarkerSizes(markers, 1)).toEqual([undefined, 'large']);
  });

  it('shows section numbers only when zoomed in', () => {
    const getTexts = (metersPerPoint) =>
      layoutAnnotations(createScene([]), metersPerPoint).labels.map(({ text }) => text);

    expect(getTexts(0.6)).toContain('114');
    expect(getTexts(2)).not.toContain('114');
  });

  it('resolves a tap to the nearest marker within the touch radius', () => {
    const { markers } = layoutAnnotations(
      createScene([createMarker('first', 0), createMarker('second', 32)]),
      1,
    );

    expect(findMarkerAt(markers, createPoint(18), 1)?.id).toBe('second');
    expect(findMarkerAt(markers, createPoint(60), 1)).toBeUndefined();
  });
});

describe('route lines', () => {
  it('draws only the stretch on the displayed level in full', () => {
    const points = [createPoint(0), createPoint(50), createPoint(50, 2), createPoint(90, 2)];

    const lines = buildRouteLines(points, 2);

    expect(lines.find(({ color }) => color === MAP_COLORS.route)?.points).toEqual(points.slice(2));
  });
});
