import { Injectable } from '@nestjs/common';
import type { Transaction } from '../database/database.js';
import { type VenueSettings, venueSettings } from './venue-settings.table.js';

@Injectable()
export class VenueSettingsRepository {
  async findSettings(transaction: Transaction): Promise<VenueSettings | undefined> {
    const [settings] = await transaction.select().from(venueSettings);
    return settings;
  }

  async saveSettings(transaction: Transaction, settings: VenueSettings): Promise<void> {
    await transaction
      .insert(venueSettings)
      .values(settings)
      .onConflictDoUpdate({ target: venueSettings.isSingleton, set: settings });
  }
}
