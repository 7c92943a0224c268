import { Injectable } from '@nestjs/common';
import { addMilliseconds, DAY_MS } from '../common/time.js';
import { getVenueDate } from '../common/venue-time.js';
import { Clock } from '../config/clock.js';
import { Database } from '../database/database.js';
import { NotFoundProblem } from '../http/problem.js';
import { VenueSettingsService } from '../venue-settings/venue-settings.service.js';
import type { HorseResponse, LeaderboardResponse } from './horses.dto.js';
import { toHorseRaceResponse, toHorseSummaryResponse } from './horses.mapper.js';
import { HorsesRepository } from './horses.repository.js';

@Injectable()
export class HorsesService {
  constructor(
    private readonly database: Database,
    private readonly repository: HorsesRepository,
    private readonly venueSettings: VenueSettingsService,
    private readonly clock: Clock,
  ) {}

  async getLeaderboard(): Promise<LeaderboardResponse> {
    const contenders = await this.repository.findContenders(this.database);
    const items = contenders.map((horse) => {
      const rank = contenders.findIndex(({ points }) => points === horse.points) + 1;
      return toHorseSummaryResponse(horse, rank);
    });
    return { items };
  }

  async getHorse(horseId: string): Promise<HorseResponse> {
    const horse = await this.repository.findHorse(this.database, horseId);
    if (!horse) throw new NotFoundProblem('Horse');

    const now = this.clock.getTime();
    const { timeZone } = await this.venueSettings.getSettings();
    const year = Number(getVenueDate(now, timeZone).slice(0, 4));
    const rank =
      horse.points > 0
        ? (await this.repository.countHorsesAbove(this.database, horse.points)) + 1
        : null;
    const since = addMilliseconds(now, -DAY_MS);
    const upcomingRaces = await this.repository.findUpcomingRaces(this.database, horseId, since);
    const recentRaces = await this.repository.findRecentRaces(this.database, horseId);
    return {
      ...toHorseSummaryResponse(horse, rank),
      age: horse.foalingYear && year - horse.foalingYear,
      description: horse.description,
      sire: horse.sire,
      dam: horse.dam,
      upcomingRaces: upcomingRaces.map((race) => toHorseRaceResponse(race, timeZone)),
      recentRaces: recentRaces.map((race) => toHorseRaceResponse(race, timeZone)),
    };
  }
}
