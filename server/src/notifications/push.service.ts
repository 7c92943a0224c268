import { Injectable, Logger } from '@nestjs/common';
import type { Expo, ExpoPushErrorReceipt, ExpoPushMessage } from 'expo-server-sdk';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../common/time.js';
import { Clock } from '../config/clock.js';
import { type Environment, InjectEnvironment } from '../config/environment.js';
import { Database, type Transaction } from '../database/database.js';
import { JobHandler } from '../jobs/job-handler.decorator.js';
import { JobQueue } from '../jobs/job-queue.js';
import { createExpoPushClient } from './expo-push-client.js';
import { NotificationsRepository } from './notifications.repository.js';
import type { Notification } from './notifications.table.js';
import { PushTokensRepository } from './push-tokens.repository.js';

const SEND_PUSH_JOB = { name: 'send_push' };
const CHECK_RECEIPT_JOB = { name: 'check_push_receipt' };

// Expo advises reading a receipt 15 minutes after sending.
export const RECEIPT_DELAY_MS = 15 * MINUTE_MS;
// After an outage, an alert such as "Your order is ready" would mislead. The inbox still has it.
const MAX_PUSH_AGE_MS = 2 * HOUR_MS;
// The app creates the Android channel with this id.
export const ANDROID_CHANNEL_ID = 'default';

interface SendPushPayload {
  notificationId: string;
  sessionId: string;
}

interface CheckReceiptPayload {
  receiptId: string;
  sessionId: string;
}

@Injectable()
export class PushService {
  private readonly logger = new Logger(PushService.name);
  private readonly expo: Expo | undefined;

  constructor(
    @InjectEnvironment() environment: Environment,
    private readonly database: Database,
    private readonly notifications: NotificationsRepository,
    private readonly tokens: PushTokensRepository,
    private readonly jobs: JobQueue,
    private readonly clock: Clock,
  ) {
    this.expo = createExpoPushClient(environment);
  }

  registerToken(sessionId: string, token: string): Promise<void> {
    return this.database.transaction((transaction) =>
      this.tokens.saveToken(transaction, { sessionId, token }),
    );
  }

  deleteToken(sessionId: string): Promise<void> {
    return this.tokens.deleteToken(this.database, sessionId);
  }

  /** One job per device, so that a retry for one device does not alert the others again. */
  async enqueuePushes(transaction: Transaction, { id, userId }: Notification): Promise<void> {
    for (const { sessionId } of await this.tokens.findUserTokens(transaction, userId)) {
      await this.jobs.enqueueJob(transaction, SEND_PUSH_JOB, { notificationId: id, sessionId });
    }
  }

  @JobHandler(SEND_PUSH_JOB)
  async sendPush({ notificationId, sessionId }: SendPushPayload): Promise<void> {
    const notification = await this.notifications.findNotification(this.database, notificationId);
    if (!this.expo || !notification) return;
    if (addMilliseconds(notification.createdAt, MAX_PUSH_AGE_MS) <= this.clock.getTime()) return;
    const userTokens = await this.tokens.findUserTokens(this.database, notification.userId);
    const token = userTokens.find((userToken) => userToken.sessionId === sessionId)?.token;
    if (!token) return;

    const [ticket] = await this.expo.sendPushNotificationsAsync([toMessage(notification, token)]);
    if (ticket?.status === 'ok') {
      const payload = { receiptId: ticket.id, sessionId };
      const options = { delayMs: RECEIPT_DELAY_MS };
      await this.jobs.enqueueJob(this.database, CHECK_RECEIPT_JOB, payload, options);
    } else if (ticket) {
      await this.handleDeliveryError(ticket, sessionId);
    }
  }

  @JobHandler(CHECK_RECEIPT_JOB)
  async checkReceipt({ receiptId, sessionId }: CheckReceiptPayload): Promise<void> {
    const receipts = await this.expo?.getPushNotificationReceiptsAsync([receiptId]);
    const receipt = receipts?.[receiptId];
    if (receipt?.status === 'error') await this.handleDeliveryError(receipt, sessionId);
  }

  private async handleDeliveryError(
    { details }: ExpoPushErrorReceipt,
    sessionId: string,
  ): Promise<void> {
    if (details?.error === 'DeviceNotRegistered') return this.deleteToken(sessionId);
    // Expo's message quotes the token, so only the error code is logged.
    this.logger.warn(`Push to session ${sessionId} failed with error ${details?.error}`);
  }
}

function toMessage({ id, title, body, path }: Notification, token: string): ExpoPushMessage {
  return {
    to: token,
    title,
    body,
    data: { notificationId: id, path },
    sound: 'default',
    priority: 'high',
    channelId: ANDROID_CHANNEL_ID,
  };
}
