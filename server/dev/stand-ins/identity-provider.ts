import { createHash, generateKeyPairSync } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';
import {
  type MutableRedirectUri,
  type MutableToken,
  OAuth2Server,
  type TokenRequestIncomingMessage,
} from 'oauth2-mock-server';
import type { EnvironmentVariables } from '../../src/config/environment.js';

export interface StandInAccount {
  email: string;
  name: string;
  isEmailVouched: boolean;
}

export interface Authorization {
  provider: 'apple' | 'google';
  /** The server's callback, with code and state. */
  callbackUrl: URL;
  /** Set once an account is chosen. */
  claims?: Record<string, unknown>;
}

const APPLE_CLIENT_ID = 'stand-in-apple-client';

/** One oauth2-mock-server plays Google and Apple, with a page on which an account is chosen. */
export class StandInIdentityProvider {
  readonly server = new OAuth2Server();
  readonly appleKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  /** By authorization code. */
  readonly authorizations = new Map<string, Authorization>();
  readonly revocationRequests: URLSearchParams[] = [];

  constructor(private readonly standInUrl: string) {
    this.server.service
      .on('beforeAuthorizeRedirect', (redirect: MutableRedirectUri, request: IncomingMessage) =>
        this.redirectToAccountPage(redirect, request),
      )
      .on('beforeTokenSigning', (token: MutableToken, request: TokenRequestIncomingMessage) =>
        Object.assign(token.payload, this.authorizations.get(request.body.code ?? '')?.claims),
      )
      .on('beforeRevoke', async (_response: unknown, request: IncomingMessage) =>
        this.revocationRequests.push(new URLSearchParams(await text(request))),
      );
  }

  /** Returns the settings that point the server at this provider. */
  async start(listenHost: string): Promise<EnvironmentVariables> {
    await this.server.issuer.keys.generate('RS256');
    await this.server.start(0, listenHost);
    const issuerUrl = `http://${new URL(this.standInUrl).hostname}:${this.server.address().port}`;
    this.server.issuer.url = issuerUrl;
    return {
      // Expo Go and the browser preview return to addresses of their own.
      SIGN_IN_RETURN_SCHEMES: 'homestretch,exp,http',
      GOOGLE_ISSUER_URL: issuerUrl,
      GOOGLE_CLIENT_ID: 'stand-in-google-client',
      GOOGLE_CLIENT_SECRET: 'stand-in-google-secret',
      APPLE_ISSUER_URL: issuerUrl,
      APPLE_CLIENT_ID,
      APPLE_TEAM_ID: 'STANDINTEAM',
      APPLE_KEY_ID: 'STANDINKEY',
      APPLE_PRIVATE_KEY: String(this.appleKeys.privateKey.export({ type: 'pkcs8', format: 'pem' })),
    };
  }

  stop(): Promise<void> {
    return this.server.stop();
  }

  private redirectToAccountPage({ url }: MutableRedirectUri, request: IncomingMessage): void {
    const clientId = new URL(request.url ?? '', this.standInUrl).searchParams.get('client_id');
    const code = url.searchParams.get('code') ?? '';
    this.authorizations.set(code, {
      provider: clientId === APPLE_CLIENT_ID ? 'apple' : 'google',
      callbackUrl: new URL(url),
    });
    url.href = `${this.standInUrl}/identity/${code}`;
  }
}

/** Sets the ID token's claims in each provider's own form, and returns the callback address. */
export function approveAuthorization(authorization: Authorization, account: StandInAccount): URL {
  const { email, name, isEmailVouched } = account;
  const sub = createHash('sha256').update(email).digest('hex');
  const callbackUrl = new URL(authorization.callbackUrl);
  if (authorization.provider === 'apple') {
    const [firstName, lastName] = name.split(' ');
    callbackUrl.searchParams.set('user', JSON.stringify({ name: { firstName, lastName } }));
    authorization.claims = { sub, email, email_verified: String(isEmailVouched) };
  } else {
    const hd = isEmailVouched ? email.split('@')[1] : undefined;
    authorization.claims = { sub, email, name, email_verified: true, hd };
  }
  return callbackUrl;
}

export function denyAuthorization({ provider, callbackUrl }: Authorization): URL {
  const url = new URL(callbackUrl);
  url.searchParams.delete('code');
  url.searchParams.set(
    'error',
    provider === 'apple' ? 'user_cancelled_authorize' : 'access_denied',
  );
  return url;
}
