import { Body, Controller, Delete, Get, HttpCode, Param, Post, Put, Query } from '@nestjs/common';
import { Access } from '../auth/access.decorator.js';
import { idSchema } from '../common/schemas.js';
import type { StaffList } from '../common/staff-list.js';
import { IdempotencyKey } from '../http/idempotency-key.decorator.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import type { ExpertPick } from './races.table.js';
import { StaffPicksService } from './staff-picks.service.js';
import {
  type PickRequest,
  pickRequestSchema,
  type RaceIdQuery,
  raceIdQuerySchema,
  staffPickListSchema,
  staffPickSchema,
} from './staff-racing.dto.js';

@Controller('staff/picks')
export class StaffPicksController {
  constructor(private readonly staffPicks: StaffPicksService) {}

  @Get()
  @Access('editor')
  @RespondsWith(staffPickListSchema)
  listPicks(
    @Query({ schema: raceIdQuerySchema }) query: RaceIdQuery,
  ): Promise<StaffList<ExpertPick>> {
    return this.staffPicks.listPicks(query.raceId);
  }

  @Get(':id')
  @Access('editor')
  @RespondsWith(staffPickSchema)
  getPick(@Param('id', { schema: idSchema }) pickId: string): Promise<ExpertPick> {
    return this.staffPicks.getPick(pickId);
  }

  @Post()
  @Access('editor')
  @RespondsWith(staffPickSchema, 201)
  createPick(
    @IdempotencyKey() idempotencyKey: string,
    @Body({ schema: pickRequestSchema }) body: PickRequest,
  ): Promise<ExpertPick> {
    return this.staffPicks.createPick(idempotencyKey, body);
  }

  @Put(':id')
  @Access('editor')
  @RespondsWith(staffPickSchema)
  updatePick(
    @Param('id', { schema: idSchema }) pickId: string,
    @Body({ schema: pickRequestSchema }) body: PickRequest,
  ): Promise<ExpertPick> {
    return this.staffPicks.updatePick(pickId, body);
  }

  @Delete(':id')
  @Access('editor')
  @HttpCode(204)
  deletePick(@Param('id', { schema: idSchema }) pickId: string): Promise<void> {
    return this.staffPicks.deletePick(pickId);
  }
}
