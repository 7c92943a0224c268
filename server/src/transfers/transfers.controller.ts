import { Body, Controller, Get, Param, Post } from '@nestjs/common';
import { Access } from '../auth/access.decorator.js';
import { CurrentUser } from '../auth/current-user.decorator.js';
import { idSchema } from '../common/schemas.js';
import { IdempotencyKey } from '../http/idempotency-key.decorator.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import type { User } from '../users/users.table.js';
import { TransferClosingService } from './transfer-closing.service.js';
import {
  type TransferListResponse,
  transferListSchema,
  type TransferRequest,
  transferRequestSchema,
  type TransferResponse,
  transferSchema,
} from './transfers.dto.js';
import { TransfersService } from './transfers.service.js';

@Controller('transfers')
export class TransfersController {
  constructor(
    private readonly transfers: TransfersService,
    private readonly closing: TransferClosingService,
  ) {}

  @Get()
  @Access('visitor')
  @RespondsWith(transferListSchema)
  listTransfers(@CurrentUser() user: User): Promise<TransferListResponse> {
    return this.transfers.listTransfers(user);
  }

  @Post()
  @Access('visitor')
  @RespondsWith(transferSchema, 201)
  createTransfer(
    @CurrentUser() user: User,
    @IdempotencyKey() idempotencyKey: string,
    @Body({ schema: transferRequestSchema }) body: TransferRequest,
  ): Promise<TransferResponse> {
    return this.transfers.createTransfer(user, idempotencyKey, body);
  }

  @Get(':id')
  @Access('guest_or_visitor')
  @RespondsWith(transferSchema)
  getTransfer(
    @CurrentUser() user: User | undefined,
    @Param('id', { schema: idSchema }) transferId: string,
  ): Promise<TransferResponse> {
    return this.transfers.getTransfer(user, transferId);
  }

  @Post(':id/accept')
  @Access('visitor')
  @RespondsWith(transferSchema)
  acceptTransfer(
    @CurrentUser() user: User,
    @Param('id', { schema: idSchema }) transferId: string,
  ): Promise<TransferResponse> {
    return this.closing.acceptTransfer(user, transferId);
  }

  @Post(':id/cancel')
  @Access('visitor')
  @RespondsWith(transferSchema)
  cancelTransfer(
    @CurrentUser() user: User,
    @Param('id', { schema: idSchema }) transferId: string,
  ): Promise<TransferResponse> {
    return this.closing.cancelTransfer(user, transferId);
  }
}
