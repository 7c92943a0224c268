import { Expo } from 'expo-server-sdk';
import { Agent } from 'undici';
import type { Environment } from '../config/environment.js';

const PUSH_TIMEOUT_MS = 10_000;

/** Returns undefined without EXPO_PUSH_URL, which turns push off. */
export function createExpoPushClient(environment: Environment): Expo | undefined {
  const { EXPO_PUSH_URL: origin, EXPO_ACCESS_TOKEN: accessToken } = environment;
  if (!origin) return undefined;

  // The SDK has no option for a timeout or an address, so its dispatcher applies both.
  const httpAgent = new Agent({
    headersTimeout: PUSH_TIMEOUT_MS,
    bodyTimeout: PUSH_TIMEOUT_MS,
  }).compose((dispatch) => (options, handler) => dispatch({ ...options, origin }, handler));
  return new Expo({ accessToken, httpAgent });
}
