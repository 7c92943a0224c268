import { getGuidance, getPointAlongRoute } from '../guidance';
import {
  confirmLevelChange,
  INITIAL_PROGRESS,
  updateProgress,
  type RouteProgress,
} from '../progress';
import type { PositionFix, Route } from '../types';
import {
  createGrandstand,
  createNetwork,
  createPath,
  createPoi,
  createPoint,
  getRoute,
} from './fixtures/network';

// Steps: 0 north, 1 east at (0, 100), 2 north at (100, 100), 3 arrival at (100, 200).
const route = getRoute(
  createNetwork([createPath('Main Walk', [0, 0], [0, 100], [100, 100], [100, 200])]),
  createPoint(0, 0),
  createPoi('Gate', [100, 200]),
);
// Steps: 0 east, 1 stairs at (50, 0), 2 west on level 3, 3 arrival above the origin.
const stairsRoute = getRoute(
  createGrandstand(),
  createPoint(0, 0),
  createPoi('Section 301', [0, 0, 3]),
);

function createFix(x: number, y: number, overrides: Partial<PositionFix> = {}): PositionFix {
  return { ...createPoint(x, y), accuracyMeters: 5, ...overrides };
}

function applyFixes(
  activeRoute: Route,
  fixes: PositionFix[],
): { progress: RouteProgress; rerouteCount: number } {
  let progress = INITIAL_PROGRESS;
  let rerouteCount = 0;
  for (const fix of fixes) {
    const update = updateProgress(activeRoute, progress, fix);
    progress = update.progress;
    if (update.shouldReroute) rerouteCount++;
  }
  return { progress, rerouteCount };
}

function repeatFix(fix: PositionFix, count: number): PositionFix[] {
  return Array.from({ length: count }, () => fix);
}

describe('step advance', () => {
  it.each([
    { metersToNode: 16, expectedStepIndex: 0 },
    { metersToNode: 14, expectedStepIndex: 1 },
  ])(
    'is at step $expectedStepIndex $metersToNode m before the next node',
    ({ metersToNode, expectedStepIndex }) => {
      const { progress } = applyFixes(route, [createFix(0, 100 - metersToNode)]);

      expect(progress.stepIndex).toBe(expectedStepIndex);
    },
  );

  it('advances past skipped nodes', () => {
    expect(applyFixes(route, [createFix(100, 150)]).progress.stepIndex).toBe(2);
  });

  it('does not return to a completed step', () => {
    expect(applyFixes(route, [createFix(0, 95), createFix(0, 70)]).progress.stepIndex).toBe(1);
  });

  it('does not advance on a fix with accuracy worse than 50 m', () => {
    const { progress } = applyFixes(route, [createFix(0, 100, { accuracyMeters: 51 })]);

    expect(progress.stepIndex).toBe(0);
  });

  it('does not advance across levels that share coordinates', () => {
    const { progress } = applyFixes(stairsRoute, [
      createFix(0, 0),
      createFix(50, 0),
      createFix(20, 0),
    ]);

    expect(stairsRoute.steps[progress.stepIndex]?.maneuver).toBe('stairs');
  });

  it('advances past a level change when it is confirmed', () => {
    const { progress } = applyFixes(stairsRoute, [createFix(50, 0)]);

    expect(confirmLevelChange(stairsRoute, progress).stepIndex).toBe(2);
  });

  it('advances past a level change when the fix is on the target level', () => {
    const { progress } = applyFixes(stairsRoute, [
      createFix(50, 0),
      createFix(30, 0, { level: 3 }),
    ]);

    expect(progress.stepIndex).toBe(2);
  });
});

describe('rerouting', () => {
  const offRouteFix = createFix(-41, 50);

  it('does not reroute on isolated stray fixes', () => {
    const onRouteFix = createFix(0, 50);
    const fixes = [offRouteFix, onRouteFix, offRouteFix, onRouteFix, offRouteFix];

    expect(applyFixes(route, fixes).rerouteCount).toBe(0);
  });

  it('reroutes once while the position stays more than 40 m off the route', () => {
    expect(applyFixes(route, repeatFix(offRouteFix, 10)).rerouteCount).toBe(1);
  });

  it('does not reroute within 40 m of an edge whose nodes are farther away', () => {
    expect(applyFixes(route, repeatFix(createFix(-39, 50), 10)).rerouteCount).toBe(0);
  });

  it('does not reroute on fixes with poor accuracy', () => {
    const fixes = repeatFix({ ...offRouteFix, accuracyMeters: 80 }, 10);

    expect(applyFixes(route, fixes).rerouteCount).toBe(0);
  });

  it('reroutes when the confirmed level is not on the route', () => {
    expect(applyFixes(route, repeatFix(createFix(0, 50, { level: 2 }), 10)).rerouteCount).toBe(1);
  });
});

describe('getGuidance', () => {
  it.each([60, 10])('shows the next turn %d m before it', (metersToStep) => {
    const { progress } = applyFixes(route, [createFix(0, 100 - metersToStep)]);

    expect(getGuidance(route, progress)).toMatchObject({
      step: { maneuver: 'right' },
      metersToStep: expect.closeTo(metersToStep),
    });
  });

  it('reports the remaining distance', () => {
    const { progress } = applyFixes(route, [createFix(30, 100)]);

    expect(getGuidance(route, progress).remaining.meters).toBeCloseTo(170);
  });

  it('offers the target level for confirmation at the stairs', () => {
    const { progress } = applyFixes(stairsRoute, [createFix(45, 0)]);

    expect(getGuidance(stairsRoute, progress).levelToConfirm).toBe(3);
  });

  it('reports arrival within 15 m of the destination', () => {
    const { progress } = applyFixes(route, [createFix(100, 186)]);

    expect(getGuidance(route, progress).hasArrived).toBe(true);
  });
});

describe('getPointAlongRoute', () => {
  it('interpolates within a leg', () => {
    const { lat, lng } = createPoint(50, 100);

    expect(getPointAlongRoute(route, 150)).toEqual({
      lat: expect.closeTo(lat, 6),
      lng: expect.closeTo(lng, 6),
      level: 1,
    });
  });

  it('clamps to the destination', () => {
    expect(getPointAlongRoute(route, 999)).toEqual(createPoint(100, 200));
  });
});
