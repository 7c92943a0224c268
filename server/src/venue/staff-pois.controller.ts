import { Body, Controller, Get, Param, Put, Query } from '@nestjs/common';
import { Access } from '../auth/access.decorator.js';
import { poiIdSchema } from '../common/schemas.js';
import type { StaffList } from '../common/staff-list.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import {
  staffPoiListSchema,
  type StaffPoiQuery,
  staffPoiQuerySchema,
  staffPoiSchema,
  type StaffPoiUpdate,
  staffPoiUpdateSchema,
} from './staff-venue.dto.js';
import { StaffVenueService } from './staff-venue.service.js';
import type { Poi } from './pois.table.js';

@Controller('staff/pois')
export class StaffPoisController {
  constructor(private readonly venue: StaffVenueService) {}

  @Get()
  @Access('guest_services')
  @RespondsWith(staffPoiListSchema)
  listPois(@Query({ schema: staffPoiQuerySchema }) query: StaffPoiQuery): Promise<StaffList<Poi>> {
    return this.venue.listPois(query);
  }

  @Get(':id')
  @Access('guest_services')
  @RespondsWith(staffPoiSchema)
  getPoi(@Param('id', { schema: poiIdSchema }) poiId: string): Promise<Poi> {
    return this.venue.getPoi(poiId);
  }

  @Put(':id')
  @Access('guest_services')
  @RespondsWith(staffPoiSchema)
  updatePoi(
    @Param('id', { schema: poiIdSchema }) poiId: string,
    @Body({ schema: staffPoiUpdateSchema }) body: StaffPoiUpdate,
  ): Promise<Poi> {
    return this.venue.updatePoi(poiId, body);
  }
}
