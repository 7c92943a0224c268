import { Body, Controller, Get, HttpStatus, Param, Post, Query, Redirect } from '@nestjs/common';
import { ApiConsumes } from '@nestjs/swagger';
import { Access } from '../auth/access.decorator.js';
import { CurrentUser } from '../auth/current-user.decorator.js';
import { IpRateLimit } from '../http/ip-rate-limit.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import { userSchema } from '../users/users.dto.js';
import type { User } from '../users/users.table.js';
import { SocialAuthorizationService } from './social-authorization.service.js';
import { SocialGrantsService } from './social-grants.service.js';
import {
  type AuthorizationRequest,
  authorizationRequestSchema,
  type AuthorizationResponse,
  authorizationSchema,
  type CallbackParameters,
  callbackParametersSchema,
  type ExchangeResult,
  exchangeResultSchema,
  type GrantProof,
  grantProofSchema,
  type ProviderListResponse,
  providerListSchema,
  providerSchema,
} from './social-sign-in.dto.js';
import type { IdentityProvider } from './social-sign-in.table.js';

@Controller('auth/social')
export class SocialSignInController {
  constructor(
    private readonly authorization: SocialAuthorizationService,
    private readonly grants: SocialGrantsService,
  ) {}

  @Get('providers')
  @Access('public')
  @RespondsWith(providerListSchema)
  listProviders(): ProviderListResponse {
    return this.authorization.listProviders();
  }

  @Post('authorize')
  @Access('public')
  @IpRateLimit()
  @RespondsWith(authorizationSchema)
  startAuthorization(
    @Body({ schema: authorizationRequestSchema }) body: AuthorizationRequest,
  ): Promise<AuthorizationResponse> {
    return this.authorization.startAuthorization(body);
  }

  @Get(':provider/callback')
  @Access('public')
  @Redirect(undefined, HttpStatus.SEE_OTHER)
  async receiveQueryCallback(
    @Param('provider', { schema: providerSchema }) provider: IdentityProvider,
    @Query({ schema: callbackParametersSchema }) query: CallbackParameters,
  ): Promise<{ url: string }> {
    return { url: await this.authorization.completeAuthorization(provider, query) };
  }

  @Post(':provider/callback')
  @Access('public')
  @ApiConsumes('application/x-www-form-urlencoded')
  @Redirect(undefined, HttpStatus.SEE_OTHER)
  async receiveFormCallback(
    @Param('provider', { schema: providerSchema }) provider: IdentityProvider,
    @Body({ schema: callbackParametersSchema }) body: CallbackParameters,
  ): Promise<{ url: string }> {
    return { url: await this.authorization.completeAuthorization(provider, body) };
  }

  @Post('exchange')
  @Access('public')
  @RespondsWith(exchangeResultSchema)
  exchangeGrant(@Body({ schema: grantProofSchema }) body: GrantProof): Promise<ExchangeResult> {
    return this.grants.exchangeGrant(body);
  }

  @Post('link')
  @Access('visitor')
  @RespondsWith(userSchema)
  linkIdentity(
    @CurrentUser() user: User,
    @Body({ schema: grantProofSchema }) body: GrantProof,
  ): Promise<User> {
    return this.grants.linkIdentity(user, body);
  }
}
