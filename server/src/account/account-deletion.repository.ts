import { Injectable } from '@nestjs/common';
import { and, asc, eq, gt, inArray, isNull } from 'drizzle-orm';
import { sessions, signInChallenges } from '../auth/auth.table.js';
import type { Transaction } from '../database/database.js';
import { events, ticketTypes } from '../events/events.table.js';
import { ACTIVE_ORDER_STATES, foodOrders } from '../food/orders.table.js';
import { pushTokens } from '../notifications/notifications.table.js';
import { purchases } from '../purchases/purchases.table.js';
import { reminderSubscriptions } from '../racing/reminders/reminders.table.js';
import { tickets } from '../tickets/tickets.table.js';
import { type User, users } from '../users/users.table.js';

@Injectable()
export class AccountDeletionRepository {
  async hasUnsettledPurchase(transaction: Transaction, userId: string): Promise<boolean> {
    const isUnsettled = and(eq(purchases.userId, userId), isNull(purchases.settledAt));
    return (await transaction.$count(purchases, isUnsettled)) > 0;
  }

  async hasActiveOrder(transaction: Transaction, userId: string): Promise<boolean> {
    const isActive = and(
      eq(foodOrders.userId, userId),
      inArray(foodOrders.state, ACTIVE_ORDER_STATES),
    );
    return (await transaction.$count(foodOrders, isActive)) > 0;
  }

  /** The active and transfer-pending tickets of events that have not ended, earliest first. */
  findUsableTickets(
    transaction: Transaction,
    userId: string,
    now: Date,
  ): Promise<{ eventName: string }[]> {
    return transaction
      .select({ eventName: events.name })
      .from(tickets)
      .innerJoin(ticketTypes, eq(ticketTypes.id, tickets.ticketTypeId))
      .innerJoin(events, eq(events.id, ticketTypes.eventId))
      .where(
        and(
          eq(tickets.ownerId, userId),
          inArray(tickets.state, ['active', 'transfer_pending']),
          gt(events.endsAt, now),
        ),
      )
      .orderBy(asc(events.startsAt));
  }

  /** Foreign keys delete or anonymize the rows keyed by user id; this adds those keyed otherwise. */
  async deleteUser(transaction: Transaction, { id, email }: User): Promise<void> {
    const userPushTokens = transaction
      .select({ token: pushTokens.token })
      .from(pushTokens)
      .innerJoin(sessions, eq(sessions.id, pushTokens.sessionId))
      .where(eq(sessions.userId, id));
    await transaction
      .delete(reminderSubscriptions)
      .where(inArray(reminderSubscriptions.pushToken, userPushTokens));
    await transaction.delete(signInChallenges).where(eq(signInChallenges.email, email));
    // refundReason is free text from staff, and checkoutUrl opens the payer's page at the gateway.
    await transaction
      .update(purchases)
      .set({ refundReason: null, checkoutUrl: null })
      .where(eq(purchases.userId, id));
    await transaction.delete(users).where(eq(users.id, id));
  }
}
