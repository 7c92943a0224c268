import { Body, Controller, Get, Param, Put } from '@nestjs/common';
import { Access } from '../auth/access.decorator.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import {
  settingsIdSchema,
  type StaffVenueSettings,
  staffVenueSettingsSchema,
  type VenueSettingsChanges,
  venueSettingsChangesSchema,
} from './venue-settings.dto.js';
import { VenueSettingsService } from './venue-settings.service.js';

/** The settings are the one record of the resource `settings`, with the id `venue`. */
@Controller('staff/settings')
export class StaffVenueSettingsController {
  constructor(private readonly settings: VenueSettingsService) {}

  @Get(':id')
  @Access('admin')
  @RespondsWith(staffVenueSettingsSchema)
  async getSettings(
    @Param('id', { schema: settingsIdSchema }) id: 'venue',
  ): Promise<StaffVenueSettings> {
    return { ...(await this.settings.getSettings()), id };
  }

  @Put(':id')
  @Access('admin')
  @RespondsWith(staffVenueSettingsSchema)
  async updateSettings(
    @Param('id', { schema: settingsIdSchema }) id: 'venue',
    @Body({ schema: venueSettingsChangesSchema }) body: VenueSettingsChanges,
  ): Promise<StaffVenueSettings> {
    return { ...(await this.settings.updateSettings(body)), id };
  }
}
