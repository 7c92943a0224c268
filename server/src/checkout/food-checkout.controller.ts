import { Body, Controller, Param, Post } from '@nestjs/common';
import { Access } from '../auth/access.decorator.js';
import { CurrentUser } from '../auth/current-user.decorator.js';
import { idSchema } from '../common/schemas.js';
import { type OrderResponse, orderSchema } from '../food/orders.dto.js';
import { IdempotencyKey } from '../http/idempotency-key.decorator.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import type { User } from '../users/users.table.js';
import {
  type FoodCheckoutRequest,
  foodCheckoutRequestSchema,
  type FoodCheckoutResponse,
  foodCheckoutSchema,
} from './food-checkout.dto.js';
import { FoodCheckoutService } from './food-checkout.service.js';
import { OrderCancellationService } from './order-cancellation.service.js';

@Controller('orders')
export class FoodCheckoutController {
  constructor(
    private readonly foodCheckout: FoodCheckoutService,
    private readonly cancellation: OrderCancellationService,
  ) {}

  @Post()
  @Access('visitor')
  @RespondsWith(foodCheckoutSchema, 201)
  startFoodCheckout(
    @CurrentUser() user: User,
    @IdempotencyKey() idempotencyKey: string,
    @Body({ schema: foodCheckoutRequestSchema }) body: FoodCheckoutRequest,
  ): Promise<FoodCheckoutResponse> {
    return this.foodCheckout.startFoodCheckout(user.id, idempotencyKey, body);
  }

  @Post(':id/cancel')
  @Access('visitor')
  @RespondsWith(orderSchema)
  cancelOrder(
    @CurrentUser() user: User,
    @Param('id', { schema: idSchema }) orderId: string,
  ): Promise<OrderResponse> {
    return this.cancellation.cancelAsVisitor(user.id, orderId);
  }
}
