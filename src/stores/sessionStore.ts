import type { KeyValueStorage } from '@/adapters/storage';
import type { User } from '@/types/account';
import { createPersistedStore, type PersistedStore } from './createPersistedStore';

interface SessionState {
  /** Null for a guest. The token is in the credential vault. */
  user: User | null;
  /** Set by a 401, until Sign in has been opened. */
  hasExpired: boolean;
}

export function createSessionStore(storage: KeyValueStorage): PersistedStore<SessionState> {
  return createPersistedStore<SessionState>(storage, { name: 'session', migrations: [] }, () => ({
    user: null,
    hasExpired: false,
  }));
}
