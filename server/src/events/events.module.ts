import { Module } from '@nestjs/common';
import { MediaModule } from '../media/media.module.js';
import { EventsController } from './events.controller.js';
import { EventsRepository } from './events.repository.js';
import { EventsService } from './events.service.js';
import { SeatLayoutRepository } from './seat-layout.repository.js';
import { SeatsRepository } from './seats.repository.js';
import { StaffEventsController } from './staff-events.controller.js';
import { StaffEventsRepository } from './staff-events.repository.js';
import { StaffEventsService } from './staff-events.service.js';
import { StaffTicketTypesController } from './staff-ticket-types.controller.js';
import { StaffTicketTypesRepository } from './staff-ticket-types.repository.js';
import { StaffTicketTypesService } from './staff-ticket-types.service.js';

@Module({
  imports: [MediaModule],
  controllers: [EventsController, StaffEventsController, StaffTicketTypesController],
  providers: [
    EventsRepository,
    EventsService,
    SeatLayoutRepository,
    SeatsRepository,
    StaffEventsRepository,
    StaffEventsService,
    StaffTicketTypesRepository,
    StaffTicketTypesService,
  ],
  exports: [EventsRepository, SeatsRepository],
})
export class EventsModule {}
