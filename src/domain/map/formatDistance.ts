import { getWalkingMinutes, type Walk } from '@/domain/routing';

const FEET_PER_METER = 3.28084;
const METERS_PER_MILE = 1609.344;

export type MeasurementSystem = 'metric' | 'us' | 'uk';

/** Rounded no finer than GPS resolves: "235 m", "1.2 km", "770 ft", "260 yd", "0.8 mi". */
export function formatDistance(meters: number, system: MeasurementSystem): string {
  if (system === 'metric') return formatInUnits([meters, 'm', 5], [meters / 1000, 'km']);
  const feet = meters * FEET_PER_METER;
  const miles = meters / METERS_PER_MILE;
  return formatInUnits(system === 'uk' ? [feet / 3, 'yd', 5] : [feet, 'ft', 10], [miles, 'mi']);
}

export function formatWalkingTime(walk: Walk): string {
  return `${getWalkingMinutes(walk)} min`;
}

function formatInUnits(
  [shortCount, shortUnit, increment]: [count: number, unit: string, increment: number],
  [longCount, longUnit]: [count: number, unit: string],
): string {
  const roundedCount = Math.max(increment, Math.round(shortCount / increment) * increment);
  if (roundedCount < 1000) return `${roundedCount} ${shortUnit}`;
  const maximumFractionDigits = longCount < 10 ? 1 : 0;
  return `${longCount.toLocaleString('en-US', { maximumFractionDigits })} ${longUnit}`;
}
