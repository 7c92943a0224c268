import { Injectable } from '@nestjs/common';
import { Clock } from '../config/clock.js';
import { type Environment, InjectEnvironment } from '../config/environment.js';
import { VenueSettingsService } from '../venue-settings/venue-settings.service.js';
import type { TransferContext } from './transfers.mapper.js';

@Injectable()
export class TransferContextService {
  constructor(
    @InjectEnvironment() private readonly environment: Environment,
    private readonly venueSettings: VenueSettingsService,
    private readonly clock: Clock,
  ) {}

  /** Call before opening a transaction, as VenueSettingsService.getSettings requires. */
  async getContext(): Promise<TransferContext> {
    const { timeZone } = await this.venueSettings.getSettings();
    return { timeZone, publicUrl: this.environment.PUBLIC_URL, now: this.clock.getTime() };
  }
}
