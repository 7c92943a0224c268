import { Injectable } from '@nestjs/common';
import { addMilliseconds, DAY_MS } from '../common/time.js';
import { formatVenueTime } from '../common/venue-time.js';
import { Clock } from '../config/clock.js';
import { Database, type Transaction } from '../database/database.js';
import { JobHandler } from '../jobs/job-handler.decorator.js';
import { VenueSettingsService } from '../venue-settings/venue-settings.service.js';
import { MAX_INBOX_LENGTH, type NotificationListResponse } from './notifications.dto.js';
import { NotificationsRepository } from './notifications.repository.js';
import { PushService } from './push.service.js';

const RETENTION_MS = 90 * DAY_MS;

interface NewNotification {
  userId: string;
  title: string;
  body: string;
  /** The app route that a tap opens. */
  path: string;
  transferId?: string;
}

@Injectable()
export class NotificationsService {
  constructor(
    private readonly database: Database,
    private readonly repository: NotificationsRepository,
    private readonly push: PushService,
    private readonly venueSettings: VenueSettingsService,
    private readonly clock: Clock,
  ) {}

  /** Adds an inbox row and a push for each of the user's devices, if `transaction` commits. */
  async notifyUser(transaction: Transaction, values: NewNotification): Promise<void> {
    const notification = await this.repository.insertNotification(transaction, {
      ...values,
      createdAt: this.clock.getTime(),
    });
    await this.push.enqueuePushes(transaction, notification);
  }

  /** Also drops their pushes that are still queued. */
  deleteTransferNotifications(transaction: Transaction, transferId: string): Promise<void> {
    return this.repository.deleteTransferNotifications(transaction, transferId);
  }

  async listNotifications(userId: string): Promise<NotificationListResponse> {
    const { timeZone } = await this.venueSettings.getSettings();
    const notifications = await this.repository.findNewest(this.database, userId, MAX_INBOX_LENGTH);
    return {
      items: notifications.map(({ id, title, body, path, createdAt, readAt }) => ({
        id,
        title,
        body,
        path,
        createdAt: formatVenueTime(createdAt, timeZone),
        isRead: readAt !== null,
      })),
    };
  }

  markRead(userId: string, notificationIds: string[]): Promise<void> {
    return this.repository.markRead(this.database, userId, notificationIds, this.clock.getTime());
  }

  @JobHandler({ name: 'delete_old_notifications', schedule: '20 8 * * *' })
  deleteOldNotifications(): Promise<void> {
    const before = addMilliseconds(this.clock.getTime(), -RETENTION_MS);
    return this.repository.deleteNotificationsBefore(this.database, before);
  }
}
