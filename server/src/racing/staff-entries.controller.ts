import { Body, Controller, Delete, Get, HttpCode, Param, Post, Put, Query } from '@nestjs/common';
import { Access } from '../auth/access.decorator.js';
import { idSchema } from '../common/schemas.js';
import type { StaffList } from '../common/staff-list.js';
import { IdempotencyKey } from '../http/idempotency-key.decorator.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import type { NamedEntry } from './races.repository.js';
import { StaffEntriesService } from './staff-entries.service.js';
import {
  type EntryRequest,
  entryRequestSchema,
  type RaceIdQuery,
  raceIdQuerySchema,
  staffEntryListSchema,
  staffEntrySchema,
} from './staff-racing.dto.js';

@Controller('staff/entries')
export class StaffEntriesController {
  constructor(private readonly staffEntries: StaffEntriesService) {}

  @Get()
  @Access('editor')
  @RespondsWith(staffEntryListSchema)
  listEntries(
    @Query({ schema: raceIdQuerySchema }) query: RaceIdQuery,
  ): Promise<StaffList<NamedEntry>> {
    return this.staffEntries.listEntries(query.raceId);
  }

  @Get(':id')
  @Access('editor')
  @RespondsWith(staffEntrySchema)
  getEntry(@Param('id', { schema: idSchema }) entryId: string): Promise<NamedEntry> {
    return this.staffEntries.getEntry(entryId);
  }

  @Post()
  @Access('editor')
  @RespondsWith(staffEntrySchema, 201)
  createEntry(
    @IdempotencyKey() idempotencyKey: string,
    @Body({ schema: entryRequestSchema }) body: EntryRequest,
  ): Promise<NamedEntry> {
    return this.staffEntries.createEntry(idempotencyKey, body);
  }

  @Put(':id')
  @Access('editor')
  @RespondsWith(staffEntrySchema)
  updateEntry(
    @Param('id', { schema: idSchema }) entryId: string,
    @Body({ schema: entryRequestSchema }) body: EntryRequest,
  ): Promise<NamedEntry> {
    return this.staffEntries.updateEntry(entryId, body);
  }

  @Post(':id/scratch')
  @Access('editor')
  @RespondsWith(staffEntrySchema)
  scratchEntry(@Param('id', { schema: idSchema }) entryId: string): Promise<NamedEntry> {
    return this.staffEntries.setScratched(entryId, true);
  }

  @Post(':id/reinstate')
  @Access('editor')
  @RespondsWith(staffEntrySchema)
  reinstateEntry(@Param('id', { schema: idSchema }) entryId: string): Promise<NamedEntry> {
    return this.staffEntries.setScratched(entryId, false);
  }

  @Delete(':id')
  @Access('editor')
  @HttpCode(204)
  deleteEntry(@Param('id', { schema: idSchema }) entryId: string): Promise<void> {
    return this.staffEntries.deleteEntry(entryId);
  }
}
