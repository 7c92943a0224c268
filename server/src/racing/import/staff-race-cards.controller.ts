import { Body, Controller, Post } from '@nestjs/common';
import { SkipAudit } from '../../audit/skip-audit.decorator.js';
import { Access } from '../../auth/access.decorator.js';
import { RespondsWith } from '../../http/responds-with.decorator.js';
import { RaceCardImportService } from './race-card-import.service.js';
import {
  type RaceCardPreview,
  raceCardPreviewSchema,
  type RaceCardRequest,
  raceCardRequestSchema,
} from './race-card.dto.js';

@Controller('staff/race-cards')
export class StaffRaceCardsController {
  constructor(private readonly imports: RaceCardImportService) {}

  @Post('preview')
  @Access('editor')
  @SkipAudit()
  @RespondsWith(raceCardPreviewSchema)
  previewRaceCard(
    @Body({ schema: raceCardRequestSchema }) body: RaceCardRequest,
  ): Promise<RaceCardPreview> {
    return this.imports.previewImport(body);
  }

  @Post('import')
  @Access('editor')
  @RespondsWith(raceCardPreviewSchema)
  importRaceCard(
    @Body({ schema: raceCardRequestSchema }) body: RaceCardRequest,
  ): Promise<RaceCardPreview> {
    return this.imports.commitImport(body);
  }
}
