import { Controller, Get, Param, Query } from '@nestjs/common';
import { Access } from '../auth/access.decorator.js';
import { idSchema } from '../common/schemas.js';
import { CachedResponse } from '../http/cached-response.decorator.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import {
  type RaceCalendarResponse,
  raceCalendarSchema,
  type RaceCardQuery,
  raceCardQuerySchema,
  type RaceCardResponse,
  raceCardSchema,
  type RaceResponse,
  raceSchema,
} from './races.dto.js';
import { RacesService } from './races.service.js';

@Controller('races')
export class RacesController {
  constructor(private readonly races: RacesService) {}

  @Get()
  @Access('public')
  @CachedResponse()
  @RespondsWith(raceCardSchema)
  getRaceCard(
    @Query({ schema: raceCardQuerySchema }) query: RaceCardQuery,
  ): Promise<RaceCardResponse> {
    return this.races.getRaceCard(query.date);
  }

  @Get('calendar')
  @Access('public')
  @CachedResponse()
  @RespondsWith(raceCalendarSchema)
  getCalendar(): Promise<RaceCalendarResponse> {
    return this.races.getCalendar();
  }

  @Get(':id')
  @Access('public')
  @CachedResponse()
  @RespondsWith(raceSchema)
  getRace(@Param('id', { schema: idSchema }) raceId: string): Promise<RaceResponse> {
    return this.races.getRace(raceId);
  }
}
