import { Injectable } from '@nestjs/common';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { sessions } from '../auth/auth.table.js';
import type { Transaction } from '../database/database.js';
import { type PushToken, pushTokens } from './notifications.table.js';

@Injectable()
export class PushTokensRepository {
  /** A token identifies a device, so it moves to the session that registered it last. */
  async saveToken(transaction: Transaction, { sessionId, token }: PushToken): Promise<void> {
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${token}, 0))`);
    await transaction.delete(pushTokens).where(eq(pushTokens.token, token));
    await transaction
      .insert(pushTokens)
      .values({ sessionId, token })
      .onConflictDoUpdate({ target: pushTokens.sessionId, set: { token } });
  }

  findUserTokens(transaction: Transaction, userId: string): Promise<PushToken[]> {
    return transaction
      .select(getTableColumns(pushTokens))
      .from(pushTokens)
      .innerJoin(sessions, eq(sessions.id, pushTokens.sessionId))
      .where(eq(sessions.userId, userId));
  }

  async deleteToken(transaction: Transaction, sessionId: string): Promise<void> {
    await transaction.delete(pushTokens).where(eq(pushTokens.sessionId, sessionId));
  }
}
