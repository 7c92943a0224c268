import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import type { Digest } from '@/domain/hmac';

export interface Crypto {
  digestSha256: Digest;
  createUuid(): string;
}

export const expoCrypto: Crypto = {
  digestSha256: async (message) =>
    new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, message)),
  createUuid: randomUUID,
};
