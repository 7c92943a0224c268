import { Controller, Get, Param, Query } from '@nestjs/common';
import { Access } from '../auth/access.decorator.js';
import { CurrentUser } from '../auth/current-user.decorator.js';
import { idSchema } from '../common/schemas.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import type { User } from '../users/users.table.js';
import {
  type OrderListQuery,
  orderListQuerySchema,
  type OrderListResponse,
  orderListSchema,
  type OrderResponse,
  orderSchema,
} from './orders.dto.js';
import { OrdersService } from './orders.service.js';

@Controller('orders')
export class OrdersController {
  constructor(private readonly orders: OrdersService) {}

  @Get()
  @Access('visitor')
  @RespondsWith(orderListSchema)
  listOrders(
    @CurrentUser() user: User,
    @Query({ schema: orderListQuerySchema }) query: OrderListQuery,
  ): Promise<OrderListResponse> {
    return this.orders.listOrders(user.id, query);
  }

  @Get(':id')
  @Access('visitor')
  @RespondsWith(orderSchema)
  getOrder(
    @CurrentUser() user: User,
    @Param('id', { schema: idSchema }) orderId: string,
  ): Promise<OrderResponse> {
    return this.orders.getOrder(user.id, orderId);
  }
}
