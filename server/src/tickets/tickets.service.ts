import { Injectable } from '@nestjs/common';
import { Clock } from '../config/clock.js';
import { Database } from '../database/database.js';
import { VenueSettingsService } from '../venue-settings/venue-settings.service.js';
import type { TicketListResponse } from './tickets.dto.js';
import { toTicketResponse } from './tickets.mapper.js';
import { TicketsRepository } from './tickets.repository.js';

@Injectable()
export class TicketsService {
  constructor(
    private readonly database: Database,
    private readonly repository: TicketsRepository,
    private readonly venueSettings: VenueSettingsService,
    private readonly clock: Clock,
  ) {}

  async listTickets(ownerId: string): Promise<TicketListResponse> {
    const { timeZone } = await this.venueSettings.getSettings();
    const tickets = await this.repository.findOwnedTickets(this.database, ownerId);
    const now = this.clock.getTime();
    return { items: tickets.map((details) => toTicketResponse(details, timeZone, now)) };
  }
}
