import { Injectable } from '@nestjs/common';
import { and, eq, gt, lte } from 'drizzle-orm';
import { getOnlyRow, type Transaction } from '../database/database.js';
import { type User, users } from '../users/users.table.js';
import {
  type SocialGrant,
  socialGrants,
  socialIdentities,
  type SocialIdentity,
  type TokenRevocation,
  tokenRevocations,
} from './social-sign-in.table.js';

@Injectable()
export class SocialSignInRepository {
  async insertGrant(transaction: Transaction, grant: SocialGrant): Promise<void> {
    await transaction.insert(socialGrants).values(grant);
  }

  async findGrant(
    transaction: Transaction,
    codeHash: string,
    now: Date,
  ): Promise<SocialGrant | undefined> {
    const [grant] = await transaction
      .select()
      .from(socialGrants)
      .where(and(eq(socialGrants.codeHash, codeHash), gt(socialGrants.expiresAt, now)));
    return grant;
  }

  /** Returns false when a concurrent request deleted the grant first. */
  async deleteGrant(transaction: Transaction, codeHash: string): Promise<boolean> {
    const { rowCount } = await transaction
      .delete(socialGrants)
      .where(eq(socialGrants.codeHash, codeHash));
    return rowCount === 1;
  }

  deleteGrantsByEmail(transaction: Transaction, email: string): Promise<SocialGrant[]> {
    return transaction.delete(socialGrants).where(eq(socialGrants.email, email)).returning();
  }

  async deleteExpiredGrants(transaction: Transaction, now: Date): Promise<void> {
    await transaction.delete(socialGrants).where(lte(socialGrants.expiresAt, now));
  }

  async lockLinkedUser(
    transaction: Transaction,
    { provider, subject }: Pick<SocialIdentity, 'provider' | 'subject'>,
  ): Promise<User | undefined> {
    const [row] = await transaction
      .select({ user: users })
      .from(socialIdentities)
      .innerJoin(users, eq(users.id, socialIdentities.userId))
      .where(and(eq(socialIdentities.provider, provider), eq(socialIdentities.subject, subject)))
      .for('no key update', { of: users });
    return row?.user;
  }

  /** An identity that is already linked keeps its user. */
  async saveIdentity(transaction: Transaction, identity: SocialIdentity): Promise<void> {
    await transaction
      .insert(socialIdentities)
      .values(identity)
      .onConflictDoUpdate({
        target: [socialIdentities.provider, socialIdentities.subject],
        set: { refreshToken: identity.refreshToken },
      });
  }

  deleteIdentities(transaction: Transaction, userId: string): Promise<SocialIdentity[]> {
    return transaction
      .delete(socialIdentities)
      .where(eq(socialIdentities.userId, userId))
      .returning();
  }

  async insertRevocation(
    transaction: Transaction,
    values: Omit<TokenRevocation, 'id'>,
  ): Promise<TokenRevocation> {
    return getOnlyRow(await transaction.insert(tokenRevocations).values(values).returning());
  }

  async findRevocation(
    transaction: Transaction,
    revocationId: string,
  ): Promise<TokenRevocation | undefined> {
    const [revocation] = await transaction
      .select()
      .from(tokenRevocations)
      .where(eq(tokenRevocations.id, revocationId));
    return revocation;
  }

  async deleteRevocation(transaction: Transaction, revocationId: string): Promise<void> {
    await transaction.delete(tokenRevocations).where(eq(tokenRevocations.id, revocationId));
  }
}
