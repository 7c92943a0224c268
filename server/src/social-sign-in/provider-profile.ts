import type { IDToken } from 'openid-client';
import { z } from 'zod';
import { emailSchema } from '../common/schemas.js';
import { MAX_DISPLAY_NAME_LENGTH } from '../users/users.dto.js';
import type { IdentityProvider, SocialGrant } from './social-sign-in.table.js';

export type ProviderProfile = Pick<
  SocialGrant,
  'subject' | 'email' | 'isEmailVouched' | 'displayName'
>;

const appleUserSchema = z.object({
  name: z.object({ firstName: z.string().optional(), lastName: z.string().optional() }).optional(),
});

/** Apple sends the name outside the ID token, as `appleUserJson`, and only on the first sign-in. */
export function readProviderProfile(
  provider: IdentityProvider,
  claims: IDToken,
  appleUserJson: string | undefined,
): ProviderProfile {
  const email = emailSchema.safeParse(claims.email).data ?? null;
  const name = provider === 'apple' ? readAppleName(appleUserJson) : claims.name;
  return {
    subject: claims.sub,
    email,
    isEmailVouched: email !== null && isEmailVouched(provider, claims, email),
    displayName: typeof name === 'string' ? toDisplayName(name) : '',
  };
}

function isEmailVouched(provider: IdentityProvider, claims: IDToken, email: string): boolean {
  // Apple may send email_verified as a string.
  const isVerified = claims.email_verified === true || claims.email_verified === 'true';
  if (provider === 'apple') return isVerified;
  // Google's email_verified can be years old for a mailbox that Google does not host.
  return isVerified && (email.endsWith('@gmail.com') || typeof claims.hd === 'string');
}

function readAppleName(appleUserJson: string | undefined): string | undefined {
  if (!appleUserJson) return undefined;
  const { name } = appleUserSchema.parse(JSON.parse(appleUserJson));
  return [name?.firstName, name?.lastName].join(' ');
}

function toDisplayName(name: string): string {
  const codePoints = Array.from(name.replace(/\p{Cc}/gu, ' ').trim());
  return codePoints.slice(0, MAX_DISPLAY_NAME_LENGTH).join('');
}
