import { interpolatePoint } from './geometry';
import { getItem } from './getItem';
import { getStepPoint, hasArrived, type RouteProgress } from './progress';
import type { LevelPoint, Route, RouteStep, Walk } from './types';
import { createWalk } from './walk';

// A step stays in the banner this far past its start, so it is still shown while turning.
const STEP_DISPLAY_METERS = 5;

export interface Guidance {
  /** The step for the turn banner: "In `metersToStep`, `step.instruction`". */
  step: RouteStep;
  stepIndex: number;
  metersToStep: number;
  remaining: Walk;
  /** The level to offer for confirmation while the visitor is at stairs or an elevator. */
  levelToConfirm: number | null;
  hasArrived: boolean;
}

export function getGuidance(route: Route, progress: RouteProgress): Guidance {
  const isArrived = hasArrived(route, progress);
  const metersFromStart = isArrived ? route.meters : progress.metersFromStart;
  const stepIndex = isArrived ? progress.stepIndex : findBannerStepIndex(route, progress);
  return {
    step: getItem(route.steps, stepIndex),
    stepIndex,
    metersToStep: Math.max(0, getStepPoint(route, stepIndex).metersFromStart - metersFromStart),
    remaining: createWalk(route.meters - metersFromStart),
    levelToConfirm: getItem(route.steps, progress.stepIndex).targetLevel,
    hasArrived: isArrived,
  };
}

/** Moves on by one step, for a visitor whose position cannot do it. */
export function skipStep(route: Route, progress: RouteProgress): RouteProgress {
  if (hasArrived(route, progress)) return progress;
  const stepIndex = progress.stepIndex + 1;
  const { metersFromStart } = getStepPoint(route, stepIndex);
  return { stepIndex, metersFromStart, offRouteFixCount: 0 };
}

/** The point `meters` along the route. During a level change it is on the level being left. */
export function getPointAlongRoute({ points }: Route, meters: number): LevelPoint {
  const endIndex = points.findIndex((point) => point.metersFromStart > meters);
  const end = getItem(points, endIndex === -1 ? points.length - 1 : endIndex);
  const start = endIndex > 0 ? points[endIndex - 1] : undefined;
  if (!start) return { lat: end.lat, lng: end.lng, level: end.level };
  const fraction = (meters - start.metersFromStart) / (end.metersFromStart - start.metersFromStart);
  return { ...interpolatePoint(start, end, fraction), level: start.level };
}

/**
 * Steps advance early and several at once where turns are close together, so the banner shows the
 * first step that the visitor has not yet performed, which may precede the current one.
 */
function findBannerStepIndex(route: Route, { stepIndex, metersFromStart }: RouteProgress): number {
  const isPending = (index: number): boolean =>
    metersFromStart < getStepPoint(route, index).metersFromStart + STEP_DISPLAY_METERS;
  if (!isPending(stepIndex)) {
    return getItem(route.steps, stepIndex).targetLevel === null ? stepIndex + 1 : stepIndex;
  }
  let index = stepIndex;
  while (index > 0 && getItem(route.steps, index - 1).targetLevel === null && isPending(index - 1))
    index--;
  return index;
}
