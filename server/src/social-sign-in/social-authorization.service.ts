import { Injectable, Logger } from '@nestjs/common';
import { randomNonce } from 'openid-client';
import { redactError } from '../common/redact-error.js';
import { Clock } from '../config/clock.js';
import { type Environment, InjectEnvironment } from '../config/environment.js';
import { InvalidRequestProblem, NotFoundProblem, ProblemException } from '../http/problem.js';
import { type AuthorizationState, decryptState, encryptState } from './authorization-state.js';
import { OidcClient } from './oidc-client.js';
import { SocialGrantsService } from './social-grants.service.js';
import type {
  AuthorizationRequest,
  AuthorizationResponse,
  CallbackParameters,
  ProviderListResponse,
} from './social-sign-in.dto.js';
import type { IdentityProvider } from './social-sign-in.table.js';

const CANCELLATION_ERRORS = ['access_denied', 'user_cancelled_authorize'];

/** The browser's part of the flow: out to the provider, and back to the app with a code. */
@Injectable()
export class SocialAuthorizationService {
  private readonly logger = new Logger(SocialAuthorizationService.name);

  constructor(
    @InjectEnvironment() private readonly environment: Environment,
    private readonly oidcClient: OidcClient,
    private readonly grants: SocialGrantsService,
    private readonly clock: Clock,
  ) {}

  listProviders(): ProviderListResponse {
    return { items: this.oidcClient.listProviders() };
  }

  async startAuthorization(request: AuthorizationRequest): Promise<AuthorizationResponse> {
    const { AUTH_SECRET, SIGN_IN_RETURN_SCHEMES } = this.environment;
    const { provider, returnUrl } = request;
    if (!this.oidcClient.listProviders().includes(provider)) throw new NotFoundProblem('Provider');
    if (!SIGN_IN_RETURN_SCHEMES.some((scheme) => new URL(returnUrl).protocol === `${scheme}:`)) {
      throw new InvalidRequestProblem('returnUrl: scheme is not in SIGN_IN_RETURN_SCHEMES');
    }

    const nonce = randomNonce();
    const state = await encryptState({ ...request, nonce }, AUTH_SECRET, this.clock.getTime());
    try {
      const url = await this.oidcClient.buildAuthorizationUrl(provider, state, nonce);
      return { authorizationUrl: url.href };
    } catch (error) {
      this.logger.warn(`Discovery of ${provider} failed: ${redactError(error).message}`);
      const detail = 'That sign-in service is not responding. Use your email instead.';
      throw new ProblemException(503, 'provider_unavailable', detail);
    }
  }

  /** Returns the address in the app that the browser is redirected to. */
  async completeAuthorization(
    provider: IdentityProvider,
    parameters: CallbackParameters,
  ): Promise<string> {
    const { AUTH_SECRET } = this.environment;
    const state = await decryptState(parameters.state, AUTH_SECRET, this.clock.getTime());
    if (state?.provider !== provider) {
      throw new InvalidRequestProblem('This sign-in has expired. Close this page and start again.');
    }
    const returnUrl = new URL(state.returnUrl);
    returnUrl.search = new URLSearchParams(await this.getOutcome(state, parameters)).toString();
    return returnUrl.href;
  }

  private async getOutcome(
    { provider, nonce, codeChallenge }: AuthorizationState,
    parameters: CallbackParameters,
  ): Promise<{ code: string } | { error: 'cancelled' | 'failed' }> {
    if (CANCELLATION_ERRORS.includes(parameters.error ?? '')) return { error: 'cancelled' };
    try {
      const profile = await this.oidcClient.redeemAuthorizationCode(provider, parameters, nonce);
      return { code: await this.grants.createGrant({ ...profile, provider, codeChallenge }) };
    } catch (error) {
      this.logger.warn(`Sign-in with ${provider} failed: ${redactError(error).message}`);
      return { error: 'failed' };
    }
  }
}
