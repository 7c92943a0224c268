import { Body, Controller, Delete, Get, HttpCode, Param, Post, Put, Query } from '@nestjs/common';
import { Access } from '../auth/access.decorator.js';
import { idSchema } from '../common/schemas.js';
import { type StaffList, type StaffListQuery, staffListQuerySchema } from '../common/staff-list.js';
import { IdempotencyKey } from '../http/idempotency-key.decorator.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import type { Horse } from './horses.table.js';
import { StaffHorsesService } from './staff-horses.service.js';
import {
  type HorseRequest,
  horseRequestSchema,
  staffHorseListSchema,
  staffHorseSchema,
} from './staff-racing.dto.js';

@Controller('staff/horses')
export class StaffHorsesController {
  constructor(private readonly staffHorses: StaffHorsesService) {}

  @Get()
  @Access('editor')
  @RespondsWith(staffHorseListSchema)
  listHorses(
    @Query({ schema: staffListQuerySchema }) query: StaffListQuery,
  ): Promise<StaffList<Horse>> {
    return this.staffHorses.listHorses(query);
  }

  @Get(':id')
  @Access('editor')
  @RespondsWith(staffHorseSchema)
  getHorse(@Param('id', { schema: idSchema }) horseId: string): Promise<Horse> {
    return this.staffHorses.getHorse(horseId);
  }

  @Post()
  @Access('editor')
  @RespondsWith(staffHorseSchema, 201)
  createHorse(
    @IdempotencyKey() idempotencyKey: string,
    @Body({ schema: horseRequestSchema }) body: HorseRequest,
  ): Promise<Horse> {
    return this.staffHorses.createHorse(idempotencyKey, body);
  }

  @Put(':id')
  @Access('editor')
  @RespondsWith(staffHorseSchema)
  updateHorse(
    @Param('id', { schema: idSchema }) horseId: string,
    @Body({ schema: horseRequestSchema }) body: HorseRequest,
  ): Promise<Horse> {
    return this.staffHorses.updateHorse(horseId, body);
  }

  @Delete(':id')
  @Access('editor')
  @HttpCode(204)
  deleteHorse(@Param('id', { schema: idSchema }) horseId: string): Promise<void> {
    return this.staffHorses.deleteHorse(horseId);
  }
}
