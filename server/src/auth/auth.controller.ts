import { Body, Controller, Delete, HttpCode, Post } from '@nestjs/common';
import { IpRateLimit } from '../http/ip-rate-limit.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import { Access } from './access.decorator.js';
import {
  type SessionResponse,
  sessionSchema,
  type SignInChallengeResponse,
  signInChallengeSchema,
  type SignInCodeRequest,
  signInCodeRequestSchema,
  type VerifyCodeRequest,
  verifyCodeRequestSchema,
} from './auth.dto.js';
import type { Session } from './auth.table.js';
import { CurrentSession } from './current-user.decorator.js';
import { SessionsService } from './sessions.service.js';
import { SignInService } from './sign-in.service.js';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly signIn: SignInService,
    private readonly sessions: SessionsService,
  ) {}

  @Post('code')
  @Access('public')
  @IpRateLimit()
  @RespondsWith(signInChallengeSchema)
  requestCode(
    @Body({ schema: signInCodeRequestSchema }) body: SignInCodeRequest,
  ): Promise<SignInChallengeResponse> {
    return this.signIn.requestCode(body.email);
  }

  @Post('verify')
  @Access('public')
  @IpRateLimit()
  @RespondsWith(sessionSchema)
  verifyCode(
    @Body({ schema: verifyCodeRequestSchema }) body: VerifyCodeRequest,
  ): Promise<SessionResponse> {
    return this.signIn.verifyCode(body);
  }

  @Delete('session')
  @Access('visitor')
  @HttpCode(204)
  deleteSession(@CurrentSession() session: Session): Promise<void> {
    return this.sessions.deleteSession(session.id);
  }
}
