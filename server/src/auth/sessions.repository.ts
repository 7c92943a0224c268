import { Injectable } from '@nestjs/common';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import type { Transaction } from '../database/database.js';
import { bindParameter, prepareStatement } from '../database/prepared-statement.js';
import { type User, users } from '../users/users.table.js';
import { type Session, sessions } from './auth.table.js';

export interface UserSession {
  user: User;
  session: Session;
}

const findUserSessions = prepareStatement('find_user_sessions', (transaction) =>
  transaction
    .select({ user: users, session: sessions })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        sql`${sessions.tokenHash} = any(${bindParameter('tokenHashes')})`,
        gt(sessions.expiresAt, bindParameter('now')),
      ),
    ),
);

@Injectable()
export class SessionsRepository {
  async insertSession(transaction: Transaction, values: Omit<Session, 'id'>): Promise<void> {
    await transaction.insert(sessions).values(values);
  }

  findUserSessions(
    transaction: Transaction,
    tokenHashes: string[],
    now: Date,
  ): Promise<UserSession[]> {
    return findUserSessions(transaction, { tokenHashes, now });
  }

  async updateExpiry(transaction: Transaction, sessionId: string, expiresAt: Date): Promise<void> {
    await transaction.update(sessions).set({ expiresAt }).where(eq(sessions.id, sessionId));
  }

  async deleteSession(transaction: Transaction, sessionId: string): Promise<void> {
    await transaction.delete(sessions).where(eq(sessions.id, sessionId));
  }

  async deleteExpiredSessions(transaction: Transaction, now: Date): Promise<void> {
    await transaction.delete(sessions).where(lte(sessions.expiresAt, now));
  }
}
