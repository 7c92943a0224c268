import type { Destination, Maneuver, NamedPath, RouteStep } from './types';

export type StepText = Pick<RouteStep, 'maneuver' | 'instruction' | 'detail'>;

interface Heading {
  path: NamedPath | null;
  /** What lies ahead, for a run that is on no named path. */
  towardName: string;
}

const COMPASS_DIRECTIONS = [
  'north',
  'northeast',
  'east',
  'southeast',
  'south',
  'southwest',
  'west',
  'northwest',
];

export function describeDeparture(
  { path, towardName }: Heading,
  bearingDegrees: number,
  exitLevel: number | null,
): StepText {
  const direction = COMPASS_DIRECTIONS[Math.round(bearingDegrees / 45) % 8];
  const location = path ? `on ${path.name}` : `toward ${towardName}`;
  const instruction = `Head ${direction} ${location}`;
  return exitLevel === null
    ? { maneuver: 'depart', instruction, detail: null }
    : { maneuver: 'straight', instruction: `Exit on Level ${exitLevel}`, detail: instruction };
}

export function describeTurn(
  { path, towardName }: Heading,
  turnDegrees: number,
  referenceName: string | null,
): StepText {
  const { maneuver, verb } = classifyTurn(turnDegrees);
  if (!path) return { maneuver, instruction: `${verb} toward ${towardName}`, detail: null };
  if (referenceName && path.type === 'walkway') {
    return { maneuver, instruction: `${verb} at ${referenceName}`, detail: `Follow ${path.name}` };
  }
  const preposition = path.type === 'tunnel' ? 'into' : 'onto';
  return { maneuver, instruction: `${verb} ${preposition} ${path.name}`, detail: null };
}

export function describeLevelChange(
  path: NamedPath | null,
  level: number,
  targetLevel: number,
): StepText {
  const maneuver = path?.type === 'elevator' || path?.type === 'escalator' ? path.type : 'stairs';
  const direction = targetLevel > level ? 'up' : 'down';
  const means = maneuver === 'elevator' ? maneuver : `${maneuver} ${direction}`;
  const instruction = `Take the ${means} to Level ${targetLevel}`;
  return { maneuver, instruction, detail: path?.name ?? null };
}

/** `turnDegrees` is the turn from the path to a destination beside it, or 0. */
export function describeArrival({ name, seat }: Destination, turnDegrees: number): StepText {
  const side = Math.abs(turnDegrees) >= 45 ? `On your ${getSide(turnDegrees)}` : null;
  const detail = seat ? `Row ${seat.row}, Seat ${seat.seat}` : side;
  return { maneuver: 'arrive', instruction: `Arrive at ${name}`, detail };
}

function classifyTurn(turnDegrees: number): { maneuver: Maneuver; verb: string } {
  const side = getSide(turnDegrees);
  const angle = Math.abs(turnDegrees);
  if (angle < 20) return { maneuver: 'straight', verb: 'Continue' };
  if (angle < 55) return { maneuver: `slight_${side}`, verb: `Bear ${side}` };
  if (angle < 135) return { maneuver: side, verb: `Turn ${side}` };
  return { maneuver: `sharp_${side}`, verb: `Turn sharply ${side}` };
}

function getSide(turnDegrees: number): 'left' | 'right' {
  return turnDegrees < 0 ? 'left' : 'right';
}
