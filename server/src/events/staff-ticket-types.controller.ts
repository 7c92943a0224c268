import { Body, Controller, Delete, Get, HttpCode, Param, Post, Put, Query } from '@nestjs/common';
import { Access } from '../auth/access.decorator.js';
import { idSchema } from '../common/schemas.js';
import type { StaffList } from '../common/staff-list.js';
import { IdempotencyKey } from '../http/idempotency-key.decorator.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import {
  type NewTicketType,
  newTicketTypeSchema,
  type StaffTicketType,
  staffTicketTypeListSchema,
  type StaffTicketTypeQuery,
  staffTicketTypeQuerySchema,
  staffTicketTypeSchema,
  type StaffTicketTypeSummary,
  type TicketTypeChanges,
  ticketTypeChangesSchema,
} from './staff-ticket-types.dto.js';
import { StaffTicketTypesService } from './staff-ticket-types.service.js';

@Controller('staff/ticket-types')
export class StaffTicketTypesController {
  constructor(private readonly ticketTypes: StaffTicketTypesService) {}

  @Get()
  @Access('admin')
  @RespondsWith(staffTicketTypeListSchema)
  listTicketTypes(
    @Query({ schema: staffTicketTypeQuerySchema }) query: StaffTicketTypeQuery,
  ): Promise<StaffList<StaffTicketTypeSummary>> {
    return this.ticketTypes.listTicketTypes(query);
  }

  @Get(':id')
  @Access('admin')
  @RespondsWith(staffTicketTypeSchema)
  getTicketType(@Param('id', { schema: idSchema }) ticketTypeId: string): Promise<StaffTicketType> {
    return this.ticketTypes.getTicketType(ticketTypeId);
  }

  @Post()
  @Access('admin')
  @RespondsWith(staffTicketTypeSchema, 201)
  createTicketType(
    @IdempotencyKey() idempotencyKey: string,
    @Body({ schema: newTicketTypeSchema }) body: NewTicketType,
  ): Promise<StaffTicketType> {
    return this.ticketTypes.createTicketType(idempotencyKey, body);
  }

  @Put(':id')
  @Access('admin')
  @RespondsWith(staffTicketTypeSchema)
  updateTicketType(
    @Param('id', { schema: idSchema }) ticketTypeId: string,
    @Body({ schema: ticketTypeChangesSchema }) body: TicketTypeChanges,
  ): Promise<StaffTicketType> {
    return this.ticketTypes.updateTicketType(ticketTypeId, body);
  }

  @Delete(':id')
  @Access('admin')
  @HttpCode(204)
  deleteTicketType(@Param('id', { schema: idSchema }) ticketTypeId: string): Promise<void> {
    return this.ticketTypes.deleteTicketType(ticketTypeId);
  }
}
