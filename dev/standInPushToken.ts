import { expoCrypto } from '@/adapters/crypto';

/** A real token needs an Expo project and a request to Expo. */
export async function getStandInPushToken(): Promise<string> {
  return `ExponentPushToken[${expoCrypto.createUuid()}]`;
}
