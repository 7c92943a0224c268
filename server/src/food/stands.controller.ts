import { Controller, Get, Param } from '@nestjs/common';
import { Access } from '../auth/access.decorator.js';
import { poiIdSchema } from '../common/schemas.js';
import { CachedResponse } from '../http/cached-response.decorator.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import {
  type MenuResponse,
  menuSchema,
  type StandListResponse,
  standListSchema,
} from './stands.dto.js';
import { StandsService } from './stands.service.js';

@Controller('stands')
export class StandsController {
  constructor(private readonly stands: StandsService) {}

  @Get()
  @Access('public')
  @CachedResponse()
  @RespondsWith(standListSchema)
  listStands(): Promise<StandListResponse> {
    return this.stands.listStands();
  }

  @Get(':id/menu')
  @Access('public')
  @CachedResponse()
  @RespondsWith(menuSchema)
  getMenu(@Param('id', { schema: poiIdSchema }) standPoiId: string): Promise<MenuResponse> {
    return this.stands.getMenu(standPoiId);
  }
}
