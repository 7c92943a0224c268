import { Injectable } from '@nestjs/common';
import { Database, type Transaction } from '../database/database.js';
import { JobHandler } from '../jobs/job-handler.decorator.js';
import { JobQueue } from '../jobs/job-queue.js';
import type { User } from '../users/users.table.js';
import { OidcClient } from './oidc-client.js';
import { SocialSignInRepository } from './social-sign-in.repository.js';

const REVOKE_TOKEN_JOB = { name: 'revoke_provider_token' };

@Injectable()
export class IdentityRemovalService {
  constructor(
    private readonly database: Database,
    private readonly repository: SocialSignInRepository,
    private readonly oidcClient: OidcClient,
    private readonly jobs: JobQueue,
  ) {}

  /** Deletes the user's identities and unredeemed grants, and queues each token's revocation. */
  async removeIdentities(transaction: Transaction, user: User): Promise<void> {
    const grants = await this.repository.deleteGrantsByEmail(transaction, user.email);
    const identities = await this.repository.deleteIdentities(transaction, user.id);
    for (const { provider, refreshToken } of [...grants, ...identities]) {
      if (!refreshToken) continue;
      const { id } = await this.repository.insertRevocation(transaction, {
        provider,
        refreshToken,
      });
      await this.jobs.enqueueJob(transaction, REVOKE_TOKEN_JOB, { revocationId: id });
    }
  }

  @JobHandler(REVOKE_TOKEN_JOB)
  async revokeToken({ revocationId }: { revocationId: string }): Promise<void> {
    const revocation = await this.repository.findRevocation(this.database, revocationId);
    if (!revocation) return;
    await this.oidcClient.revokeRefreshToken(revocation.provider, revocation.refreshToken);
    await this.repository.deleteRevocation(this.database, revocationId);
  }
}
