import type { Digest } from './hmac';

/** The S256 challenge of RFC 7636. `digest` is SHA-256, and `codeVerifier` is ASCII. */
export async function createCodeChallenge(digest: Digest, codeVerifier: string): Promise<string> {
  const hash = await digest(Uint8Array.from(codeVerifier, (character) => character.charCodeAt(0)));
  return btoa(String.fromCharCode(...hash))
    .replace(/\+/g, '-')
    .replace(/\//g, '_')
    .replace(/=+$/, '');
}
