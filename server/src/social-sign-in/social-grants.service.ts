import { createHash, randomBytes } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { SessionsService } from '../auth/sessions.service.js';
import { UnauthorizedProblem } from '../auth/unauthorized.problem.js';
import { addMilliseconds, MINUTE_MS } from '../common/time.js';
import { Clock } from '../config/clock.js';
import { Database, type Transaction } from '../database/database.js';
import { ConflictProblem } from '../http/problem.js';
import { JobHandler } from '../jobs/job-handler.decorator.js';
import { UsersRepository } from '../users/users.repository.js';
import type { User } from '../users/users.table.js';
import type { ExchangeResult, GrantProof } from './social-sign-in.dto.js';
import { SocialSignInRepository } from './social-sign-in.repository.js';
import type { SocialGrant } from './social-sign-in.table.js';

// Long enough to receive an email code before linkIdentity.
const GRANT_LIFETIME_MS = 15 * MINUTE_MS;

/** The app's part of the flow: a single-use code and its PKCE verifier become a session. */
@Injectable()
export class SocialGrantsService {
  constructor(
    private readonly database: Database,
    private readonly repository: SocialSignInRepository,
    private readonly users: UsersRepository,
    private readonly sessions: SessionsService,
    private readonly clock: Clock,
  ) {}

  /** Returns the code, which is stored only as a hash. */
  async createGrant(values: Omit<SocialGrant, 'codeHash' | 'expiresAt'>): Promise<string> {
    const code = randomBytes(32).toString('base64url');
    await this.repository.insertGrant(this.database, {
      ...values,
      codeHash: computeHash(code),
      expiresAt: addMilliseconds(this.clock.getTime(), GRANT_LIFETIME_MS),
    });
    return code;
  }

  exchangeGrant(proof: GrantProof): Promise<ExchangeResult> {
    return this.database.transaction(async (transaction) => {
      const grant = await this.getGrant(transaction, proof);
      const linkedUser = await this.repository.lockLinkedUser(transaction, grant);
      if (linkedUser) return this.signInUser(transaction, grant, linkedUser);

      const { email, isEmailVouched } = grant;
      if (!email) {
        const detail = 'That account did not share an email address. Use your email instead.';
        throw new ConflictProblem('email_missing', detail);
      }
      // Also when no account exists yet: transfers are addressed to an email.
      if (!isEmailVouched) return { outcome: 'email_code_required', email };
      const user = await this.users.findOrCreateUser(transaction, email, this.clock.getTime());
      return this.signInUser(transaction, grant, user);
    });
  }

  /** Follows `email_code_required`: the session of `user` proves that the address is theirs. */
  linkIdentity(user: User, proof: GrantProof): Promise<User> {
    return this.database.transaction(async (transaction) => {
      if (!(await this.users.lockUser(transaction, user.id))) throw new UnauthorizedProblem();
      const grant = await this.getGrant(transaction, proof);
      if (grant.email !== user.email) {
        throw new ConflictProblem('email_mismatch', 'That account uses another email address.');
      }
      return this.redeemGrant(transaction, grant, user);
    });
  }

  @JobHandler({ name: 'delete_expired_social_grants', schedule: '15 * * * *' })
  deleteExpiredGrants(): Promise<void> {
    return this.repository.deleteExpiredGrants(this.database, this.clock.getTime());
  }

  private async getGrant(transaction: Transaction, proof: GrantProof): Promise<SocialGrant> {
    const now = this.clock.getTime();
    const grant = await this.repository.findGrant(transaction, computeHash(proof.code), now);
    if (grant?.codeChallenge !== computeHash(proof.codeVerifier)) throw createExpiredProblem();
    return grant;
  }

  private async signInUser(
    transaction: Transaction,
    grant: SocialGrant,
    user: User,
  ): Promise<ExchangeResult> {
    const linkedUser = await this.redeemGrant(transaction, grant, user);
    const session = await this.sessions.createSession(transaction, linkedUser);
    return { outcome: 'signed_in', session };
  }

  /** Returns `user`, with the provider's name if it had none. The caller holds the user's lock. */
  private async redeemGrant(
    transaction: Transaction,
    { codeHash, provider, subject, refreshToken, displayName }: SocialGrant,
    user: User,
  ): Promise<User> {
    if (!(await this.repository.deleteGrant(transaction, codeHash))) throw createExpiredProblem();
    const identity = { provider, subject, refreshToken, userId: user.id };
    await this.repository.saveIdentity(transaction, identity);
    if (user.displayName) return user;
    await this.users.updateDisplayName(transaction, user.id, displayName);
    return { ...user, displayName };
  }
}

function createExpiredProblem(): ConflictProblem {
  return new ConflictProblem('expired_sign_in', 'That sign-in has expired. Try again.');
}

/** SHA-256 in base64url, which is also PKCE's S256. */
function computeHash(value: string): string {
  return createHash('sha256').update(value).digest('base64url');
}
