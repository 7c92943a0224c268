import { formatVenueTime } from '../common/venue-time.js';
import type { RaceResponse, RaceSummaryResponse } from './races.dto.js';
import type { RaceWithEntries } from './races.repository.js';
import type { Race } from './races.table.js';

export function toRaceSummaryResponse(race: Race, timeZone: string): RaceSummaryResponse {
  return { ...race, postTime: formatVenueTime(race.postTime, timeZone) };
}

export function toRaceResponse(race: RaceWithEntries, timeZone: string): RaceResponse {
  return {
    ...toRaceSummaryResponse(race, timeZone),
    entries: race.entries.map((entry) => ({
      ...entry,
      finishPosition: race.status === 'official' ? entry.finishPosition : null,
    })),
    picks: race.picks,
  };
}
