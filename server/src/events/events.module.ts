import { Module } from '@nestjs/common';
import { EventsController } from './events.controller.js';
import { EventsRepository } from './events.repository.js';
import { EventsService } from './events.service.js';
import { SeatsRepository } from './seats.repository.js';

@Module({
  controllers: [EventsController],
  providers: [EventsRepository, EventsService, SeatsRepository],
  exports: [EventsRepository, SeatsRepository],
})
export class EventsModule {}
