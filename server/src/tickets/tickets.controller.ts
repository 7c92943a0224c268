import { Controller, Get } from '@nestjs/common';
import { Access } from '../auth/access.decorator.js';
import { CurrentUser } from '../auth/current-user.decorator.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import type { User } from '../users/users.table.js';
import { type TicketListResponse, ticketListSchema } from './tickets.dto.js';
import { TicketsService } from './tickets.service.js';

@Controller('tickets')
export class TicketsController {
  constructor(private readonly tickets: TicketsService) {}

  @Get()
  @Access('visitor')
  @RespondsWith(ticketListSchema)
  listTickets(@CurrentUser() user: User): Promise<TicketListResponse> {
    return this.tickets.listTickets(user.id);
  }
}
