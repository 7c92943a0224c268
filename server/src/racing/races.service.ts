import { Injectable } from '@nestjs/common';
import { addMilliseconds, HOUR_MS } from '../common/time.js';
import { formatVenueTime, getVenueDate } from '../common/venue-time.js';
import { Clock } from '../config/clock.js';
import { Database } from '../database/database.js';
import { NotFoundProblem } from '../http/problem.js';
import { VenueSettingsService } from '../venue-settings/venue-settings.service.js';
import type { RaceCalendarResponse, RaceCardResponse, RaceResponse } from './races.dto.js';
import { toRaceResponse } from './races.mapper.js';
import { RacesRepository } from './races.repository.js';

/** A card stays current past midnight while it has an upcoming race this close to now. */
const CARD_IN_PROGRESS_MS = 3 * HOUR_MS;

@Injectable()
export class RacesService {
  constructor(
    private readonly database: Database,
    private readonly repository: RacesRepository,
    private readonly venueSettings: VenueSettingsService,
    private readonly clock: Clock,
  ) {}

  async getCalendar(): Promise<RaceCalendarResponse> {
    const now = this.clock.getTime();
    const { timeZone } = await this.venueSettings.getSettings();
    const today = getVenueDate(now, timeZone);
    const { pastDates, futureDates, hasRacesToday } = await this.repository.findNearestDates(
      this.database,
      today,
    );
    const [imminentRace] = await this.repository.findUpcomingRaces(
      this.database,
      addMilliseconds(now, -CARD_IN_PROGRESS_MS),
      addMilliseconds(now, CARD_IN_PROGRESS_MS),
    );
    const nearestDate = hasRacesToday ? today : (futureDates[0] ?? today);
    return {
      items: [...pastDates.reverse(), today, ...futureDates],
      currentDate: imminentRace?.date ?? nearestDate,
      venueTime: formatVenueTime(now, timeZone),
    };
  }

  async getRaceCard(requestedDate?: string): Promise<RaceCardResponse> {
    const date = requestedDate ?? (await this.getCalendar()).currentDate;
    const { timeZone } = await this.venueSettings.getSettings();
    const races = await this.repository.findRaceCard(this.database, date);
    return { date, items: races.map((race) => toRaceResponse(race, timeZone)) };
  }

  async getRace(raceId: string): Promise<RaceResponse> {
    const { timeZone } = await this.venueSettings.getSettings();
    const race = await this.repository.findRace(this.database, raceId);
    if (!race) throw new NotFoundProblem('Race');
    return toRaceResponse(race, timeZone);
  }
}
