import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';
import { NotFoundProblem } from '../http/problem.js';
import { VenueSettingsService } from '../venue-settings/venue-settings.service.js';
import type { OrderListQuery, OrderListResponse, OrderResponse } from './orders.dto.js';
import { toOrderResponse } from './orders.mapper.js';
import { OrdersRepository } from './orders.repository.js';

const PAGE_SIZE = 20;

/** A visitor's own orders. */
@Injectable()
export class OrdersService {
  constructor(
    private readonly database: Database,
    private readonly orders: OrdersRepository,
    private readonly venueSettings: VenueSettingsService,
  ) {}

  async listOrders(userId: string, { cursor }: OrderListQuery): Promise<OrderListResponse> {
    const { timeZone } = await this.venueSettings.getSettings();
    const rows = await this.orders.findVisitorOrders(this.database, userId, PAGE_SIZE + 1, cursor);
    const items = rows.slice(0, PAGE_SIZE).map((details) => toOrderResponse(details, timeZone));
    return { items, nextCursor: rows.length > PAGE_SIZE ? String(items.at(-1)?.number) : null };
  }

  async getOrder(userId: string, orderId: string): Promise<OrderResponse> {
    const { timeZone } = await this.venueSettings.getSettings();
    const details = await this.orders.findOrder(this.database, orderId);
    if (details?.order.userId !== userId) throw new NotFoundProblem('Order');
    return toOrderResponse(details, timeZone);
  }
}
