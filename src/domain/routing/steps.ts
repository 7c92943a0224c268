import { findClosestOnLevel, getBearingDegrees, getTurnDegrees } from './geometry';
import { getItem } from './getItem';
import {
  describeArrival,
  describeDeparture,
  describeLevelChange,
  describeTurn,
  type StepText,
} from './instructions';
import type { Destination, RoutePoint, RouteStep, RoutingPoi } from './types';

// Smaller changes of bearing are the curve of a path, not a decision.
const MIN_TURN_DEGREES = 35;
const MIN_FORK_DEGREES = 20;
// An unnamed first or last leg up to this long is within sight, so it gets no step of its own.
const SHORT_LINK_METERS = 15;
// A run this short to or from a level change is its lobby, best named after what follows it.
const LOBBY_METERS = 25;
const TURN_REFERENCE_METERS = 20;

/** The points from `startIndex` to `endIndex` that one step covers. */
interface Run {
  startIndex: number;
  endIndex: number;
}

export function buildSteps(
  points: RoutePoint[],
  destination: Destination,
  pois: readonly RoutingPoi[],
): RouteStep[] {
  const lastIndex = points.length - 1;
  const directed = getDirectedRun(points);
  // A lot's POI is an arbitrary point in it, so nobody can see where "at Lot A" would be.
  const referencePois = pois.filter(
    (poi) => poi.type !== 'parking' && poi.nodeId !== destination.nodeId,
  );
  const runs = splitIntoRuns(points, directed);

  const steps = runs.map((run, runIndex): RouteStep => {
    const pointIndex = runIndex === 0 ? 0 : run.startIndex;
    const start = getItem(points, pointIndex);
    const end = getItem(points, runIndex === runs.length - 1 ? lastIndex : run.endIndex);
    return {
      ...describeRun(points, run, runIndex === 0, destination, referencePois),
      pointIndex,
      meters: end.metersFromStart - start.metersFromStart,
      level: start.level,
      targetLevel: end.level === start.level ? null : end.level,
    };
  });

  const arrivalTurnDegrees = directed.endIndex < lastIndex ? getTurnAt(points, lastIndex - 1) : 0;
  const arrival = {
    ...describeArrival(destination, arrivalTurnDegrees),
    pointIndex: lastIndex,
    meters: 0,
    level: getItem(points, lastIndex).level,
    targetLevel: null,
  };
  return [...steps, arrival];
}

/** The route without its short unnamed legs at either end. */
function getDirectedRun(points: RoutePoint[]): Run {
  const lastIndex = points.length - 1;
  const totalMeters = getItem(points, lastIndex).metersFromStart;
  let startIndex = 0;
  while (
    startIndex + 2 <= lastIndex &&
    getItem(points, startIndex + 1).path === null &&
    getItem(points, startIndex + 1).metersFromStart <= SHORT_LINK_METERS &&
    !isLevelChange(points, startIndex + 1)
  ) {
    startIndex++;
  }
  const hasShortLastLeg =
    lastIndex - 2 >= startIndex &&
    getItem(points, lastIndex).path === null &&
    totalMeters - getItem(points, lastIndex - 1).metersFromStart <= SHORT_LINK_METERS &&
    !isLevelChange(points, lastIndex - 2);
  return { startIndex, endIndex: hasShortLastLeg ? lastIndex - 1 : lastIndex };
}

function splitIntoRuns(points: RoutePoint[], directed: Run): Run[] {
  const runs: Run[] = [];
  let startIndex = directed.startIndex;
  for (let index = startIndex + 1; index <= directed.endIndex; index++) {
    if (index === directed.endIndex || isDecisionPoint(points, index)) {
      runs.push({ startIndex, endIndex: index });
      startIndex = index;
    }
  }
  return runs;
}

function isDecisionPoint(points: RoutePoint[], index: number): boolean {
  const incomingPath = getItem(points, index).path;
  const outgoingPath = getItem(points, index + 1).path;
  if (isLevelChange(points, index - 1) || isLevelChange(points, index)) {
    return incomingPath !== outgoingPath;
  }
  const isNewPath = incomingPath?.name !== outgoingPath?.name;
  const entersStructure = outgoingPath !== null && outgoingPath.type !== 'walkway';
  if (isNewPath && (entersStructure || incomingPath?.type === 'tunnel')) return true;
  return Math.abs(getTurnAt(points, index)) >= (isNewPath ? MIN_FORK_DEGREES : MIN_TURN_DEGREES);
}

/** Whether the leg that starts at `index` ends on another level. */
function isLevelChange(points: RoutePoint[], index: number): boolean {
  return getItem(points, index).level !== getItem(points, index + 1).level;
}

function getTurnAt(points: RoutePoint[], index: number): number {
  return getTurnDegrees(
    getItem(points, index - 1),
    getItem(points, index),
    getItem(points, index + 1),
  );
}

function describeRun(
  points: RoutePoint[],
  { startIndex, endIndex }: Run,
  isFirstRun: boolean,
  destination: Destination,
  referencePois: readonly RoutingPoi[],
): StepText {
  const start = getItem(points, startIndex);
  const next = getItem(points, startIndex + 1);
  const end = getItem(points, endIndex);
  if (isLevelChange(points, startIndex)) {
    return describeLevelChange(next.path, start.level, end.level);
  }

  // A run may leave a POI's link straight onto a path, which then names the run.
  const path = points.slice(startIndex + 1, endIndex + 1).find((point) => point.path)?.path ?? null;
  const nextPath = points.slice(endIndex + 1).find((point) => point.path)?.path;
  const followsLevelChange = !isFirstRun && isLevelChange(points, startIndex - 1);
  const precedesLevelChange = endIndex < points.length - 1 && isLevelChange(points, endIndex);
  const isLobby =
    (followsLevelChange || precedesLevelChange) &&
    end.metersFromStart - start.metersFromStart <= LOBBY_METERS;
  const heading = { path: isLobby ? null : path, towardName: nextPath?.name ?? destination.name };
  if (isFirstRun || followsLevelChange) {
    const exitLevel = isFirstRun ? null : start.level;
    return describeDeparture(heading, getBearingDegrees(start, next), exitLevel);
  }
  const referencePoi = findClosestOnLevel(referencePois, start, TURN_REFERENCE_METERS);
  return describeTurn(heading, getTurnAt(points, startIndex), referencePoi?.name ?? null);
}
