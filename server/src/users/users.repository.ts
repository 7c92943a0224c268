import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import { getOnlyRow, type Transaction } from '../database/database.js';
import { bindParameter, prepareStatement } from '../database/prepared-statement.js';
import { type User, users } from './users.table.js';

const lockUser = prepareStatement('lock_user', (transaction) =>
  transaction
    .select()
    .from(users)
    .where(eq(users.id, bindParameter('userId')))
    .for('no key update'),
);

const lockUsers = prepareStatement('lock_users', (transaction) =>
  transaction
    .select({ id: users.id })
    .from(users)
    .where(sql`${users.id} = any(${bindParameter('userIds')})`)
    .orderBy(users.id)
    .for('no key update'),
);

@Injectable()
export class UsersRepository {
  /** Also locks the user. */
  async findOrCreateUser(transaction: Transaction, email: string, now: Date): Promise<User> {
    const rows = await transaction
      .insert(users)
      .values({ email, createdAt: now })
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning();
    return getOnlyRow(rows);
  }

  async updateDisplayName(
    transaction: Transaction,
    userId: string,
    displayName: string,
  ): Promise<void> {
    await transaction.update(users).set({ displayName }).where(eq(users.id, userId));
  }

  async findUser(transaction: Transaction, userId: string): Promise<User | undefined> {
    const [user] = await transaction.select().from(users).where(eq(users.id, userId));
    return user;
  }

  /**
   * Serializes one account's checkouts, transfer acceptances and deletion. Take it before locking any
   * row that the deletion removes, or the two can deadlock.
   */
  async lockUser(transaction: Transaction, userId: string): Promise<User | undefined> {
    const [user] = await lockUser(transaction, { userId });
    return user;
  }

  /** Takes the lock of lockUser in id order, and returns the ids of the users that exist. */
  async lockUsers(transaction: Transaction, userIds: string[]): Promise<string[]> {
    return (await lockUsers(transaction, { userIds })).map(({ id }) => id);
  }
}
