import { Controller, Get } from '@nestjs/common';
import { Access } from '../auth/access.decorator.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import { venueSettingsSchema } from './venue-settings.dto.js';
import { VenueSettingsService } from './venue-settings.service.js';
import type { VenueSettings } from './venue-settings.table.js';

@Controller('venue/settings')
export class VenueSettingsController {
  constructor(private readonly settings: VenueSettingsService) {}

  @Get()
  @Access('public')
  @RespondsWith(venueSettingsSchema)
  getSettings(): Promise<VenueSettings> {
    return this.settings.getSettings();
  }
}
