import { describe, expect, it } from 'vitest';

import { convertVenueFile } from '../../src/venue/import/convert-venue-file.js';
import {
  createReachabilityReport,
  formatReachabilityReport,
} from '../../src/venue/import/reachability-report.js';
import {
  createConnectorFeature,
  createPathFeature,
  createPoiFeature,
  createVenueFile,
} from './venue-file.factory.js';

const upperLevelFeatures = [
  createPathFeature('terrace', [0, 0], [100, 0], { level: 2 }),
  createPoiFeature('section', [80, 10], { type: 'seat_section', name: 'Section 214', level: 2 }),
];

function getFindings(...features: object[]): string[] {
  const map = convertVenueFile(createVenueFile(...features));
  return formatReachabilityReport(createReachabilityReport(map));
}

describe('reachability report', () => {
  it('lists a POI that is more than 50 m from every path', () => {
    expect(getFindings(createPoiFeature('atm', [50, 51], { name: 'Far ATM' }))).toEqual([
      'POI "atm" (Far ATM) is not connected to the main path network',
    ]);
  });

  it('lists a POI on a level without a connector', () => {
    expect(getFindings(...upperLevelFeatures)).toEqual([
      'POI "section" (Section 214) is not connected to the main path network',
    ]);
  });

  it('lists a section that only stairs lead to', () => {
    const stairs = createConnectorFeature('stairs', [50, 0], 'stairs');

    expect(getFindings(...upperLevelFeatures, stairs)).toEqual([
      'Section "section" (Section 214) has no step-free route from a gate',
    ]);
  });

  it('is empty when an elevator leads to the section', () => {
    const elevator = createConnectorFeature('elevator', [50, 0], 'elevator');

    expect(getFindings(...upperLevelFeatures, elevator)).toEqual([]);
  });
});
