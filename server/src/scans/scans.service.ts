import { Injectable } from '@nestjs/common';
import { formatVenueTime } from '../common/venue-time.js';
import { Clock } from '../config/clock.js';
import { Database, type Transaction } from '../database/database.js';
import { NotFoundProblem } from '../http/problem.js';
import { parseEntryCode } from '../tickets/entry-code.js';
import { toTicketSummaryResponse } from '../tickets/tickets.mapper.js';
import { type TicketDetails, TicketsRepository } from '../tickets/tickets.repository.js';
import { VenueSettingsService } from '../venue-settings/venue-settings.service.js';
import { getScanResult } from './scan-result.js';
import type { ScanRequest, ScanResponse } from './scans.dto.js';
import { ScansRepository } from './scans.repository.js';
import type { Scan } from './scans.table.js';

@Injectable()
export class ScansService {
  constructor(
    private readonly database: Database,
    private readonly scans: ScansRepository,
    private readonly tickets: TicketsRepository,
    private readonly venueSettings: VenueSettingsService,
    private readonly clock: Clock,
  ) {}

  async scanEntryCode(
    staffUserId: string,
    idempotencyKey: string,
    { code, eventId, gatePoiId }: ScanRequest,
  ): Promise<ScanResponse> {
    if (!(await this.scans.isGate(this.database, gatePoiId))) throw new NotFoundProblem('Gate');
    const now = this.clock.getTime();
    const entryCode = parseEntryCode(code);

    const scan = await this.database.transaction(async (transaction) => {
      const details = entryCode && (await this.lockTicket(transaction, entryCode.ticketId));
      const result = details ? getScanResult(entryCode, details, eventId, now) : 'unknown_ticket';
      const newScan = await this.scans.insertScan(transaction, {
        staffUserId,
        idempotencyKey,
        ticketId: details?.ticket.id ?? null,
        gatePoiId,
        result,
        scannedAt: now,
      });
      if (!newScan) return this.scans.getByIdempotencyKey(transaction, staffUserId, idempotencyKey);

      if (details && result === 'admitted') {
        await this.tickets.updateTickets(transaction, [details.ticket.id], {
          state: 'used',
          admittedAt: now,
          admittedGatePoiId: gatePoiId,
        });
      }
      return newScan;
    });
    return this.toScanResponse(scan);
  }

  private async lockTicket(
    transaction: Transaction,
    ticketId: string,
  ): Promise<TicketDetails | undefined> {
    await this.tickets.lockTickets(transaction, [ticketId]);
    const [details] = await this.tickets.findTicketsByIds(transaction, [ticketId]);
    return details;
  }

  private async toScanResponse({ id, result, ticketId }: Scan): Promise<ScanResponse> {
    const { timeZone } = await this.venueSettings.getSettings();
    const [details] = ticketId
      ? await this.tickets.findTicketsByIds(this.database, [ticketId])
      : [];
    const admittedAt = details?.ticket.admittedAt;
    return {
      id,
      result,
      ticket: details ? toTicketSummaryResponse(details, timeZone) : null,
      admittedAt: admittedAt ? formatVenueTime(admittedAt, timeZone) : null,
      admittedGatePoiId: details?.ticket.admittedGatePoiId ?? null,
    };
  }
}
