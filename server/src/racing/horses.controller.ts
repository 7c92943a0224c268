import { Controller, Get, Param } from '@nestjs/common';
import { Access } from '../auth/access.decorator.js';
import { idSchema } from '../common/schemas.js';
import { CachedResponse } from '../http/cached-response.decorator.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import {
  type HorseResponse,
  horseSchema,
  type LeaderboardResponse,
  leaderboardSchema,
} from './horses.dto.js';
import { HorsesService } from './horses.service.js';

@Controller('horses')
export class HorsesController {
  constructor(private readonly horses: HorsesService) {}

  @Get()
  @Access('public')
  @CachedResponse()
  @RespondsWith(leaderboardSchema)
  getLeaderboard(): Promise<LeaderboardResponse> {
    return this.horses.getLeaderboard();
  }

  @Get(':id')
  @Access('public')
  @CachedResponse()
  @RespondsWith(horseSchema)
  getHorse(@Param('id', { schema: idSchema }) horseId: string): Promise<HorseResponse> {
    return this.horses.getHorse(horseId);
  }
}
