import { Module } from '@nestjs/common';
import { EventsModule } from '../events/events.module.js';
import { TicketFulfilment } from './ticket-fulfilment.js';
import { TicketsController } from './tickets.controller.js';
import { TicketsRepository } from './tickets.repository.js';
import { TicketsService } from './tickets.service.js';

@Module({
  imports: [EventsModule],
  controllers: [TicketsController],
  providers: [TicketFulfilment, TicketsRepository, TicketsService],
  exports: [TicketFulfilment, TicketsRepository],
})
export class TicketsModule {}
