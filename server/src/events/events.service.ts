import { Injectable } from '@nestjs/common';
import { Clock } from '../config/clock.js';
import { createBatchLoader } from '../database/batch-loader.js';
import { Database, getOnlyRow } from '../database/database.js';
import { NotFoundProblem } from '../http/problem.js';
import { VenueSettingsService } from '../venue-settings/venue-settings.service.js';
import type { EventListResponse, EventResponse } from './events.dto.js';
import { toEventResponse } from './events.mapper.js';
import { type AvailableTicketType, EventsRepository } from './events.repository.js';
import type { Event } from './events.table.js';
import type { Seat } from './seats.table.js';

interface EventStock {
  eventId: string;
  ticketTypes: AvailableTicketType[];
}

@Injectable()
export class EventsService {
  // Counting reads every held seat, so the requests of a rush share one count.
  private readonly stockByEventId = createBatchLoader(
    (eventIds) => this.findStock(eventIds),
    ({ eventId }) => eventId,
  );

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

  /** Seats held by `viewerId` count as remaining, because their next checkout releases them. */
  private async addAvailability(events: Event[], viewerId?: string): Promise<EventResponse[]> {
    const now = this.clock.getTime();
    const { timeZone } = await this.venueSettings.getSettings();
    const viewerSeats = viewerId
      ? await this.repository.findUserHeldSeats(this.database, viewerId, now)
      : [];
    return Promise.all(
      events.map(async (event) => {
        const stock = await this.stockByEventId.load(event.id);
        const ticketTypes = (stock?.ticketTypes ?? []).map((ticketType) =>
          addViewerSeats(ticketType, viewerSeats),
        );
        return toEventResponse(event, ticketTypes, timeZone, now);
      }),
    );
  }

  private async findStock(eventIds: string[]): Promise<EventStock[]> {
    const uniqueIds = [...new Set(eventIds)];
    const now = this.clock.getTime();
    const ticketTypes = await this.repository.findAvailableTicketTypes(
      this.database,
      uniqueIds,
      now,
    );
    return uniqueIds.map((eventId) => ({
      eventId,
      ticketTypes: ticketTypes.filter((ticketType) => ticketType.eventId === eventId),
    }));
  }
}

/** Capped at the unsold count, because `viewerSeats` can be sold or released before the count. */
function addViewerSeats(
  ticketType: AvailableTicketType,
  viewerSeats: Pick<Seat, 'ticketTypeId'>[],
): AvailableTicketType {
  const { id, capacity, soldCount, remaining } = ticketType;
  const viewerSeatCount = viewerSeats.filter(({ ticketTypeId }) => ticketTypeId === id).length;
  return { ...ticketType, remaining: Math.min(remaining + viewerSeatCount, capacity - soldCount) };
}
