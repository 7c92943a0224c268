import { Body, Controller, Get, Param, Put, Query } from '@nestjs/common';
import { Access } from '../auth/access.decorator.js';
import { CurrentUser } from '../auth/current-user.decorator.js';
import { poiIdSchema } from '../common/schemas.js';
import { type StaffList, type StaffListQuery, staffListQuerySchema } from '../common/staff-list.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import type { User } from '../users/users.table.js';
import {
  staffStandListSchema,
  type StandInput,
  standInputSchema,
  type StandResponse,
  standSchema,
} from './stands.dto.js';
import { StandsService } from './stands.service.js';

@Controller('staff/stands')
export class StaffStandsController {
  constructor(private readonly stands: StandsService) {}

  @Get()
  @Access('concessions')
  @RespondsWith(staffStandListSchema)
  listStands(
    @CurrentUser() user: User,
    @Query({ schema: staffListQuerySchema }) query: StaffListQuery,
  ): Promise<StaffList<StandResponse>> {
    return this.stands.listStaffStands(user, query);
  }

  @Get(':id')
  @Access('concessions')
  @RespondsWith(standSchema)
  getStand(
    @CurrentUser() user: User,
    @Param('id', { schema: poiIdSchema }) standPoiId: string,
  ): Promise<StandResponse> {
    return this.stands.getStaffStand(user, standPoiId);
  }

  @Put(':id')
  @Access('concessions')
  @RespondsWith(standSchema)
  updateStand(
    @CurrentUser() user: User,
    @Param('id', { schema: poiIdSchema }) standPoiId: string,
    @Body({ schema: standInputSchema }) body: StandInput,
  ): Promise<StandResponse> {
    return this.stands.updateStand(user, standPoiId, body);
  }
}
