import { Body, Controller, Delete, Get, HttpCode, Param, Post, Put, Query } from '@nestjs/common';
import { Access } from '../auth/access.decorator.js';
import { idSchema } from '../common/schemas.js';
import type { StaffList } from '../common/staff-list.js';
import { IdempotencyKey } from '../http/idempotency-key.decorator.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import {
  type NewEvent,
  newEventSchema,
  type StaffEventResponse,
  staffEventListSchema,
  type StaffEventQuery,
  staffEventQuerySchema,
  staffEventSchema,
  type EventChanges,
  eventChangesSchema,
} from './staff-events.dto.js';
import { StaffEventsService } from './staff-events.service.js';

@Controller('staff/events')
export class StaffEventsController {
  constructor(private readonly events: StaffEventsService) {}

  @Get()
  @Access('admin')
  @RespondsWith(staffEventListSchema)
  listEvents(
    @Query({ schema: staffEventQuerySchema }) query: StaffEventQuery,
  ): Promise<StaffList<StaffEventResponse>> {
    return this.events.listEvents(query);
  }

  @Get(':id')
  @Access('admin')
  @RespondsWith(staffEventSchema)
  getEvent(@Param('id', { schema: idSchema }) eventId: string): Promise<StaffEventResponse> {
    return this.events.getEvent(eventId);
  }

  @Post()
  @Access('admin')
  @RespondsWith(staffEventSchema, 201)
  createEvent(
    @IdempotencyKey() idempotencyKey: string,
    @Body({ schema: newEventSchema }) body: NewEvent,
  ): Promise<StaffEventResponse> {
    return this.events.createEvent(idempotencyKey, body);
  }

  @Put(':id')
  @Access('admin')
  @RespondsWith(staffEventSchema)
  updateEvent(
    @Param('id', { schema: idSchema }) eventId: string,
    @Body({ schema: eventChangesSchema }) body: EventChanges,
  ): Promise<StaffEventResponse> {
    return this.events.updateEvent(eventId, body);
  }

  @Delete(':id')
  @Access('admin')
  @HttpCode(204)
  deleteEvent(@Param('id', { schema: idSchema }) eventId: string): Promise<void> {
    return this.events.deleteEvent(eventId);
  }
}
