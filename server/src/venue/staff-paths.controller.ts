import { Body, Controller, Get, Param, Put, Query } from '@nestjs/common';
import { Access } from '../auth/access.decorator.js';
import { poiIdSchema } from '../common/schemas.js';
import type { StaffList } from '../common/staff-list.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import {
  staffPathListSchema,
  type StaffPathQuery,
  staffPathQuerySchema,
  staffPathSchema,
  type StaffPathUpdate,
  staffPathUpdateSchema,
} from './staff-venue.dto.js';
import { StaffVenueService } from './staff-venue.service.js';
import type { Path } from './venue.table.js';

@Controller('staff/paths')
export class StaffPathsController {
  constructor(private readonly venue: StaffVenueService) {}

  @Get()
  @Access('guest_services')
  @RespondsWith(staffPathListSchema)
  listPaths(
    @Query({ schema: staffPathQuerySchema }) query: StaffPathQuery,
  ): Promise<StaffList<Path>> {
    return this.venue.listPaths(query);
  }

  @Get(':id')
  @Access('guest_services')
  @RespondsWith(staffPathSchema)
  getPath(@Param('id', { schema: poiIdSchema }) pathId: string): Promise<Path> {
    return this.venue.getPath(pathId);
  }

  @Put(':id')
  @Access('guest_services')
  @RespondsWith(staffPathSchema)
  updatePath(
    @Param('id', { schema: poiIdSchema }) pathId: string,
    @Body({ schema: staffPathUpdateSchema }) body: StaffPathUpdate,
  ): Promise<Path> {
    return this.venue.updatePath(pathId, body);
  }
}
