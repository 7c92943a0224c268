import {
  NEUTRAL_SADDLE_CLOTH,
  SADDLE_CLOTHS,
  type SaddleClothColors,
} from '@/constants/saddleCloths';
import type { Race, RaceEntry } from '@/types/racing';
import { formatOrdinal } from './raceText';

type Finisher = RaceEntry & { finishPosition: number };

/** 1A wears the colors of 1. */
export function getSaddleClothColors(programNumber: string): SaddleClothColors {
  return SADDLE_CLOTHS[Number.parseInt(programNumber, 10) - 1] ?? NEUTRAL_SADDLE_CLOTH;
}

export function countRunners({ entries }: Race): number {
  return entries.filter(({ scratched, alsoEligible }) => !scratched && !alsoEligible).length;
}

export function getFinishers({ entries }: Race): Finisher[] {
  return entries
    .filter((entry): entry is Finisher => entry.finishPosition !== null)
    .sort((first, second) => first.finishPosition - second.finishPosition);
}

/** For a screen reader, which would read 5-2 as a range or a date and skip a strikethrough. */
export function describeEntry(entry: RaceEntry): string {
  const odds = entry.morningLine && `morning line ${entry.morningLine.replace('-', ' to ')}`;
  return [
    entry.finishPosition && formatOrdinal(entry.finishPosition),
    `Number ${entry.programNumber}`,
    entry.horseName,
    entry.scratched ? 'scratched' : odds,
    entry.jockey && `jockey ${entry.jockey}`,
    entry.trainer && `trainer ${entry.trainer}`,
  ]
    .filter(Boolean)
    .join(', ');
}
