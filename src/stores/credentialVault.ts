import type { SecureStorage } from '@/adapters/secureStorage';
import type { KeyValueStorage } from '@/adapters/storage';

// The v1 in each key is the format version.
const TOKEN_KEY = 'v1.sessionToken';
const INDEX_KEY = 'v1.entrySecretIndex';

/** The session token and the entry secrets, in secure storage. */
export interface CredentialVault {
  getToken(): Promise<string | null>;
  saveToken(token: string): Promise<void>;
  getEntrySecret(ticketId: string): Promise<string | null>;
  /** Replaces all secrets. Does nothing unless `token`, which fetched them, is still current. */
  replaceEntrySecrets(token: string | null, secrets: Map<string, string>): Promise<void>;
  eraseCredentials(): Promise<void>;
}

/** Secure storage cannot list its keys, and an index can exceed its 2 KB, so `storage` holds it. */
export function createCredentialVault(
  secureStorage: SecureStorage,
  storage: KeyValueStorage,
): CredentialVault {
  let cachedToken: string | null | undefined;
  let queue: Promise<unknown> = Promise.resolve();

  /** Writes run one at a time, so that a ticket sync cannot interleave with a sign-out. */
  function enqueueWrite(write: () => Promise<void>): Promise<void> {
    const result = queue.then(write);
    queue = result.catch(() => undefined);
    return result;
  }

  async function getToken(): Promise<string | null> {
    if (cachedToken !== undefined) return cachedToken;
    const storedToken = await secureStorage.getItem(TOKEN_KEY);
    if (cachedToken === undefined) cachedToken = storedToken;
    return cachedToken;
  }

  async function writeEntrySecrets(secrets: Map<string, string>): Promise<void> {
    const storedIds: string[] = JSON.parse((await storage.getItem(INDEX_KEY)) ?? '[]');
    for (const ticketId of storedIds.filter((id) => !secrets.has(id))) {
      await secureStorage.removeItem(getSecretKey(ticketId));
    }
    await storage.setItem(INDEX_KEY, JSON.stringify([...secrets.keys()]));
    for (const [ticketId, secret] of secrets) {
      await secureStorage.setItem(getSecretKey(ticketId), secret);
    }
  }

  return {
    getToken,
    saveToken: (token) =>
      enqueueWrite(async () => {
        await secureStorage.setItem(TOKEN_KEY, token);
        cachedToken = token;
      }),
    getEntrySecret: (ticketId) => secureStorage.getItem(getSecretKey(ticketId)),
    replaceEntrySecrets: (token, secrets) =>
      enqueueWrite(async () => {
        if (token === (await getToken())) await writeEntrySecrets(secrets);
      }),
    eraseCredentials: () => {
      cachedToken = null;
      return enqueueWrite(async () => {
        await secureStorage.removeItem(TOKEN_KEY);
        await writeEntrySecrets(new Map());
      });
    },
  };
}

function getSecretKey(ticketId: string): string {
  return `v1.entrySecret.${ticketId}`;
}
