import { Injectable } from '@nestjs/common';
import { Clock } from '../config/clock.js';
import { Database } from '../database/database.js';
import { toStaffTicketResponse } from '../tickets/tickets.mapper.js';
import { TicketsRepository } from '../tickets/tickets.repository.js';
import { VenueSettingsService } from '../venue-settings/venue-settings.service.js';
import type { TicketLookupQuery, TicketLookupResponse } from './scans.dto.js';
import { ScansRepository } from './scans.repository.js';

@Injectable()
export class TicketLookupService {
  constructor(
    private readonly database: Database,
    private readonly scans: ScansRepository,
    private readonly tickets: TicketsRepository,
    private readonly venueSettings: VenueSettingsService,
    private readonly clock: Clock,
  ) {}

  /** Needs the whole address and names only a holder, so gate staff cannot browse accounts. */
  async lookUpTickets({ email, eventId }: TicketLookupQuery): Promise<TicketLookupResponse> {
    const { timeZone } = await this.venueSettings.getSettings();
    const holder = await this.scans.findUserByEmail(this.database, email);
    const ownedTickets = holder
      ? await this.tickets.findOwnedTickets(this.database, holder.id)
      : [];
    const items = ownedTickets
      .filter(({ event }) => event.id === eventId)
      .map((details) => toStaffTicketResponse(details, timeZone, this.clock.getTime()));
    return { holderName: (items.length > 0 && holder?.displayName) || null, items };
  }
}
