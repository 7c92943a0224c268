import { Injectable } from '@nestjs/common';
import { and, desc, eq, inArray, isNull, lte } from 'drizzle-orm';
import { getOnlyRow, type Transaction } from '../database/database.js';
import { type Notification, notifications } from './notifications.table.js';

@Injectable()
export class NotificationsRepository {
  async insertNotification(
    transaction: Transaction,
    values: typeof notifications.$inferInsert,
  ): Promise<Notification> {
    return getOnlyRow(await transaction.insert(notifications).values(values).returning());
  }

  async findNotification(
    transaction: Transaction,
    notificationId: string,
  ): Promise<Notification | undefined> {
    const [notification] = await transaction
      .select()
      .from(notifications)
      .where(eq(notifications.id, notificationId));
    return notification;
  }

  findNewest(transaction: Transaction, userId: string, limit: number): Promise<Notification[]> {
    return transaction
      .select()
      .from(notifications)
      .where(eq(notifications.userId, userId))
      .orderBy(desc(notifications.sequenceNumber))
      .limit(limit);
  }

  async markRead(
    transaction: Transaction,
    userId: string,
    notificationIds: string[],
    readAt: Date,
  ): Promise<void> {
    await transaction
      .update(notifications)
      .set({ readAt })
      .where(
        and(
          inArray(notifications.id, notificationIds),
          eq(notifications.userId, userId),
          isNull(notifications.readAt),
        ),
      );
  }

  async deleteTransferNotifications(transaction: Transaction, transferId: string): Promise<void> {
    await transaction.delete(notifications).where(eq(notifications.transferId, transferId));
  }

  async deleteNotificationsBefore(transaction: Transaction, before: Date): Promise<void> {
    await transaction.delete(notifications).where(lte(notifications.createdAt, before));
  }
}
