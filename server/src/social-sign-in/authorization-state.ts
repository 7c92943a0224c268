import { createHmac } from 'node:crypto';
import { EncryptJWT, jwtDecrypt } from 'jose';
import { addMilliseconds, MINUTE_MS } from '../common/time.js';
import type { AuthorizationRequest } from './social-sign-in.dto.js';

const STATE_LIFETIME_MS = 30 * MINUTE_MS;

/**
 * Travels encrypted in the OIDC state parameter. Apple's callback carries no cookies, and a row
 * per attempt would let anyone fill a table without signing in.
 */
export interface AuthorizationState extends AuthorizationRequest {
  nonce: string;
}

export function encryptState(
  state: AuthorizationState,
  secret: string,
  now: Date,
): Promise<string> {
  return new EncryptJWT({ ...state })
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .setExpirationTime(addMilliseconds(now, STATE_LIFETIME_MS))
    .encrypt(deriveKey(secret));
}

/** Undefined for a state that is altered, expired or not ours. */
export function decryptState(
  encryptedState: string,
  secret: string,
  now: Date,
): Promise<AuthorizationState | undefined> {
  return jwtDecrypt<AuthorizationState>(encryptedState, deriveKey(secret), {
    currentDate: now,
  }).then(
    ({ payload }) => payload,
    () => undefined,
  );
}

function deriveKey(secret: string): Buffer {
  return createHmac('sha256', secret).update('social-sign-in-state').digest();
}
