import { Body, Controller, Get, Param, Put } from '@nestjs/common';
import { Access } from '../auth/access.decorator.js';
import { CurrentUser } from '../auth/current-user.decorator.js';
import { poiIdSchema } from '../common/schemas.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import type { User } from '../users/users.table.js';
import {
  type TourVisitChange,
  tourVisitChangeSchema,
  type TourVisitListResponse,
  tourVisitListSchema,
} from './tour.dto.js';
import { TourService } from './tour.service.js';

@Controller('tour/visits')
export class TourController {
  constructor(private readonly tour: TourService) {}

  @Get()
  @Access('visitor')
  @RespondsWith(tourVisitListSchema)
  listVisits(@CurrentUser() user: User): Promise<TourVisitListResponse> {
    return this.tour.listVisits(user.id);
  }

  @Put(':poiId')
  @Access('visitor')
  @RespondsWith(tourVisitListSchema)
  changeVisit(
    @CurrentUser() user: User,
    @Param('poiId', { schema: poiIdSchema }) poiId: string,
    @Body({ schema: tourVisitChangeSchema }) body: TourVisitChange,
  ): Promise<TourVisitListResponse> {
    return this.tour.applyChange(user.id, poiId, body);
  }
}
