import { Injectable } from '@nestjs/common';
import type { StaffList } from '../common/staff-list.js';
import { addMilliseconds, HOUR_MS } from '../common/time.js';
import { parseVenueTime } from '../common/venue-time.js';
import { Database } from '../database/database.js';
import { InvalidRequestProblem } from '../http/problem.js';
import { VenueSettingsService } from '../venue-settings/venue-settings.service.js';
import { RaceEditor } from './race-editor.js';
import { assertValidResults } from './race-results.js';
import type { RaceResponse } from './races.dto.js';
import { toRaceResponse } from './races.mapper.js';
import { RacesRepository } from './races.repository.js';
import { RacesService } from './races.service.js';
import { rethrowAsConflict } from './racing-constraints.js';
import { StaffRacesRepository } from './staff-races.repository.js';
import type {
  RaceRequest,
  RaceStatusRequest,
  ResultsRequest,
  StaffRacesQuery,
} from './staff-racing.dto.js';

/** From the midnight that starts a card's date until 6 am on the next day. */
const MAX_CARD_DURATION_MS = 30 * HOUR_MS;

@Injectable()
export class StaffRacesService {
  constructor(
    private readonly database: Database,
    private readonly repository: StaffRacesRepository,
    private readonly racesRepository: RacesRepository,
    private readonly races: RacesService,
    private readonly editor: RaceEditor,
    private readonly venueSettings: VenueSettingsService,
  ) {}

  async listRaces(query: StaffRacesQuery): Promise<StaffList<RaceResponse>> {
    const { timeZone } = await this.venueSettings.getSettings();
    const { items, total } = await this.repository.findRacePage(this.database, query);
    const races = await this.racesRepository.addEntries(this.database, items);
    return { items: races.map((race) => toRaceResponse(race, timeZone)), total };
  }

  async createRace(idempotencyKey: string, request: RaceRequest): Promise<RaceResponse> {
    const postTime = await this.parsePostTime(request);
    const race = await this.repository
      .insertRace(this.database, { ...request, postTime, idempotencyKey })
      .catch(rethrowAsConflict);
    return this.races.getRace(race.id);
  }

  async updateRace(raceId: string, request: RaceRequest): Promise<RaceResponse> {
    const postTime = await this.parsePostTime(request);
    await this.repository
      .updateRace(this.database, raceId, { ...request, postTime })
      .catch(rethrowAsConflict);
    return this.races.getRace(raceId);
  }

  async setStatus(raceId: string, { status }: RaceStatusRequest): Promise<RaceResponse> {
    await this.repository.updateRace(this.database, raceId, { status });
    return this.races.getRace(raceId);
  }

  /** Replaces any earlier result and makes the race official. */
  async recordResults(raceId: string, request: ResultsRequest): Promise<RaceResponse> {
    await this.editor.editRace(raceId, async (transaction, race) => {
      assertValidResults(race, request);
      for (const { id } of race.entries) {
        const finisher = request.finishers.find(({ entryId }) => entryId === id);
        const finishPosition = finisher?.finishPosition ?? null;
        await this.repository.updateEntry(transaction, id, { finishPosition });
      }
      await this.repository.updateRace(transaction, raceId, { status: 'official' });
    });
    return this.races.getRace(raceId);
  }

  deleteRace(raceId: string): Promise<void> {
    return this.repository.deleteRace(this.database, raceId);
  }

  private async parsePostTime(request: RaceRequest): Promise<Date> {
    const { timeZone } = await this.venueSettings.getSettings();
    const postTime = new Date(request.postTime);
    const dateStart = parseVenueTime(request.date, '00:00', timeZone);
    if (postTime < dateStart || postTime > addMilliseconds(dateStart, MAX_CARD_DURATION_MS)) {
      throw new InvalidRequestProblem(
        `postTime: must be on ${request.date} at the venue, or before 6 am on the next day`,
      );
    }
    return postTime;
  }
}
