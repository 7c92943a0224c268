import { Injectable } from '@nestjs/common';
import type { UncountedStaffList, StaffListQuery } from '../common/staff-list.js';
import { formatVenueTime } from '../common/venue-time.js';
import { Clock } from '../config/clock.js';
import { Database } from '../database/database.js';
import { VenueSettingsService } from '../venue-settings/venue-settings.service.js';
import type { AuditEntryResponse } from './audit.dto.js';
import { AuditRepository } from './audit.repository.js';
import type { NewAuditEntry } from './audit.table.js';
import { describeRecord, pickAuditValues } from './describe-change.js';

@Injectable()
export class AuditService {
  constructor(
    private readonly database: Database,
    private readonly repository: AuditRepository,
    private readonly venueSettings: VenueSettingsService,
    private readonly clock: Clock,
  ) {}

  /** Writes the entry before applyChange runs, so that a crash leaves no change unrecorded. */
  async recordChange(
    change: Omit<NewAuditEntry, 'values' | 'createdAt'>,
    body: unknown,
    applyChange: () => Promise<unknown>,
  ): Promise<unknown> {
    const entry = await this.repository.insertEntry(this.database, {
      ...change,
      values: pickAuditValues(body),
      createdAt: this.clock.getTime(),
    });
    const response = await applyChange().catch(async (error: unknown) => {
      await this.repository.deleteEntry(this.database, entry.id);
      throw error;
    });
    const { id, name } = describeRecord(response);
    await this.repository.updateEntry(this.database, entry.id, {
      recordId: entry.recordId ?? id,
      recordName: name ?? null,
      values: pickAuditValues(body, response),
    });
    return response;
  }

  async listEntries(query: StaffListQuery): Promise<UncountedStaffList<AuditEntryResponse>> {
    const { timeZone } = await this.venueSettings.getSettings();
    const { items, hasNextPage } = await this.repository.findEntries(this.database, query);
    return {
      items: items.map((entry) => ({
        ...entry,
        createdAt: formatVenueTime(entry.createdAt, timeZone),
      })),
      hasNextPage,
    };
  }
}
