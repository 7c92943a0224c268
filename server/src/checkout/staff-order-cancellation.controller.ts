import { Body, Controller, Param, Post } from '@nestjs/common';
import { Access } from '../auth/access.decorator.js';
import { CurrentUser } from '../auth/current-user.decorator.js';
import { idSchema } from '../common/schemas.js';
import { type OrderResponse, orderSchema } from '../food/orders.dto.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import type { User } from '../users/users.table.js';
import { type StaffCancellation, staffCancellationSchema } from './food-checkout.dto.js';
import { OrderCancellationService } from './order-cancellation.service.js';

@Controller('staff/orders')
export class StaffOrderCancellationController {
  constructor(private readonly cancellation: OrderCancellationService) {}

  @Post(':id/cancel')
  @Access('concessions')
  @RespondsWith(orderSchema)
  cancelOrder(
    @CurrentUser() user: User,
    @Param('id', { schema: idSchema }) orderId: string,
    @Body({ schema: staffCancellationSchema }) body: StaffCancellation,
  ): Promise<OrderResponse> {
    return this.cancellation.cancelAsStaff(user, orderId, body);
  }
}
