export { getDistanceMeters, interpolatePoint, toLatLng, toPlanarPoint } from './geometry';
export { buildGraph, type RoutingGraph } from './graph';
export { getGuidance, getPointAlongRoute, skipStep, type Guidance } from './guidance';
export { findNearest, rankByWalk, type NearestResult } from './nearest';
export { planRoute, type RouteResult } from './planRoute';
export {
  describePosition,
  FAR_FROM_VENUE_METERS,
  getMetersFromVenue,
  isAccuracyPoor,
  isFarFromVenue,
} from './position';
export {
  confirmLevelChange,
  INITIAL_PROGRESS,
  updateProgress,
  type RouteProgress,
} from './progress';
export type * from './types';
export { createWalk, getWalkingMinutes } from './walk';
