import { createHmac, randomInt } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../common/time.js';
import { Clock } from '../config/clock.js';
import { type Environment, InjectEnvironment } from '../config/environment.js';
import { Database } from '../database/database.js';
import { ConflictProblem } from '../http/problem.js';
import { type JobDefinition, JobHandler } from '../jobs/job-handler.decorator.js';
import { JobQueue } from '../jobs/job-queue.js';
import { Mailer } from '../mail/mailer.js';
import { UsersRepository } from '../users/users.repository.js';
import type { SessionResponse, SignInChallengeResponse, VerifyCodeRequest } from './auth.dto.js';
import type { SignInChallenge } from './auth.table.js';
import { SessionsService } from './sessions.service.js';
import { SignInRepository } from './sign-in.repository.js';

// A visitor is waiting for it, so it overtakes a backlog of receipts.
const SEND_CODE_JOB: JobDefinition = {
  name: 'send_sign_in_code',
  workerGroup: 'mail',
  priority: -1,
};

const CODE_LIFETIME_MINUTES = 15;
const SHORT_CODE_LENGTH = 6;
const MAX_SHORT_CODE_ATTEMPTS = 5;
const MAX_UNUSED_SHORT_CODES_PER_DAY = 10;
const LONG_CODE_LENGTH = 12;

@Injectable()
export class SignInService {
  constructor(
    @InjectEnvironment() private readonly environment: Environment,
    private readonly database: Database,
    private readonly repository: SignInRepository,
    private readonly users: UsersRepository,
    private readonly sessions: SessionsService,
    private readonly jobs: JobQueue,
    private readonly mailer: Mailer,
    private readonly clock: Clock,
  ) {}

  /**
   * Refusing requests past a limit would let a stranger lock the owner of `email` out. Past
   * MAX_UNUSED_SHORT_CODES_PER_DAY, all requests instead share one long code per lifetime: it is
   * mailed once, and is too long to guess, so it needs no attempt limit that a stranger could use up.
   */
  async requestCode(email: string): Promise<SignInChallengeResponse> {
    const now = this.clock.getTime();
    const challenge = await this.database.transaction(async (transaction) => {
      const since = addMilliseconds(now, -DAY_MS);
      const unusedChallenges = await this.repository.lockChallengesSince(transaction, email, since);
      const sharedChallenge = unusedChallenges.find(
        ({ codeLength, expiresAt }) => codeLength === LONG_CODE_LENGTH && expiresAt > now,
      );
      if (sharedChallenge) return sharedChallenge;

      const isPastLimit = unusedChallenges.length >= MAX_UNUSED_SHORT_CODES_PER_DAY;
      const newChallenge = await this.repository.insertChallenge(transaction, {
        email,
        codeLength: isPastLimit ? LONG_CODE_LENGTH : SHORT_CODE_LENGTH,
        createdAt: now,
        expiresAt: addMilliseconds(now, CODE_LIFETIME_MINUTES * MINUTE_MS),
      });
      await this.jobs.enqueueJob(transaction, SEND_CODE_JOB, { challengeId: newChallenge.id });
      return newChallenge;
    });
    return { challengeId: challenge.id, codeLength: challenge.codeLength };
  }

  async verifyCode({ challengeId, code }: VerifyCodeRequest): Promise<SessionResponse> {
    const now = this.clock.getTime();
    const challenge = await this.repository.countAttempt(this.database, challengeId, now);
    if (!challenge) throw createExpiredCodeProblem();
    if (hasTooManyAttempts(challenge)) {
      throw new ConflictProblem('too_many_attempts', 'Too many tries. Ask for a new code.');
    }
    if (challenge.codeHash !== this.hashCode(challengeId, code)) {
      throw new ConflictProblem(
        'incorrect_code',
        'That code is not right. Check the latest email.',
      );
    }
    return this.database.transaction(async (transaction) => {
      // The user's lock precedes the challenge's, as in account deletion.
      const user = await this.users.findOrCreateUser(transaction, challenge.email, now);
      const isFirstUse = await this.repository.deleteChallenge(transaction, challengeId);
      if (!isFirstUse) throw createExpiredCodeProblem();
      return this.sessions.createSession(transaction, user);
    });
  }

  /** The code is generated here so that it is never stored, not even in a job payload. */
  @JobHandler(SEND_CODE_JOB)
  async sendCode({ challengeId }: { challengeId: string }): Promise<void> {
    const now = this.clock.getTime();
    const challenge = await this.repository.findUnexpiredChallenge(this.database, challengeId, now);
    if (!challenge) return;

    const code = String(randomInt(10 ** challenge.codeLength)).padStart(challenge.codeLength, '0');
    const codeHash = this.hashCode(challengeId, code);
    await this.repository.updateCodeHash(this.database, challengeId, codeHash);
    await this.mailer.sendMail({
      to: challenge.email,
      subject: `${code} is your Homestretch code`,
      heading: 'Your sign-in code',
      paragraphs: [`Enter this code within ${CODE_LIFETIME_MINUTES} minutes. It works once.`],
      code,
      footnote: 'If you did not ask for it, ignore this email. Never share the code with anyone.',
    });
  }

  @JobHandler({ name: 'delete_old_sign_in_challenges', schedule: '5 * * * *' })
  deleteOldChallenges(): Promise<void> {
    const before = addMilliseconds(this.clock.getTime(), -DAY_MS);
    return this.repository.deleteChallengesBefore(this.database, before);
  }

  private hashCode(challengeId: string, code: string): string {
    return createHmac('sha256', this.environment.AUTH_SECRET)
      .update(`${challengeId}.${code}`)
      .digest('hex');
  }
}

function hasTooManyAttempts({ codeLength, attemptCount }: SignInChallenge): boolean {
  return codeLength === SHORT_CODE_LENGTH && attemptCount > MAX_SHORT_CODE_ATTEMPTS;
}

function createExpiredCodeProblem(): ConflictProblem {
  return new ConflictProblem('expired_code', 'That code has expired. Ask for a new one.');
}
