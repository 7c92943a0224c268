import { Module } from '@nestjs/common';
import { MediaModule } from '../media/media.module.js';
import { StaffLandmarksController } from './staff-landmarks.controller.js';
import { StaffPathsController } from './staff-paths.controller.js';
import { StaffPoisController } from './staff-pois.controller.js';
import { StaffVenueRepository } from './staff-venue.repository.js';
import { StaffVenueService } from './staff-venue.service.js';
import { VenueController } from './venue.controller.js';
import { VenueRepository } from './venue.repository.js';
import { VenueService } from './venue.service.js';

@Module({
  imports: [MediaModule],
  controllers: [
    VenueController,
    StaffLandmarksController,
    StaffPathsController,
    StaffPoisController,
  ],
  providers: [StaffVenueRepository, StaffVenueService, VenueRepository, VenueService],
})
export class VenueModule {}
