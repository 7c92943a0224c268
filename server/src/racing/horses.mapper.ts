import { getMediaPath } from '../media/media-path.js';
import type { HorseRaceResponse, HorseSummaryResponse } from './horses.dto.js';
import type { HorseRace } from './horses.repository.js';
import type { Horse } from './horses.table.js';
import { toRaceSummaryResponse } from './races.mapper.js';

export function toHorseSummaryResponse(horse: Horse, rank: number | null): HorseSummaryResponse {
  const { id, name, trainer, jockey, points } = horse;
  return { id, name, trainer, jockey, points, rank, photoUrl: getMediaPath(horse.photoId) };
}

export function toHorseRaceResponse(
  { race, entry }: HorseRace,
  timeZone: string,
): HorseRaceResponse {
  return {
    ...toRaceSummaryResponse(race, timeZone),
    programNumber: entry.programNumber,
    scratched: entry.scratched,
    finishPosition: race.status === 'official' ? entry.finishPosition : null,
  };
}
