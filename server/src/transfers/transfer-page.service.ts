import { Injectable } from '@nestjs/common';
import type { VerifyCodeRequest } from '../auth/auth.dto.js';
import { SessionsService } from '../auth/sessions.service.js';
import { SignInService } from '../auth/sign-in.service.js';
import { UnauthorizedProblem } from '../auth/unauthorized.problem.js';
import { type Environment, InjectEnvironment } from '../config/environment.js';
import { Database } from '../database/database.js';
import { ConflictProblem } from '../http/problem.js';
import { TransferClosingService } from './transfer-closing.service.js';
import { TransferContextService } from './transfer-context.service.js';
import {
  renderAcceptedPage,
  renderCodePage,
  renderTransferPage,
  renderUnavailablePage,
} from './transfer-page.js';
import type { TransferResponse } from './transfers.dto.js';
import { toTransferResponse } from './transfers.mapper.js';
import { TransfersRepository } from './transfers.repository.js';

/** Accepting in a browser. The link can be forwarded, so a sign-in code proves the address. */
@Injectable()
export class TransferPageService {
  constructor(
    @InjectEnvironment() private readonly environment: Environment,
    private readonly database: Database,
    private readonly repository: TransfersRepository,
    private readonly closing: TransferClosingService,
    private readonly contexts: TransferContextService,
    private readonly signIn: SignInService,
    private readonly sessions: SessionsService,
  ) {}

  async getPage(transferId: string): Promise<string> {
    const invitation = await this.findInvitation(transferId);
    if (!invitation) return renderUnavailablePage();
    return renderTransferPage(invitation.transfer, this.environment);
  }

  async requestCode(transferId: string): Promise<string> {
    const invitation = await this.findInvitation(transferId);
    if (!invitation) return renderUnavailablePage();
    const { challengeId } = await this.signIn.requestCode(invitation.toEmail);
    return renderCodePage(invitation.transfer, challengeId);
  }

  async submitCode(transferId: string, request: VerifyCodeRequest): Promise<string> {
    const invitation = await this.findInvitation(transferId);
    if (!invitation) return renderUnavailablePage();
    try {
      return renderAcceptedPage(await this.acceptWithCode(transferId, request), this.environment);
    } catch (error) {
      if (!(error instanceof ConflictProblem)) throw error;
      return renderCodePage(invitation.transfer, request.challengeId, error.message);
    }
  }

  private async acceptWithCode(
    transferId: string,
    request: VerifyCodeRequest,
  ): Promise<TransferResponse> {
    const { token } = await this.signIn.verifyCode(request);
    const userSession = await this.sessions.authenticateToken(token);
    if (!userSession) throw new UnauthorizedProblem();
    // The page keeps no session.
    await this.sessions.deleteSession(userSession.session.id);
    return this.closing.acceptTransfer(userSession.user, transferId);
  }

  /** A pending transfer as a guest sees it, with the unmasked address beside it. */
  private async findInvitation(
    transferId: string,
  ): Promise<{ transfer: TransferResponse; toEmail: string } | undefined> {
    const details = await this.repository.findTransfer(this.database, transferId);
    if (!details) return undefined;
    const transfer = toTransferResponse(details, undefined, await this.contexts.getContext());
    return transfer.state === 'pending'
      ? { transfer, toEmail: details.transfer.toEmail }
      : undefined;
  }
}
