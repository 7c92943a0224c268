import { getDistanceMeters, projectOntoSegment, toPlanarPoint } from './geometry';
import { getItem } from './getItem';
import { isAccuracyPoor } from './position';
import type { LevelPoint, PositionFix, Route, RoutePoint } from './types';

const STEP_ADVANCE_METERS = 15;
const OFF_ROUTE_METERS = 40;
// Reflections off a grandstand produce isolated fixes tens of meters from the true position.
const REROUTE_FIX_COUNT = 3;

export interface RouteProgress {
  /** The current step. It never decreases, and is the last step once the visitor has arrived. */
  stepIndex: number;
  metersFromStart: number;
  /** Consecutive accurate fixes more than OFF_ROUTE_METERS from the rest of the route. */
  offRouteFixCount: number;
}

interface ProgressUpdate {
  progress: RouteProgress;
  /** True for one fix of each departure: plan a new route from it and reset the progress. */
  shouldReroute: boolean;
}

export const INITIAL_PROGRESS: RouteProgress = {
  stepIndex: 0,
  metersFromStart: 0,
  offRouteFixCount: 0,
};

interface RouteMatch {
  /** The first point of the matched leg. */
  pointIndex: number;
  metersFromStart: number;
  distanceMeters: number;
}

export function updateProgress(
  route: Route,
  progress: RouteProgress,
  fix: PositionFix,
): ProgressUpdate {
  // A fix that may be 50 m wrong cannot resolve a threshold of 15 m or 40 m.
  if (isAccuracyPoor(fix.accuracyMeters) || hasArrived(route, progress)) {
    return { progress, shouldReroute: false };
  }

  const match = matchRoute(route, progress.stepIndex, fix);
  if (!match || match.distanceMeters > OFF_ROUTE_METERS) {
    const offRouteFixCount = progress.offRouteFixCount + 1;
    return {
      progress: { ...progress, offRouteFixCount },
      shouldReroute: offRouteFixCount === REROUTE_FIX_COUNT,
    };
  }

  const stepIndex = advanceStepIndex(route, progress.stepIndex, match, fix);
  // Between the two thresholds a match on a later step is not trusted, so the position holds.
  const isMatchTrusted = match.pointIndex < (route.steps[stepIndex + 1]?.pointIndex ?? Infinity);
  const metersFromStart = isMatchTrusted ? match.metersFromStart : progress.metersFromStart;
  return { progress: { stepIndex, metersFromStart, offRouteFixCount: 0 }, shouldReroute: false };
}

/**
 * Moves past the next level change. The caller stores that step's `targetLevel` as the visitor's
 * level. Without a level change ahead, `progress` is returned unchanged.
 */
export function confirmLevelChange(route: Route, progress: RouteProgress): RouteProgress {
  const levelStepIndex = route.steps.findIndex(
    (step, index) => index >= progress.stepIndex && step.targetLevel !== null,
  );
  if (levelStepIndex === -1) return progress;
  const stepIndex = levelStepIndex + 1;
  const { metersFromStart } = getStepPoint(route, stepIndex);
  return { stepIndex, metersFromStart, offRouteFixCount: 0 };
}

export function hasArrived(route: Route, progress: RouteProgress): boolean {
  return progress.stepIndex === route.steps.length - 1;
}

export function getStepPoint(route: Route, stepIndex: number): RoutePoint {
  return getItem(route.points, getItem(route.steps, stepIndex).pointIndex);
}

/**
 * The nearest leg within the first remaining stretch of the route on the level of `point`. A later
 * stretch on that level lies beyond a level change that the visitor has not confirmed.
 */
function matchRoute(route: Route, stepIndex: number, point: LevelPoint): RouteMatch | null {
  const { points } = route;
  // The current step began up to STEP_ADVANCE_METERS early, so the previous one may still match.
  const previousStep = route.steps[stepIndex - 1];
  const firstStep =
    previousStep?.targetLevel === null ? previousStep : getItem(route.steps, stepIndex);
  let index = firstStep.pointIndex;
  while (index < points.length && getItem(points, index).level !== point.level) index++;

  let match: RouteMatch | null = null;
  for (; points[index]?.level === point.level; index++) {
    const start = getItem(points, index);
    const next = points[index + 1];
    const end = next?.level === point.level ? next : start;
    const { fraction, distanceMeters } = projectOntoSegment(
      { x: 0, y: 0 },
      toPlanarPoint(point, start),
      toPlanarPoint(point, end),
    );
    if (match && distanceMeters >= match.distanceMeters) continue;
    const legMeters = end.metersFromStart - start.metersFromStart;
    const metersFromStart = start.metersFromStart + legMeters * fraction;
    match = { pointIndex: index, metersFromStart, distanceMeters };
  }
  return match;
}

function advanceStepIndex(
  route: Route,
  currentStepIndex: number,
  match: RouteMatch,
  point: LevelPoint,
): number {
  const isOnRoute = match.distanceMeters <= STEP_ADVANCE_METERS;
  let stepIndex = currentStepIndex;
  while (stepIndex < route.steps.length - 1) {
    const nextPoint = getStepPoint(route, stepIndex + 1);
    const isPassed =
      isOnRoute && getItem(route.steps, stepIndex + 1).pointIndex <= match.pointIndex;
    const isReached =
      nextPoint.level === point.level && getDistanceMeters(point, nextPoint) <= STEP_ADVANCE_METERS;
    if (!isPassed && !isReached) break;
    stepIndex++;
  }
  return stepIndex;
}
