import { Global, Module } from '@nestjs/common';
import { StaffVenueSettingsController } from './staff-venue-settings.controller.js';
import { VenueSettingsController } from './venue-settings.controller.js';
import { VenueSettingsRepository } from './venue-settings.repository.js';
import { VenueSettingsService } from './venue-settings.service.js';

@Global()
@Module({
  controllers: [StaffVenueSettingsController, VenueSettingsController],
  providers: [VenueSettingsRepository, VenueSettingsService],
  exports: [VenueSettingsService],
})
export class VenueSettingsModule {}
