import { Controller, Get, Param } from '@nestjs/common';
import { Access } from '../auth/access.decorator.js';
import { CurrentUser } from '../auth/current-user.decorator.js';
import { idSchema } from '../common/schemas.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import type { User } from '../users/users.table.js';
import {
  type EventListResponse,
  eventListSchema,
  type EventResponse,
  eventSchema,
} from './events.dto.js';
import { EventsService } from './events.service.js';

@Controller('events')
export class EventsController {
  constructor(private readonly events: EventsService) {}

  @Get()
  @Access('guest_or_visitor')
  @RespondsWith(eventListSchema)
  listEvents(@CurrentUser() user: User | undefined): Promise<EventListResponse> {
    return this.events.listUpcomingEvents(user?.id);
  }

  @Get(':id')
  @Access('guest_or_visitor')
  @RespondsWith(eventSchema)
  getEvent(
    @Param('id', { schema: idSchema }) eventId: string,
    @CurrentUser() user: User | undefined,
  ): Promise<EventResponse> {
    return this.events.getEvent(eventId, user?.id);
  }
}
