import { Body, Controller, Get, Param, Put, Query } from '@nestjs/common';
import { Access } from '../auth/access.decorator.js';
import { poiIdSchema } from '../common/schemas.js';
import { type StaffList, type StaffListQuery, staffListQuerySchema } from '../common/staff-list.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import {
  staffLandmarkListSchema,
  type StaffLandmark,
  staffLandmarkSchema,
  type StaffLandmarkUpdate,
  staffLandmarkUpdateSchema,
} from './staff-venue.dto.js';
import { StaffVenueService } from './staff-venue.service.js';

@Controller('staff/landmarks')
export class StaffLandmarksController {
  constructor(private readonly venue: StaffVenueService) {}

  @Get()
  @Access('editor')
  @RespondsWith(staffLandmarkListSchema)
  listLandmarks(
    @Query({ schema: staffListQuerySchema }) query: StaffListQuery,
  ): Promise<StaffList<StaffLandmark>> {
    return this.venue.listLandmarks(query);
  }

  @Get(':id')
  @Access('editor')
  @RespondsWith(staffLandmarkSchema)
  getLandmark(@Param('id', { schema: poiIdSchema }) poiId: string): Promise<StaffLandmark> {
    return this.venue.getLandmark(poiId);
  }

  @Put(':id')
  @Access('editor')
  @RespondsWith(staffLandmarkSchema)
  updateLandmark(
    @Param('id', { schema: poiIdSchema }) poiId: string,
    @Body({ schema: staffLandmarkUpdateSchema }) body: StaffLandmarkUpdate,
  ): Promise<StaffLandmark> {
    return this.venue.updateLandmark(poiId, body);
  }
}
