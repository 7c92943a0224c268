import { Injectable } from '@nestjs/common';
import { formatVenueTime } from '../common/venue-time.js';
import { Clock } from '../config/clock.js';
import { createBatchLoader } from '../database/batch-loader.js';
import { Database, getOnlyRow } from '../database/database.js';
import { ConflictProblem, NotFoundProblem } from '../http/problem.js';
import { PurchasesRepository } from '../purchases/purchases.repository.js';
import { type EntryCode, parseEntryCode } from '../tickets/entry-code.js';
import { toTicketSummaryResponse } from '../tickets/tickets.mapper.js';
import { type TicketDetails, TicketsRepository } from '../tickets/tickets.repository.js';
import { VenueSettingsService } from '../venue-settings/venue-settings.service.js';
import { getScanResult } from './scan-result.js';
import type { GateAssignment, ScanRequest, ScanResponse } from './scans.dto.js';
import { ScansRepository, type ScanValues } from './scans.repository.js';
import type { Scan } from './scans.table.js';

interface TicketCheck extends GateAssignment {
  staffUserId: string;
  idempotencyKey: string;
  /** Undefined when the scanned text is not an entry code. */
  ticketId?: string;
  entryCode?: EntryCode;
}

@Injectable()
export class ScansService {
  private readonly ticketsById = createBatchLoader(
    (ticketIds) => this.tickets.findTicketsByIds(this.database, ticketIds),
    ({ ticket }) => ticket.id,
  );

  constructor(
    private readonly database: Database,
    private readonly scans: ScansRepository,
    private readonly tickets: TicketsRepository,
    private readonly purchases: PurchasesRepository,
    private readonly venueSettings: VenueSettingsService,
    private readonly clock: Clock,
  ) {}

  scanEntryCode(
    staffUserId: string,
    idempotencyKey: string,
    { code, ...gate }: ScanRequest,
  ): Promise<ScanResponse> {
    const entryCode = parseEntryCode(code);
    return this.checkTicket({
      staffUserId,
      idempotencyKey,
      ...gate,
      ticketId: entryCode?.ticketId,
      entryCode,
    });
  }

  /** Admits without an entry code, for a visitor whose phone is dead. */
  admitTicket(
    staffUserId: string,
    idempotencyKey: string,
    ticketId: string,
    gate: GateAssignment,
  ): Promise<ScanResponse> {
    return this.checkTicket({ staffUserId, idempotencyKey, ...gate, ticketId });
  }

  /** Repeating it changes nothing, even after the ticket was admitted again. */
  async undoAdmission(scanId: string): Promise<void> {
    const scan = await this.scans.findScan(this.database, scanId);
    if (!scan) throw new NotFoundProblem('Scan');
    if (scan.result !== 'admitted' || !scan.ticketId) {
      throw new ConflictProblem('not_admitted', 'That scan admitted nobody.');
    }
    const { ticket } = getOnlyRow(
      await this.tickets.findTicketsByIds(this.database, [scan.ticketId]),
    );

    await this.database.transaction(async (transaction) => {
      // A refund leaves a used ticket as it is, so making it active again would give a free entry.
      const purchase = await this.purchases.lockPurchase(transaction, ticket.purchaseId);
      if (purchase.state === 'refunded') {
        throw new ConflictProblem(
          'refunded',
          'This ticket was refunded, so it cannot be used again.',
        );
      }
      if (!(await this.scans.markUndone(transaction, scanId, this.clock.getTime()))) return;
      await this.tickets.updateTickets(transaction, [ticket.id], {
        state: 'active',
        admittedAt: null,
        admittedGatePoiId: null,
      });
    });
  }

  private async checkTicket(check: TicketCheck): Promise<ScanResponse> {
    const { staffUserId, idempotencyKey, eventId, gatePoiId, ticketId, entryCode } = check;
    const details = await this.findTicket(ticketId);
    const now = this.clock.getTime();
    const result = details ? getScanResult(entryCode, details, eventId, now) : 'unknown_ticket';
    const values = { staffUserId, idempotencyKey, gatePoiId, scannedAt: now };
    const admission =
      details && result === 'admitted' && (await this.recordAdmission(values, details));
    if (admission) return admission;

    if (!(await this.scans.isGate(this.database, gatePoiId))) throw new NotFoundProblem('Gate');
    const refusal =
      result !== 'admitted' &&
      (await this.scans.insertScan(this.database, {
        ...values,
        ticketId: details?.ticket.id,
        result,
      }));
    if (refusal) return this.toScanResponse(refusal, details);

    const earlierScan = await this.scans.findByIdempotencyKey(this.database, values);
    // With no earlier scan under this key, the ticket changed after it was read.
    if (!earlierScan) return this.checkTicket(check);
    return this.toScanResponse(earlierScan, await this.findTicket(earlierScan.ticketId));
  }

  private async recordAdmission(
    values: ScanValues,
    details: TicketDetails,
  ): Promise<ScanResponse | undefined> {
    const id = await this.scans.admitTicket(this.database, details.ticket, values);
    if (!id) return undefined;
    const ticket = {
      ...details.ticket,
      admittedAt: values.scannedAt,
      admittedGatePoiId: values.gatePoiId,
    };
    return this.toScanResponse({ id, result: 'admitted' }, { ...details, ticket });
  }

  private async findTicket(ticketId?: string | null): Promise<TicketDetails | undefined> {
    return ticketId ? this.ticketsById.load(ticketId.toLowerCase()) : undefined;
  }

  private async toScanResponse(
    { id, result }: Pick<Scan, 'id' | 'result'>,
    details: TicketDetails | undefined,
  ): Promise<ScanResponse> {
    const { timeZone } = await this.venueSettings.getSettings();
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
