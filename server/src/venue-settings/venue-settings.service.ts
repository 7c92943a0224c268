import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import { SECOND_MS } from '../common/time.js';
import { Database, type Transaction } from '../database/database.js';
import { VenueSettingsRepository } from './venue-settings.repository.js';
import type { VenueSettings } from './venue-settings.table.js';

const INITIAL_SETTINGS: VenueSettings = {
  name: 'Racetrack',
  timeZone: 'America/New_York',
  taxRateBasisPoints: 0,
  alcoholMinimumAge: 21,
  emergencyPhone: '911',
  flagshipRaceName: null,
  wagerPartnerName: null,
  wagerUrlTemplate: null,
  wagerMinimumAge: 21,
  gamblingHelplinePhone: null,
};

@Injectable()
export class VenueSettingsService {
  // Nearly every response needs timeZone. Another replica's change shows after at most the ttl.
  private readonly cache = new LRUCache<'settings', VenueSettings>({
    max: 1,
    ttl: SECOND_MS,
    ignoreFetchAbort: true,
    fetchMethod: () => this.readSettings(this.database),
  });

  constructor(
    private readonly database: Database,
    private readonly repository: VenueSettingsRepository,
  ) {}

  /** Call before opening a transaction: a cache miss takes a second connection from the pool. */
  getSettings(): Promise<VenueSettings> {
    return this.cache.forceFetch('settings');
  }

  /** Bypasses the cache, for a caller that is already in a transaction. */
  async readSettings(transaction: Transaction): Promise<VenueSettings> {
    return (await this.repository.findSettings(transaction)) ?? INITIAL_SETTINGS;
  }

  async updateSettings(changes: Partial<VenueSettings>): Promise<VenueSettings> {
    const storedSettings = await this.repository.findSettings(this.database);
    const settings = { ...(storedSettings ?? INITIAL_SETTINGS), ...changes };
    await this.repository.saveSettings(this.database, settings);
    this.cache.set('settings', settings);
    return settings;
  }
}
