import type { Adapters } from '@/adapters/adapters';
import { createClockStore } from './clockStore';
import { createNotificationPrimerStore } from './notificationPrimerStore';
import { createSessionStore } from './sessionStore';
import { createToastStore } from './toastStore';

export interface Stores {
  clockStore: ReturnType<typeof createClockStore>;
  notificationPrimerStore: ReturnType<typeof createNotificationPrimerStore>;
  sessionStore: ReturnType<typeof createSessionStore>;
  toastStore: ReturnType<typeof createToastStore>;
}

export function createStores(adapters: Adapters): Stores {
  return {
    clockStore: createClockStore(adapters.storage),
    notificationPrimerStore: createNotificationPrimerStore(),
    sessionStore: createSessionStore(adapters.storage),
    toastStore: createToastStore(),
  };
}

export async function restoreStores(stores: Stores): Promise<void> {
  for (const store of Object.values(stores)) await store.persist?.rehydrate();
}

/** Calls eraseAccount on each store whose state is an AccountScopedState. */
export async function eraseAccountFromStores(stores: Stores, accountId: string): Promise<void> {
  for (const store of Object.values(stores)) await store.getState().eraseAccount?.(accountId);
}
