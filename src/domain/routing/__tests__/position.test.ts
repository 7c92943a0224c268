import { describePosition, isAccuracyPoor } from '../position';
import { createPoi, createPoint } from './fixtures/network';

describe('isAccuracyPoor', () => {
  it.each([
    [50, false],
    [51, true],
    [null, true],
  ])('maps accuracyMeters %p to %p', (accuracyMeters, expected) => {
    expect(isAccuracyPoor(accuracyMeters)).toBe(expected);
  });
});

describe('describePosition', () => {
  const pois = [createPoi('Paddock Grill', [20, 0]), createPoi('Oyster Bar', [0, 0, 3])];

  it('names the nearest POI on the same level', () => {
    expect(describePosition(pois, createPoint(0, 0))).toBe('Near Paddock Grill, Level 1');
  });

  it('omits the level of a parking lot', () => {
    const lot = createPoi('Lot A', [0, 0], { type: 'parking' });

    expect(describePosition([lot], createPoint(60, 0))).toBe('Near Lot A');
  });

  it('returns null when no POI is near', () => {
    expect(describePosition(pois, createPoint(500, 0))).toBeNull();
  });
});
