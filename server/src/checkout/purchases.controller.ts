import { Body, Controller, Get, Param, Post } from '@nestjs/common';
import { Access } from '../auth/access.decorator.js';
import { CurrentUser } from '../auth/current-user.decorator.js';
import { idSchema } from '../common/schemas.js';
import { IdempotencyKey } from '../http/idempotency-key.decorator.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import { type PurchaseResponse, purchaseSchema } from '../purchases/purchases.dto.js';
import type { User } from '../users/users.table.js';
import {
  type TicketCheckoutRequest,
  ticketCheckoutRequestSchema,
  type TicketCheckoutResponse,
  ticketCheckoutSchema,
} from './ticket-checkout.dto.js';
import { TicketCheckoutService } from './ticket-checkout.service.js';
import { VisitorPurchasesService } from './visitor-purchases.service.js';

@Controller('purchases')
export class PurchasesController {
  constructor(
    private readonly ticketCheckout: TicketCheckoutService,
    private readonly purchases: VisitorPurchasesService,
  ) {}

  @Post()
  @Access('visitor')
  @RespondsWith(ticketCheckoutSchema, 201)
  startTicketCheckout(
    @CurrentUser() user: User,
    @IdempotencyKey() idempotencyKey: string,
    @Body({ schema: ticketCheckoutRequestSchema }) body: TicketCheckoutRequest,
  ): Promise<TicketCheckoutResponse> {
    return this.ticketCheckout.startTicketCheckout(user.id, idempotencyKey, body);
  }

  @Get(':id')
  @Access('visitor')
  @RespondsWith(purchaseSchema)
  getPurchase(
    @CurrentUser() user: User,
    @Param('id', { schema: idSchema }) purchaseId: string,
  ): Promise<PurchaseResponse> {
    return this.purchases.getPurchase(user.id, purchaseId);
  }

  @Post(':id/confirm')
  @Access('visitor')
  @RespondsWith(purchaseSchema)
  confirmPurchase(
    @CurrentUser() user: User,
    @Param('id', { schema: idSchema }) purchaseId: string,
  ): Promise<PurchaseResponse> {
    return this.purchases.confirmPurchase(user.id, purchaseId);
  }

  @Post(':id/cancel')
  @Access('visitor')
  @RespondsWith(purchaseSchema)
  cancelPurchase(
    @CurrentUser() user: User,
    @Param('id', { schema: idSchema }) purchaseId: string,
  ): Promise<PurchaseResponse> {
    return this.purchases.cancelPurchase(user.id, purchaseId);
  }
}
