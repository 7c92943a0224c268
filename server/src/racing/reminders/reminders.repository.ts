import { Injectable } from '@nestjs/common';
import {
  and,
  arrayContains,
  arrayOverlaps,
  between,
  eq,
  inArray,
  isNull,
  lt,
  or,
  sql,
} from 'drizzle-orm';
import type { Transaction } from '../../database/database.js';
import { type Race, races } from '../races.table.js';
import { type ReminderSubscription, reminderSubscriptions } from './reminders.table.js';

@Injectable()
export class RemindersRepository {
  async saveSubscription(
    transaction: Transaction,
    values: Omit<ReminderSubscription, 'id'>,
  ): Promise<void> {
    await transaction
      .insert(reminderSubscriptions)
      .values(values)
      .onConflictDoUpdate({ target: reminderSubscriptions.pushToken, set: values });
  }

  /** Marks and returns the races due by `dueBy`. One delayed by over 20 minutes is due again. */
  claimDueRaces(transaction: Transaction, now: Date, dueBy: Date): Promise<Race[]> {
    const isUnannounced = or(
      isNull(races.remindedAt),
      lt(races.remindedAt, sql`${races.postTime} - interval '30 minutes'`),
    );
    return transaction
      .update(races)
      .set({ remindedAt: now })
      .where(and(between(races.postTime, now, dueBy), eq(races.status, 'upcoming'), isUnannounced))
      .returning();
  }

  async findSubscriptionIds(
    transaction: Transaction,
    raceId: string,
    horseIds: string[],
  ): Promise<string[]> {
    const rows = await transaction
      .select({ id: reminderSubscriptions.id })
      .from(reminderSubscriptions)
      .where(
        or(
          arrayContains(reminderSubscriptions.raceIds, [raceId]),
          horseIds.length > 0 ? arrayOverlaps(reminderSubscriptions.horseIds, horseIds) : undefined,
        ),
      );
    return rows.map(({ id }) => id);
  }

  findSubscriptions(transaction: Transaction, ids: string[]): Promise<ReminderSubscription[]> {
    return transaction
      .select()
      .from(reminderSubscriptions)
      .where(inArray(reminderSubscriptions.id, ids));
  }

  async deleteSubscriptions(transaction: Transaction, ids: string[]): Promise<void> {
    await transaction.delete(reminderSubscriptions).where(inArray(reminderSubscriptions.id, ids));
  }

  async deleteTokenSubscription(transaction: Transaction, pushToken: string): Promise<void> {
    await transaction
      .delete(reminderSubscriptions)
      .where(eq(reminderSubscriptions.pushToken, pushToken));
  }

  async deleteSubscriptionsBefore(transaction: Transaction, before: Date): Promise<void> {
    await transaction
      .delete(reminderSubscriptions)
      .where(lt(reminderSubscriptions.updatedAt, before));
  }
}
