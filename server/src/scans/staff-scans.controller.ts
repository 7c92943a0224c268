import { Body, Controller, HttpCode, Param, Post } from '@nestjs/common';
import { SkipAudit } from '../audit/skip-audit.decorator.js';
import { Access } from '../auth/access.decorator.js';
import { CurrentUser } from '../auth/current-user.decorator.js';
import { idSchema } from '../common/schemas.js';
import { IdempotencyKey } from '../http/idempotency-key.decorator.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import type { User } from '../users/users.table.js';
import { type ScanRequest, scanRequestSchema, type ScanResponse, scanSchema } from './scans.dto.js';
import { ScansService } from './scans.service.js';

@Controller('staff/scans')
export class StaffScansController {
  constructor(private readonly scans: ScansService) {}

  @Post()
  @Access('gate')
  @SkipAudit()
  @RespondsWith(scanSchema, 201)
  scanEntryCode(
    @CurrentUser() user: User,
    @IdempotencyKey() idempotencyKey: string,
    @Body({ schema: scanRequestSchema }) body: ScanRequest,
  ): Promise<ScanResponse> {
    return this.scans.scanEntryCode(user.id, idempotencyKey, body);
  }

  @Post(':id/undo')
  @Access('gate')
  @HttpCode(204)
  undoAdmission(@Param('id', { schema: idSchema }) scanId: string): Promise<void> {
    return this.scans.undoAdmission(scanId);
  }
}
