import { importPKCS8, SignJWT } from 'jose';
import { addMilliseconds, DAY_MS } from '../common/time.js';
import type { Environment } from '../config/environment.js';
import type { IdentityProvider } from './social-sign-in.table.js';

const APPLE_SECRET_LIFETIME_MS = DAY_MS;

export interface ProviderSettings {
  issuerUrl: string;
  clientId: string;
  createClientSecret: (now: Date) => Promise<string>;
  authorizationParameters: Record<string, string>;
}

/** Undefined for a provider that is not configured. */
export function getProviderSettings(
  environment: Environment,
  provider: IdentityProvider,
): ProviderSettings | undefined {
  return provider === 'apple' ? getAppleSettings(environment) : getGoogleSettings(environment);
}

function getGoogleSettings(environment: Environment): ProviderSettings | undefined {
  const { GOOGLE_ISSUER_URL, GOOGLE_CLIENT_ID, GOOGLE_CLIENT_SECRET } = environment;
  if (!GOOGLE_CLIENT_ID || !GOOGLE_CLIENT_SECRET) return undefined;
  return {
    issuerUrl: GOOGLE_ISSUER_URL,
    clientId: GOOGLE_CLIENT_ID,
    createClientSecret: async () => GOOGLE_CLIENT_SECRET,
    authorizationParameters: { scope: 'openid email profile', prompt: 'select_account' },
  };
}

function getAppleSettings(environment: Environment): ProviderSettings | undefined {
  const { APPLE_ISSUER_URL, APPLE_CLIENT_ID, APPLE_TEAM_ID, APPLE_KEY_ID, APPLE_PRIVATE_KEY } =
    environment;
  if (!APPLE_CLIENT_ID || !APPLE_TEAM_ID || !APPLE_KEY_ID || !APPLE_PRIVATE_KEY) return undefined;
  return {
    issuerUrl: APPLE_ISSUER_URL,
    clientId: APPLE_CLIENT_ID,
    createClientSecret: async (now) =>
      new SignJWT()
        .setProtectedHeader({ alg: 'ES256', kid: APPLE_KEY_ID })
        .setIssuer(APPLE_TEAM_ID)
        .setSubject(APPLE_CLIENT_ID)
        .setAudience(APPLE_ISSUER_URL)
        .setIssuedAt(now)
        .setExpirationTime(addMilliseconds(now, APPLE_SECRET_LIFETIME_MS))
        .sign(await importPKCS8(APPLE_PRIVATE_KEY, 'ES256')),
    // Apple requires form_post whenever the name or email scope is requested.
    authorizationParameters: { scope: 'openid email name', response_mode: 'form_post' },
  };
}
