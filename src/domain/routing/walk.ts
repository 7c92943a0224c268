import type { Walk } from './types';

const WALKING_METERS_PER_SECOND = 1.3;

export function createWalk(meters: number): Walk {
  return { meters, seconds: meters / WALKING_METERS_PER_SECOND };
}

/** Whole minutes for display, at least 1. */
export function getWalkingMinutes({ seconds }: Walk): number {
  return Math.max(1, Math.round(seconds / 60));
}
