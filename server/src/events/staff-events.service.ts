import { Injectable } from '@nestjs/common';
import type { StaffList } from '../common/staff-list.js';
import { Clock } from '../config/clock.js';
import { Database } from '../database/database.js';
import { InvalidRequestProblem, NotFoundProblem } from '../http/problem.js';
import { JobQueue } from '../jobs/job-queue.js';
import { MediaService } from '../media/media.service.js';
import { VenueSettingsService } from '../venue-settings/venue-settings.service.js';
import { RESCHEDULE_TRANSFERS_JOB } from './events.jobs.js';
import { toEventSummaryResponse } from './events.mapper.js';
import type {
  EventChanges,
  NewEvent,
  StaffEventQuery,
  StaffEventResponse,
} from './staff-events.dto.js';
import { type CountedEvent, StaffEventsRepository } from './staff-events.repository.js';
import { StaffTicketTypesService } from './staff-ticket-types.service.js';

@Injectable()
export class StaffEventsService {
  constructor(
    private readonly database: Database,
    private readonly events: StaffEventsRepository,
    private readonly ticketTypes: StaffTicketTypesService,
    private readonly media: MediaService,
    private readonly venueSettings: VenueSettingsService,
    private readonly jobs: JobQueue,
    private readonly clock: Clock,
  ) {}

  async listEvents(query: StaffEventQuery): Promise<StaffList<StaffEventResponse>> {
    const { items, total } = await this.events.findEvents(
      this.database,
      query,
      this.clock.getTime(),
    );
    return { items: await Promise.all(items.map((event) => this.toResponse(event))), total };
  }

  async getEvent(eventId: string): Promise<StaffEventResponse> {
    const event = await this.events.findEvent(this.database, eventId);
    if (!event) throw new NotFoundProblem('Event');
    return this.toResponse(event);
  }

  /** The idempotency key becomes the id, so a repeated request creates nothing. */
  async createEvent(
    idempotencyKey: string,
    { templateEventId, ...values }: NewEvent,
  ): Promise<StaffEventResponse> {
    await this.media.assertMediaKind('imageId', values.imageId, 'image');
    if (templateEventId && !(await this.events.findEvent(this.database, templateEventId))) {
      throw new InvalidRequestProblem(`templateEventId: no event has id ${templateEventId}`);
    }
    await this.database.transaction(async (transaction) => {
      const isNew = await this.events.insertEvent(transaction, { ...values, id: idempotencyKey });
      if (isNew && templateEventId)
        await this.ticketTypes.copyTicketTypes(transaction, templateEventId, idempotencyKey);
    });
    return this.getEvent(idempotencyKey);
  }

  async updateEvent(eventId: string, changes: EventChanges): Promise<StaffEventResponse> {
    await this.media.assertMediaKind('imageId', changes.imageId, 'image');
    await this.database.transaction(async (transaction) => {
      await this.events.updateEvent(transaction, eventId, changes);
      // A ticket still pending when the gates open would admit neither party.
      if (await this.events.limitTransferExpiry(transaction, eventId, changes.gatesOpenAt)) {
        await this.jobs.enqueueJob(transaction, RESCHEDULE_TRANSFERS_JOB, { eventId });
      }
    });
    return this.getEvent(eventId);
  }

  async deleteEvent(eventId: string): Promise<void> {
    await this.getEvent(eventId);
    await this.database.transaction(async (transaction) => {
      await this.ticketTypes.deleteEventTicketTypes(transaction, eventId);
      await this.events.deleteEvent(transaction, eventId);
    });
  }

  private async toResponse(event: CountedEvent): Promise<StaffEventResponse> {
    const { timeZone } = await this.venueSettings.getSettings();
    return {
      ...event,
      ...toEventSummaryResponse(event, timeZone),
      hasEnded: event.endsAt <= this.clock.getTime(),
    };
  }
}
