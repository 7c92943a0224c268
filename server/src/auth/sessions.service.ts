import { createHash, randomBytes } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { addMilliseconds, DAY_MS } from '../common/time.js';
import { Clock } from '../config/clock.js';
import { createBatchLoader } from '../database/batch-loader.js';
import { Database, type Transaction } from '../database/database.js';
import { JobHandler } from '../jobs/job-handler.decorator.js';
import type { User } from '../users/users.table.js';
import type { SessionResponse } from './auth.dto.js';
import { SessionsRepository, type UserSession } from './sessions.repository.js';

// A ticket can be bought more than a year ahead, and the app need not be opened in between.
const SESSION_DURATION_MS = 730 * DAY_MS;
const RENEWAL_INTERVAL_MS = DAY_MS;

@Injectable()
export class SessionsService {
  private readonly sessionsByTokenHash = createBatchLoader(
    (tokenHashes) =>
      this.repository.findUserSessions(this.database, tokenHashes, this.clock.getTime()),
    ({ session }) => session.tokenHash,
  );

  constructor(
    private readonly database: Database,
    private readonly repository: SessionsRepository,
    private readonly clock: Clock,
  ) {}

  async createSession(transaction: Transaction, user: User): Promise<SessionResponse> {
    const token = randomBytes(32).toString('base64url');
    const now = this.clock.getTime();
    await this.repository.insertSession(transaction, {
      userId: user.id,
      tokenHash: hashToken(token),
      createdAt: now,
      expiresAt: addMilliseconds(now, SESSION_DURATION_MS),
    });
    return { token, user };
  }

  /** Also renews the session, with at most one write per RENEWAL_INTERVAL_MS. */
  async authenticateToken(token: string): Promise<UserSession | undefined> {
    const now = this.clock.getTime();
    const userSession = await this.sessionsByTokenHash.load(hashToken(token));
    if (!userSession) return undefined;

    const renewedExpiry = addMilliseconds(now, SESSION_DURATION_MS);
    if (renewedExpiry > addMilliseconds(userSession.session.expiresAt, RENEWAL_INTERVAL_MS)) {
      await this.repository.updateExpiry(this.database, userSession.session.id, renewedExpiry);
    }
    return userSession;
  }

  deleteSession(sessionId: string): Promise<void> {
    return this.repository.deleteSession(this.database, sessionId);
  }

  @JobHandler({ name: 'delete_expired_sessions', schedule: '10 8 * * *' })
  deleteExpiredSessions(): Promise<void> {
    return this.repository.deleteExpiredSessions(this.database, this.clock.getTime());
  }
}

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}
