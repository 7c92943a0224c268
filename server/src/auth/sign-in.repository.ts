import { Injectable } from '@nestjs/common';
import { and, desc, eq, gt, lte, sql } from 'drizzle-orm';
import { getOnlyRow, type Transaction } from '../database/database.js';
import { type SignInChallenge, signInChallenges } from './auth.table.js';

@Injectable()
export class SignInRepository {
  /** Newest first. The lock on `email` makes counting and inserting atomic across replicas. */
  async lockChallengesSince(
    transaction: Transaction,
    email: string,
    since: Date,
  ): Promise<SignInChallenge[]> {
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${email}, 0))`);
    return transaction
      .select()
      .from(signInChallenges)
      .where(and(eq(signInChallenges.email, email), gt(signInChallenges.createdAt, since)))
      .orderBy(desc(signInChallenges.createdAt));
  }

  async insertChallenge(
    transaction: Transaction,
    values: typeof signInChallenges.$inferInsert,
  ): Promise<SignInChallenge> {
    return getOnlyRow(await transaction.insert(signInChallenges).values(values).returning());
  }

  async findUnexpiredChallenge(
    transaction: Transaction,
    challengeId: string,
    now: Date,
  ): Promise<SignInChallenge | undefined> {
    const [challenge] = await transaction
      .select()
      .from(signInChallenges)
      .where(and(eq(signInChallenges.id, challengeId), gt(signInChallenges.expiresAt, now)));
    return challenge;
  }

  async updateCodeHash(
    transaction: Transaction,
    challengeId: string,
    codeHash: string,
  ): Promise<void> {
    await transaction
      .update(signInChallenges)
      .set({ codeHash })
      .where(eq(signInChallenges.id, challengeId));
  }

  async countAttempt(
    transaction: Transaction,
    challengeId: string,
    now: Date,
  ): Promise<SignInChallenge | undefined> {
    const [challenge] = await transaction
      .update(signInChallenges)
      .set({ attemptCount: sql`${signInChallenges.attemptCount} + 1` })
      .where(and(eq(signInChallenges.id, challengeId), gt(signInChallenges.expiresAt, now)))
      .returning();
    return challenge;
  }

  /** Returns false when a concurrent request deleted the challenge first. */
  async deleteChallenge(transaction: Transaction, challengeId: string): Promise<boolean> {
    const { rowCount } = await transaction
      .delete(signInChallenges)
      .where(eq(signInChallenges.id, challengeId));
    return rowCount === 1;
  }

  async deleteChallengesBefore(transaction: Transaction, before: Date): Promise<void> {
    await transaction.delete(signInChallenges).where(lte(signInChallenges.createdAt, before));
  }
}
