import { readFileSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { convertVenueFile } from '../../src/venue/import/convert-venue-file.js';
import { getConsecutivePairs, getDistanceMeters } from '../../src/venue/import/geometry.js';
import { createReachabilityReport } from '../../src/venue/import/reachability-report.js';

const METERS_PER_MILE = 1609.344;

const fileUrl = new URL('../../dev/seed/larkspur-downs.geojson', import.meta.url);
const map = convertVenueFile(JSON.parse(readFileSync(fileUrl, 'utf8')));

describe('Larkspur Downs', () => {
  it('connects every POI', () => {
    expect(createReachabilityReport(map).unreachablePois).toEqual([]);
  });

  it('has a step-free route to every section', () => {
    expect(createReachabilityReport(map).sectionsWithoutStepFreeRoute).toEqual([]);
  });

  it.each(['west-elevator', 'east-elevator'])('stays step-free while %s is closed', (pathId) => {
    const edges = map.edges.filter((edge) => edge.pathId !== pathId);

    expect(createReachabilityReport({ ...map, edges }).sectionsWithoutStepFreeRoute).toEqual([]);
  });

  it('measures one mile along the inner rail, within 5 m', () => {
    const rail = map.shapes.find((shape) => shape.id === 'area-inner-rail')?.rings[0] ?? [];

    const meters = getConsecutivePairs([...rail, ...rail.slice(0, 1)]).reduce(
      (sum, [from, to]) => sum + getDistanceMeters(from, to),
      0,
    );

    expect(meters).toBeCloseTo(METERS_PER_MILE, -1);
  });
});
