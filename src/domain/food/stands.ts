import { MINUTE_MS } from '@/constants/time';
import type { Stand } from '@/types/food';
import { getWalkingMinutes, type Walk } from '../routing';

const PICKUP_MINUTES = 1;
// Further ahead, every stand is in time and the wait will have changed.
const MAX_MINUTES_TO_POST = 90;

export interface ReturnEstimate {
  isInTime: boolean;
  message: string;
}

interface ReturnInputs {
  stand: Stand;
  walkToStand: Walk | undefined;
  walkToSeat: Walk | undefined;
  race: { number: number; postTime: string } | null | undefined;
  nowMs: number;
}

/** Open stands first, then by walking distance. Stands without a walk keep their order. */
export function sortStands(stands: Stand[], walks: ReadonlyMap<string, Walk>): Stand[] {
  const getMeters = ({ id }: Stand): number => walks.get(id)?.meters ?? Number.MAX_SAFE_INTEGER;
  return [...stands].sort(
    (first, second) =>
      Number(second.open) - Number(first.open) || getMeters(first) - getMeters(second),
  );
}

/** Whether someone who orders now is back at their seat by post time. Null when an input is unknown. */
export function estimateReturn({
  stand,
  walkToStand,
  walkToSeat,
  race,
  nowMs,
}: ReturnInputs): ReturnEstimate | null {
  if (!stand.open || !walkToStand || !walkToSeat || !race) return null;
  const minutesToPost = (Date.parse(race.postTime) - nowMs) / MINUTE_MS;
  if (minutesToPost <= 0 || minutesToPost > MAX_MINUTES_TO_POST) return null;

  // The kitchen works while the visitor walks there.
  const minutesToPickup = Math.max(getWalkingMinutes(walkToStand), stand.waitMinutes);
  const minutesToSeat = minutesToPickup + PICKUP_MINUTES + getWalkingMinutes(walkToSeat);
  const spareMinutes = Math.floor(minutesToPost - minutesToSeat);
  const raceName = `Race\u00a0${race.number}`;
  if (spareMinutes < 0) return { isInTime: false, message: `You’d miss the start of ${raceName}` };
  if (spareMinutes === 0)
    return { isInTime: false, message: `Back at your seat just as ${raceName} starts` };
  return { isInTime: true, message: `Back at your seat ${spareMinutes} min before ${raceName}` };
}
