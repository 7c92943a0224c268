import { Injectable } from '@nestjs/common';
import type { Expo, ExpoPushReceipt, ExpoPushTicket } from 'expo-server-sdk';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../common/time.js';
import { Clock } from '../../config/clock.js';
import { type Environment, InjectEnvironment } from '../../config/environment.js';
import { Database } from '../../database/database.js';
import { ConflictProblem } from '../../http/problem.js';
import { JobHandler } from '../../jobs/job-handler.decorator.js';
import { JobQueue } from '../../jobs/job-queue.js';
import { createExpoPushClient } from '../../notifications/expo-push-client.js';
import { RECEIPT_DELAY_MS } from '../../notifications/push.service.js';
import { RacesRepository } from '../races.repository.js';
import { createReminderMessage } from './reminder-message.js';
import type { RemindersRequest } from './reminders.dto.js';
import { RemindersRepository } from './reminders.repository.js';

const SEND_REMINDERS_JOB = { name: 'send_race_reminders' };
const CHECK_RECEIPTS_JOB = { name: 'check_race_reminder_receipts' };

const REMINDER_LEAD_MS = 10 * MINUTE_MS;
const EXPO_BATCH_SIZE = 100;
// Longer than a season. The app saves its subscription again on each launch.
const RETENTION_MS = 400 * DAY_MS;

interface SendRemindersPayload {
  raceId: string;
  subscriptionIds: string[];
}

type CheckReceiptsPayload = Record<string, string>;

/**
 * Nothing is scheduled ahead: each minute reads the current post times, statuses and scratches,
 * so a reminder moves or is withdrawn even while the app is closed.
 */
@Injectable()
export class RemindersService {
  private readonly expo: Expo | undefined;

  constructor(
    @InjectEnvironment() environment: Environment,
    private readonly database: Database,
    private readonly repository: RemindersRepository,
    private readonly races: RacesRepository,
    private readonly jobs: JobQueue,
    private readonly clock: Clock,
  ) {
    this.expo = createExpoPushClient(environment);
  }

  async saveSubscription(request: RemindersRequest): Promise<void> {
    if (request.raceIds.length === 0 && request.horseIds.length === 0) {
      return this.repository.deleteTokenSubscription(this.database, request.pushToken);
    }
    if (!this.expo) {
      throw new ConflictProblem('push_unavailable', 'This track doesn’t send race reminders.');
    }
    const updatedAt = this.clock.getTime();
    await this.repository.saveSubscription(this.database, { ...request, updatedAt });
  }

  @JobHandler({ name: 'enqueue_race_reminders', schedule: '* * * * *' })
  enqueueDueReminders(): Promise<void> {
    const now = this.clock.getTime();
    const dueBy = addMilliseconds(now, REMINDER_LEAD_MS);
    return this.database.transaction(async (transaction) => {
      const dueRaces = await this.repository.claimDueRaces(transaction, now, dueBy);
      for (const { id: raceId, entries } of await this.races.addEntries(transaction, dueRaces)) {
        const horseIds = entries.map(({ horseId }) => horseId);
        const ids = await this.repository.findSubscriptionIds(transaction, raceId, horseIds);
        for (let start = 0; start < ids.length; start += EXPO_BATCH_SIZE) {
          const subscriptionIds = ids.slice(start, start + EXPO_BATCH_SIZE);
          await this.jobs.enqueueJob(transaction, SEND_REMINDERS_JOB, { raceId, subscriptionIds });
        }
      }
    });
  }

  @JobHandler(SEND_REMINDERS_JOB)
  async sendReminders({ raceId, subscriptionIds }: SendRemindersPayload): Promise<void> {
    const now = this.clock.getTime();
    const race = await this.races.findRace(this.database, raceId);
    if (!this.expo || race?.status !== 'upcoming' || race.postTime <= now) return;

    const subscriptions = await this.repository.findSubscriptions(this.database, subscriptionIds);
    const reminders = subscriptions.flatMap((subscription) => {
      const message = createReminderMessage(race, subscription, now);
      return message ? { subscriptionId: subscription.id, message } : [];
    });
    if (reminders.length === 0) return;

    const tickets = await this.expo.sendPushNotificationsAsync(
      reminders.map(({ message }) => message),
    );
    const unregisteredIds: string[] = [];
    const subscriptionIdsByReceipt: CheckReceiptsPayload = {};
    for (const [index, { subscriptionId }] of reminders.entries()) {
      const ticket = tickets[index];
      if (ticket?.status === 'ok') subscriptionIdsByReceipt[ticket.id] = subscriptionId;
      else if (isUnregistered(ticket)) unregisteredIds.push(subscriptionId);
    }
    await this.repository.deleteSubscriptions(this.database, unregisteredIds);
    await this.jobs.enqueueJob(this.database, CHECK_RECEIPTS_JOB, subscriptionIdsByReceipt, {
      delayMs: RECEIPT_DELAY_MS,
    });
  }

  @JobHandler(CHECK_RECEIPTS_JOB)
  async checkReceipts(subscriptionIdsByReceipt: CheckReceiptsPayload): Promise<void> {
    const receiptIds = Object.keys(subscriptionIdsByReceipt);
    if (!this.expo || receiptIds.length === 0) return;
    const receipts = await this.expo.getPushNotificationReceiptsAsync(receiptIds);
    const unregisteredIds = Object.entries(subscriptionIdsByReceipt)
      .filter(([receiptId]) => isUnregistered(receipts[receiptId]))
      .map(([, subscriptionId]) => subscriptionId);
    await this.repository.deleteSubscriptions(this.database, unregisteredIds);
  }

  @JobHandler({ name: 'delete_old_reminder_subscriptions', schedule: '25 8 * * *' })
  deleteOldSubscriptions(): Promise<void> {
    const before = addMilliseconds(this.clock.getTime(), -RETENTION_MS);
    return this.repository.deleteSubscriptionsBefore(this.database, before);
  }
}

function isUnregistered(result: ExpoPushTicket | ExpoPushReceipt | undefined): boolean {
  return result?.status === 'error' && result.details?.error === 'DeviceNotRegistered';
}
