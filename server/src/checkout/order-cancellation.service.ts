import { Injectable } from '@nestjs/common';
import { Clock } from '../config/clock.js';
import { Database, type Transaction } from '../database/database.js';
import { KitchenService } from '../food/kitchen.service.js';
import type { OrderResponse } from '../food/orders.dto.js';
import { OrdersRepository } from '../food/orders.repository.js';
import { OrdersService } from '../food/orders.service.js';
import { ACTIVE_ORDER_STATES, type FoodOrderState } from '../food/orders.table.js';
import { ConflictProblem } from '../http/problem.js';
import { JobHandler } from '../jobs/job-handler.decorator.js';
import { PurchasesRepository } from '../purchases/purchases.repository.js';
import type { Purchase } from '../purchases/purchases.table.js';
import type { User } from '../users/users.table.js';
import type { StaffCancellation } from './food-checkout.dto.js';
import { RefundsService } from './refunds.service.js';

const CLOSE_ORDERS_JOB = { name: 'close_overdue_orders', schedule: '*/15 * * * *' };

const REFUND_REASONS: Record<StaffCancellation['reason'], string> = {
  id_check_failed: 'The stand could not confirm your age.',
  sold_out: 'An item in your order sold out.',
  visitor_request: 'The stand cancelled this order at your request.',
  other: 'The stand could not make your order.',
};

interface LockedOrder {
  purchase: Purchase;
  /** Undefined when the order was deleted with its account. */
  state: FoodOrderState | undefined;
}

@Injectable()
export class OrderCancellationService {
  constructor(
    private readonly database: Database,
    private readonly purchases: PurchasesRepository,
    private readonly orders: OrdersRepository,
    private readonly visitorOrders: OrdersService,
    private readonly kitchen: KitchenService,
    private readonly refunds: RefundsService,
    private readonly clock: Clock,
  ) {}

  async cancelAsVisitor(userId: string, orderId: string): Promise<OrderResponse> {
    await this.visitorOrders.getOrder(userId, orderId);
    await this.database.transaction(async (transaction) => {
      const { purchase, state } = await this.lockOrder(transaction, orderId);
      if (state === 'cancelled') return;
      if (state !== 'placed') {
        const detail = 'The kitchen has started your order, so it can no longer be cancelled.';
        throw new ConflictProblem('order_started', detail);
      }
      await this.refunds.refundPurchase(transaction, purchase, 'You cancelled this order.');
    });
    return this.visitorOrders.getOrder(userId, orderId);
  }

  async cancelAsStaff(
    staffMember: User,
    orderId: string,
    { reason }: StaffCancellation,
  ): Promise<OrderResponse> {
    await this.kitchen.getOrder(staffMember, orderId);
    await this.database.transaction(async (transaction) => {
      const { purchase, state } = await this.lockOrder(transaction, orderId);
      if (state === 'cancelled') return;
      if (!state || !ACTIVE_ORDER_STATES.includes(state)) {
        throw new ConflictProblem('order_collected', 'This order was already collected.');
      }
      await this.refunds.refundPurchase(transaction, purchase, REFUND_REASONS[reason]);
      await this.kitchen.notifyCancellation(transaction, orderId);
    });
    return this.kitchen.getOrder(staffMember, orderId);
  }

  /** Food that was made and never collected is not refunded. */
  @JobHandler(CLOSE_ORDERS_JOB)
  async closeOverdueOrders(): Promise<void> {
    const now = this.clock.getTime();
    for (const orderId of await this.orders.findOverdueOrderIds(this.database, now)) {
      await this.database.transaction(async (transaction) => {
        const { purchase, state } = await this.lockOrder(transaction, orderId);
        if (state === 'ready') {
          await this.orders.cancelActiveOrder(transaction, orderId, now);
          await this.kitchen.notifyUncollected(transaction, orderId);
        }
        if (state === 'placed' || state === 'preparing') {
          const refundReason = 'The day ended before the stand made your order.';
          await this.refunds.refundPurchase(transaction, purchase, refundReason);
          await this.kitchen.notifyCancellation(transaction, orderId);
        }
      });
    }
  }

  /** The order's lock decides a race with the kitchen, which takes the same lock to move it. */
  private async lockOrder(transaction: Transaction, orderId: string): Promise<LockedOrder> {
    const purchase = await this.purchases.lockPurchase(transaction, orderId);
    const order = await this.orders.lockOrder(transaction, orderId);
    return { purchase, state: order?.state };
  }
}
