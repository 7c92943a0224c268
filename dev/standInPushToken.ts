import { expoCrypto } from '@/adapters/crypto';

const token = `ExponentPushToken[${expoCrypto.createUuid()}]`;

/** A real token needs an Expo project and a request to Expo. */
export async function getStandInPushToken(): Promise<string> {
  return token;
}
