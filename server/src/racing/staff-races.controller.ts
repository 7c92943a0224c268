import { Body, Controller, Delete, Get, HttpCode, Param, Post, Put, Query } from '@nestjs/common';
import { Access } from '../auth/access.decorator.js';
import { idSchema } from '../common/schemas.js';
import type { StaffList } from '../common/staff-list.js';
import { IdempotencyKey } from '../http/idempotency-key.decorator.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import { type RaceResponse, raceSchema } from './races.dto.js';
import { RacesService } from './races.service.js';
import { StaffRacesService } from './staff-races.service.js';
import {
  type RaceRequest,
  raceRequestSchema,
  type RaceStatusRequest,
  raceStatusRequestSchema,
  type ResultsRequest,
  resultsRequestSchema,
  staffRaceListSchema,
  type StaffRacesQuery,
  staffRacesQuerySchema,
} from './staff-racing.dto.js';

@Controller('staff/races')
export class StaffRacesController {
  constructor(
    private readonly staffRaces: StaffRacesService,
    private readonly races: RacesService,
  ) {}

  @Get()
  @Access('editor')
  @RespondsWith(staffRaceListSchema)
  listRaces(
    @Query({ schema: staffRacesQuerySchema }) query: StaffRacesQuery,
  ): Promise<StaffList<RaceResponse>> {
    return this.staffRaces.listRaces(query);
  }

  @Get(':id')
  @Access('editor')
  @RespondsWith(raceSchema)
  getRace(@Param('id', { schema: idSchema }) raceId: string): Promise<RaceResponse> {
    return this.races.getRace(raceId);
  }

  @Post()
  @Access('editor')
  @RespondsWith(raceSchema, 201)
  createRace(
    @IdempotencyKey() idempotencyKey: string,
    @Body({ schema: raceRequestSchema }) body: RaceRequest,
  ): Promise<RaceResponse> {
    return this.staffRaces.createRace(idempotencyKey, body);
  }

  @Put(':id')
  @Access('editor')
  @RespondsWith(raceSchema)
  updateRace(
    @Param('id', { schema: idSchema }) raceId: string,
    @Body({ schema: raceRequestSchema }) body: RaceRequest,
  ): Promise<RaceResponse> {
    return this.staffRaces.updateRace(raceId, body);
  }

  @Post(':id/set-status')
  @Access('editor')
  @RespondsWith(raceSchema)
  setRaceStatus(
    @Param('id', { schema: idSchema }) raceId: string,
    @Body({ schema: raceStatusRequestSchema }) body: RaceStatusRequest,
  ): Promise<RaceResponse> {
    return this.staffRaces.setStatus(raceId, body);
  }

  @Post(':id/record-results')
  @Access('editor')
  @RespondsWith(raceSchema)
  recordResults(
    @Param('id', { schema: idSchema }) raceId: string,
    @Body({ schema: resultsRequestSchema }) body: ResultsRequest,
  ): Promise<RaceResponse> {
    return this.staffRaces.recordResults(raceId, body);
  }

  @Delete(':id')
  @Access('editor')
  @HttpCode(204)
  deleteRace(@Param('id', { schema: idSchema }) raceId: string): Promise<void> {
    return this.staffRaces.deleteRace(raceId);
  }
}
