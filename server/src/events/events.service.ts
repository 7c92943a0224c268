import { Injectable } from '@nestjs/common';
import { Clock } from '../config/clock.js';
import { Database, getOnlyRow } from '../database/database.js';
import { NotFoundProblem } from '../http/problem.js';
import { VenueSettingsService } from '../venue-settings/venue-settings.service.js';
import type { EventListResponse, EventResponse } from './events.dto.js';
import { toEventResponse } from './events.mapper.js';
import { EventsRepository } from './events.repository.js';
import type { Event } from './events.table.js';

@Injectable()
export class EventsService {
  constructor(
    private readonly database: Database,
    private readonly repository: EventsRepository,
    private readonly venueSettings: VenueSettingsService,
    private readonly clock: Clock,
  ) {}

  async listUpcomingEvents(viewerId?: string): Promise<EventListResponse> {
    const events = await this.repository.findUpcomingEvents(this.database, this.clock.getTime());
    return { items: await this.addAvailability(events, viewerId) };
  }

  async getEvent(eventId: string, viewerId?: string): Promise<EventResponse> {
    const event = await this.repository.findEvent(this.database, eventId);
    if (!event) throw new NotFoundProblem('Event');
    return getOnlyRow(await this.addAvailability([event], viewerId));
  }

  private async addAvailability(events: Event[], viewerId?: string): Promise<EventResponse[]> {
    const now = this.clock.getTime();
    const { timeZone } = await this.venueSettings.getSettings();
    const ticketTypes = await this.repository.findAvailableTicketTypes(
      this.database,
      events.map(({ id }) => id),
      now,
      viewerId,
    );
    return events.map((event) => {
      const eventTicketTypes = ticketTypes.filter(({ eventId }) => eventId === event.id);
      return toEventResponse(event, eventTicketTypes, timeZone, now);
    });
  }
}
