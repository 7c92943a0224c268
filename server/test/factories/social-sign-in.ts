import { createHash, randomBytes } from 'node:crypto';
import {
  approveAuthorization,
  type Authorization,
  type StandInAccount,
} from '../../dev/stand-ins/identity-provider.js';
import { guestApi } from '../support/api.js';
import { standIns } from '../support/test-server.js';
import { createEmailAddress } from './users.js';

type Provider = Authorization['provider'];

export function createAuthorizationRequest(provider: Provider, codeVerifier = 'v'.repeat(43)) {
  const codeChallenge = createHash('sha256').update(codeVerifier).digest('base64url');
  return { provider, codeChallenge, returnUrl: 'homestretch://sign-in-return' };
}

/** Goes as far as the provider's account page. */
export async function startAuthorization(provider: Provider) {
  const codeVerifier = randomBytes(32).toString('base64url');
  const { body } = await guestApi
    .post('/auth/social/authorize')
    .send(createAuthorizationRequest(provider, codeVerifier))
    .expect(200);
  const accountPage = await fetch(body.authorizationUrl);
  const code = accountPage.url.split('/').at(-1) ?? '';
  const authorization = standIns.identityProvider.authorizations.get(code);
  if (!authorization) throw new Error(`Expected an account page, received ${accountPage.url}`);
  return { authorization, codeVerifier };
}

/** Delivers the callback as the provider's page does: Apple by form, Google by redirect. */
export function sendCallback(provider: Provider, { pathname, search }: URL) {
  return provider === 'apple'
    ? guestApi.post(pathname).type('form').send(search.slice(1))
    : guestApi.get(pathname + search);
}

export function createStandInAccount(values: Partial<StandInAccount> = {}): StandInAccount {
  return { email: createEmailAddress(), name: 'Robin Vale', isEmailVouched: true, ...values };
}

/** Returns what the app holds after the redirect. `claims` overrides those of the ID token. */
export async function createGrantProof(
  provider: Provider,
  account: Partial<StandInAccount> = {},
  claims: Record<string, unknown> = {},
) {
  const { authorization, codeVerifier } = await startAuthorization(provider);
  const callbackUrl = approveAuthorization(authorization, createStandInAccount(account));
  authorization.claims = { ...authorization.claims, ...claims };
  const response = await sendCallback(provider, callbackUrl).expect(303);
  const { code, error } = Object.fromEntries(new URL(response.get('Location') ?? '').searchParams);
  return { code, error, codeVerifier };
}

export function exchangeGrant(proof: object) {
  return guestApi.post('/auth/social/exchange').send(proof);
}
