import { Body, Controller, Get, Param, Post, Query } from '@nestjs/common';
import { Access } from '../auth/access.decorator.js';
import { CurrentUser } from '../auth/current-user.decorator.js';
import { idSchema } from '../common/schemas.js';
import { IdempotencyKey } from '../http/idempotency-key.decorator.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import type { User } from '../users/users.table.js';
import {
  type GateAssignment,
  gateAssignmentSchema,
  type ScanResponse,
  scanSchema,
  type TicketLookupQuery,
  ticketLookupQuerySchema,
  type TicketLookupResponse,
  ticketLookupSchema,
} from './scans.dto.js';
import { ScansService } from './scans.service.js';
import { TicketLookupService } from './ticket-lookup.service.js';

@Controller('staff/tickets')
export class StaffTicketsController {
  constructor(
    private readonly lookup: TicketLookupService,
    private readonly scans: ScansService,
  ) {}

  @Get()
  @Access('gate')
  @RespondsWith(ticketLookupSchema)
  lookUpTickets(
    @Query({ schema: ticketLookupQuerySchema }) query: TicketLookupQuery,
  ): Promise<TicketLookupResponse> {
    return this.lookup.lookUpTickets(query);
  }

  @Post(':id/admit')
  @Access('gate')
  @RespondsWith(scanSchema, 201)
  admitTicket(
    @CurrentUser() user: User,
    @IdempotencyKey() idempotencyKey: string,
    @Param('id', { schema: idSchema }) ticketId: string,
    @Body({ schema: gateAssignmentSchema }) body: GateAssignment,
  ): Promise<ScanResponse> {
    return this.scans.admitTicket(user.id, idempotencyKey, ticketId, body);
  }
}
