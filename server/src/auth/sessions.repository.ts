import { Injectable } from '@nestjs/common';
import { and, eq, gt, lte } from 'drizzle-orm';
import type { Transaction } from '../database/database.js';
import { bindParameter, prepareStatement } from '../database/prepared-statement.js';
import { type User, users } from '../users/users.table.js';
import { type Session, sessions } from './auth.table.js';

export interface UserSession {
  user: User;
  session: Session;
}

const findUserSession = prepareStatement('find_user_session', (transaction) =>
  transaction
    .select({ user: users, session: sessions })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        eq(sessions.tokenHash, bindParameter('tokenHash')),
        gt(sessions.expiresAt, bindParameter('now')),
      ),
    ),
);

@Injectable()
export class SessionsRepository {
  async insertSession(transaction: Transaction, values: Omit<Session, 'id'>): Promise<void> {
    await transaction.insert(sessions).values(values);
  }

  async findUserSession(
    transaction: Transaction,
    tokenHash: string,
    now: Date,
  ): Promise<UserSession | undefined> {
    const [userSession] = await findUserSession(transaction, { tokenHash, now });
    return userSession;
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
