import { Body, Controller, Get, Param, Post, Query } from '@nestjs/common';
import { Access } from '../auth/access.decorator.js';
import { CurrentUser } from '../auth/current-user.decorator.js';
import { idSchema } from '../common/schemas.js';
import type { StaffList } from '../common/staff-list.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import type { User } from '../users/users.table.js';
import { KitchenService } from './kitchen.service.js';
import {
  type OrderMove,
  orderMoveSchema,
  type OrderResponse,
  orderSchema,
  staffOrderListSchema,
  type StaffOrderQuery,
  staffOrderQuerySchema,
} from './orders.dto.js';

@Controller('staff/orders')
export class StaffOrdersController {
  constructor(private readonly kitchen: KitchenService) {}

  @Get()
  @Access('concessions')
  @RespondsWith(staffOrderListSchema)
  listOrders(
    @CurrentUser() user: User,
    @Query({ schema: staffOrderQuerySchema }) query: StaffOrderQuery,
  ): Promise<StaffList<OrderResponse>> {
    return this.kitchen.listOrders(user, query);
  }

  @Post(':id/move')
  @Access('concessions')
  @RespondsWith(orderSchema)
  moveOrder(
    @CurrentUser() user: User,
    @Param('id', { schema: idSchema }) orderId: string,
    @Body({ schema: orderMoveSchema }) body: OrderMove,
  ): Promise<OrderResponse> {
    return this.kitchen.moveOrder(user, orderId, body);
  }
}
