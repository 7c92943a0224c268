import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import * as openid from 'openid-client';
import { HOUR_MS } from '../common/time.js';
import { Clock } from '../config/clock.js';
import { type Environment, InjectEnvironment } from '../config/environment.js';
import { type ProviderProfile, readProviderProfile } from './provider-profile.js';
import { getProviderSettings, type ProviderSettings } from './provider-settings.js';
import type { CallbackParameters } from './social-sign-in.dto.js';
import { type IdentityProvider, identityProviderEnum } from './social-sign-in.table.js';

const PROVIDER_TIMEOUT_SECONDS = 5;

/** Speaks the OpenID Connect authorization code flow to the configured providers. */
@Injectable()
export class OidcClient {
  // The ttl is below the lifetime of Apple's client secret, which a configuration holds.
  private readonly configurations = new LRUCache<IdentityProvider, openid.Configuration>({
    max: identityProviderEnum.enumValues.length,
    ttl: HOUR_MS,
    fetchMethod: (provider) => this.discoverConfiguration(provider),
  });

  constructor(
    @InjectEnvironment() private readonly environment: Environment,
    private readonly clock: Clock,
  ) {}

  listProviders(): IdentityProvider[] {
    return identityProviderEnum.enumValues.filter((provider) =>
      getProviderSettings(this.environment, provider),
    );
  }

  async buildAuthorizationUrl(
    provider: IdentityProvider,
    state: string,
    nonce: string,
  ): Promise<URL> {
    return openid.buildAuthorizationUrl(await this.configurations.forceFetch(provider), {
      ...this.getSettings(provider).authorizationParameters,
      redirect_uri: this.getCallbackUrl(provider).href,
      state,
      nonce,
    });
  }

  /** Throws unless the ID token has the provider's signature, our audience and expectedNonce. */
  async redeemAuthorizationCode(
    provider: IdentityProvider,
    { user, ...parameters }: CallbackParameters,
    expectedNonce: string,
  ): Promise<ProviderProfile & { refreshToken: string | null }> {
    const callbackUrl = this.getCallbackUrl(provider);
    callbackUrl.search = new URLSearchParams(parameters).toString();
    const tokens = await openid.authorizationCodeGrant(
      await this.configurations.forceFetch(provider),
      callbackUrl,
      { expectedState: parameters.state, expectedNonce },
    );
    const claims = tokens.claims();
    if (!claims) throw new Error(`The token response of ${provider} has no id_token`);
    const refreshToken = provider === 'apple' ? (tokens.refresh_token ?? null) : null;
    return { ...readProviderProfile(provider, claims, user), refreshToken };
  }

  async revokeRefreshToken(provider: IdentityProvider, refreshToken: string): Promise<void> {
    await openid.tokenRevocation(await this.configurations.forceFetch(provider), refreshToken, {
      token_type_hint: 'refresh_token',
    });
  }

  private async discoverConfiguration(provider: IdentityProvider): Promise<openid.Configuration> {
    const { issuerUrl, clientId, createClientSecret } = this.getSettings(provider);
    const issuer = new URL(issuerUrl);
    const clientSecret = await createClientSecret(this.clock.getTime());
    return openid.discovery(issuer, clientId, clientSecret, undefined, {
      timeout: PROVIDER_TIMEOUT_SECONDS,
      execute: [
        openid.enableNonRepudiationChecks,
        ...(issuer.protocol === 'http:' ? [openid.allowInsecureRequests] : []),
      ],
    });
  }

  private getSettings(provider: IdentityProvider): ProviderSettings {
    const settings = getProviderSettings(this.environment, provider);
    if (!settings) throw new Error(`The provider ${provider} is not configured`);
    return settings;
  }

  private getCallbackUrl(provider: IdentityProvider): URL {
    return new URL(`/auth/social/${provider}/callback`, this.environment.PUBLIC_URL);
  }
}
