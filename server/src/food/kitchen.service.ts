import { Injectable } from '@nestjs/common';
import type { StaffList } from '../common/staff-list.js';
import { Clock } from '../config/clock.js';
import { Database, type Transaction } from '../database/database.js';
import { ConflictProblem, NotFoundProblem } from '../http/problem.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import type { User } from '../users/users.table.js';
import { VenueSettingsService } from '../venue-settings/venue-settings.service.js';
import type { OrderMove, OrderResponse, StaffOrderQuery } from './orders.dto.js';
import { toOrderResponse } from './orders.mapper.js';
import { type OrderDetails, OrdersRepository } from './orders.repository.js';
import type { FoodOrder, NewFoodOrder } from './orders.table.js';
import { assertStandAccess, getStandFilter } from './stand-access.js';

@Injectable()
export class KitchenService {
  constructor(
    private readonly database: Database,
    private readonly orders: OrdersRepository,
    private readonly notifications: NotificationsService,
    private readonly venueSettings: VenueSettingsService,
    private readonly clock: Clock,
  ) {}

  async listOrders(staffMember: User, query: StaffOrderQuery): Promise<StaffList<OrderResponse>> {
    const { timeZone } = await this.venueSettings.getSettings();
    const standPoiId = getStandFilter(staffMember, query.standPoiId);
    const { items, total } = await this.orders.findKitchenOrders(
      this.database,
      { ...query, standPoiId },
      this.clock.getTime(),
    );
    return { items: items.map((details) => toOrderResponse(details, timeZone)), total };
  }

  async getOrder(staffMember: User, orderId: string): Promise<OrderResponse> {
    const { timeZone } = await this.venueSettings.getSettings();
    const details = await this.getDetails(this.database, orderId);
    assertStandAccess(staffMember, details.order.standPoiId);
    return toOrderResponse(details, timeZone);
  }

  /** Moves an order forward, or back to undo a tap. Repeating a move changes nothing. */
  async moveOrder(staffMember: User, orderId: string, move: OrderMove): Promise<OrderResponse> {
    await this.database.transaction(async (transaction) => {
      const order = await this.orders.lockOrder(transaction, orderId);
      if (!order) throw new NotFoundProblem('Order');
      assertStandAccess(staffMember, order.standPoiId);
      if (order.state === move.toState) return;

      const now = this.clock.getTime();
      assertMovable(await this.getDetails(transaction, orderId), move, now);
      await this.orders.updateOrder(transaction, orderId, getMoveChanges(order, move, now));
      if (move.toState === 'ready' && !order.readyAt) await this.notifyReady(transaction, orderId);
    });
    return this.getOrder(staffMember, orderId);
  }

  async notifyCancellation(transaction: Transaction, orderId: string): Promise<void> {
    const { order, stand, purchase } = await this.getDetails(transaction, orderId);
    await this.notifyOwner(transaction, order, {
      title: `${stand.name} cancelled your order`,
      body: `${purchase.refundReason} You get a full refund.`,
    });
  }

  async notifyUncollected(transaction: Transaction, orderId: string): Promise<void> {
    const { order, stand } = await this.getDetails(transaction, orderId);
    await this.notifyOwner(transaction, order, {
      title: 'Your order was not collected',
      body: `${stand.name} closed it at the end of the day. The food was made, so there is no refund.`,
    });
  }

  private async notifyReady(transaction: Transaction, orderId: string): Promise<void> {
    const { order, stand } = await this.getDetails(transaction, orderId);
    await this.notifyOwner(transaction, order, {
      title: 'Your order is ready',
      body: `Show code ${order.pickupCode} at ${stand.name}.`,
    });
  }

  private notifyOwner(
    transaction: Transaction,
    { id, userId }: FoodOrder,
    message: { title: string; body: string },
  ): Promise<void> {
    const path = `/food/orders/${id}`;
    return this.notifications.notifyUser(transaction, { ...message, userId, path });
  }

  private async getDetails(transaction: Transaction, orderId: string): Promise<OrderDetails> {
    const details = await this.orders.findOrder(transaction, orderId);
    if (!details) throw new NotFoundProblem('Order');
    return details;
  }
}

function assertMovable(
  { order, purchase }: OrderDetails,
  { fromState }: OrderMove,
  now: Date,
): void {
  if (order.state !== fromState) {
    throw new ConflictProblem('order_changed', `Order ${order.number} is already ${order.state}.`);
  }
  // A refund leaves a collected order as it is, so an undo would put unpaid food on the board.
  if (purchase.state === 'refunded') {
    throw new ConflictProblem('order_refunded', `Order ${order.number} was refunded.`);
  }
  if (order.closesAt <= now) {
    throw new ConflictProblem('order_closed', `Order ${order.number} is from an earlier day.`);
  }
}

/** Stamps the new state with `now` unless it has a time, and clears the times of later states. */
function getMoveChanges(
  order: FoodOrder,
  { toState }: OrderMove,
  now: Date,
): Partial<NewFoodOrder> {
  const { preparingAt, readyAt } = order;
  const timesByState = {
    placed: { preparingAt: null, readyAt: null, collectedAt: null },
    preparing: { preparingAt: preparingAt ?? now, readyAt: null, collectedAt: null },
    ready: { readyAt: readyAt ?? now, collectedAt: null },
    collected: { collectedAt: now },
  };
  return { state: toState, ...timesByState[toState] };
}
