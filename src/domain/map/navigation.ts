import {
  confirmLevelChange,
  type Destination,
  getPointAlongRoute,
  INITIAL_PROGRESS,
  type LevelPoint,
  planRoute,
  type PositionFix,
  type RouteProgress,
  type RouteResult,
  type RoutingGraph,
  skipStep,
  updateProgress,
} from '@/domain/routing';
import type { WalkingOrigin } from './origin';

/** Each value is compared by identity. */
interface NavigationInput {
  graph: RoutingGraph;
  destination: Destination;
  /** The start or the latest position. Null while neither is known. */
  origin: WalkingOrigin | null;
  position: PositionFix | null;
}

export interface Navigation extends NavigationInput {
  origin: WalkingOrigin;
  result: RouteResult;
  progress: RouteProgress;
  /** The level that `progress` is on. */
  level: number;
}

/** Returns `current` itself when `input` holds nothing new. */
export function advanceNavigation(
  current: Navigation | null,
  input: NavigationInput,
): Navigation | null {
  // A lost signal keeps the route, from the last known point.
  const origin = input.origin ?? current?.origin;
  if (!origin) return null;
  if (!current || input.graph !== current.graph || input.destination !== current.destination) {
    const hasNoNewOrigin =
      current &&
      (!input.origin || (origin.source !== 'position' && isSamePoint(origin, current.origin)));
    return startNavigation(input, origin, hasNoNewOrigin ? getReachedPoint(current) : origin);
  }
  if (origin.source !== 'position') {
    return isSamePoint(origin, current.origin) ? current : startNavigation(input, origin, origin);
  }

  const { position } = input;
  if (!position || position === current.position || !input.origin) return current;
  const isLevelEdited = position.level !== current.level;
  if (current.result.status !== 'found' || current.origin.source !== 'position' || isLevelEdited) {
    return startNavigation(input, origin, origin);
  }
  const { progress, shouldReroute } = updateProgress(
    current.result.route,
    current.progress,
    position,
  );
  if (shouldReroute) return startNavigation(input, origin, origin);
  return { ...current, origin, position, progress };
}

/** Moves on by hand: past a level change if the visitor is at one, else to the next step. */
export function completeStep(navigation: Navigation): Navigation {
  const { result, progress } = navigation;
  if (result.status !== 'found') return navigation;
  const targetLevel = result.route.steps[progress.stepIndex]?.targetLevel ?? null;
  return targetLevel === null
    ? { ...navigation, progress: skipStep(result.route, progress) }
    : { ...navigation, progress: confirmLevelChange(result.route, progress), level: targetLevel };
}

function startNavigation(
  input: NavigationInput,
  origin: WalkingOrigin,
  start: LevelPoint,
): Navigation {
  const result = planRoute(input.graph, start, input.destination);
  return { ...input, origin, result, progress: INITIAL_PROGRESS, level: start.level };
}

/** Without a position, the visitor is taken to be at the last step that they moved on to. */
export function getReachedPoint({ result, progress, origin }: Navigation): LevelPoint {
  return result.status === 'found'
    ? getPointAlongRoute(result.route, progress.metersFromStart)
    : origin;
}

function isSamePoint(first: LevelPoint, second: LevelPoint): boolean {
  return first.lat === second.lat && first.lng === second.lng && first.level === second.level;
}
