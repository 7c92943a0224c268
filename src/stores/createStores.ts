import type { Adapters } from '@/adapters/adapters';
import { createCarPinStore } from './carPinStore';
import { createCartStore } from './cartStore';
import { createClockStore } from './clockStore';
import { createNotificationOfferStore } from './notificationOfferStore';
import { createNotificationPrimerStore } from './notificationPrimerStore';
import { createPositionStore } from './positionStore';
import { createRequestQueueStore } from './requestQueueStore';
import { createReminderStore } from './reminderStore';
import { createSessionStore } from './sessionStore';
import { createToastStore } from './toastStore';
import { createWagerNoticeStore } from './wagerNoticeStore';
import { createTourStore } from './tourStore';
import { createWalkingStore } from './walkingStore';

export interface Stores {
  carPinStore: ReturnType<typeof createCarPinStore>;
  cartStore: ReturnType<typeof createCartStore>;
  clockStore: ReturnType<typeof createClockStore>;
  notificationOfferStore: ReturnType<typeof createNotificationOfferStore>;
  notificationPrimerStore: ReturnType<typeof createNotificationPrimerStore>;
  positionStore: ReturnType<typeof createPositionStore>;
  requestQueueStore: ReturnType<typeof createRequestQueueStore>;
  reminderStore: ReturnType<typeof createReminderStore>;
  sessionStore: ReturnType<typeof createSessionStore>;
  toastStore: ReturnType<typeof createToastStore>;
  wagerNoticeStore: ReturnType<typeof createWagerNoticeStore>;
  tourStore: ReturnType<typeof createTourStore>;
  walkingStore: ReturnType<typeof createWalkingStore>;
}

export function createStores(adapters: Adapters): Stores {
  return {
    carPinStore: createCarPinStore(adapters.storage),
    cartStore: createCartStore(adapters.storage),
    clockStore: createClockStore(adapters.storage),
    notificationOfferStore: createNotificationOfferStore(adapters.storage),
    notificationPrimerStore: createNotificationPrimerStore(),
    positionStore: createPositionStore(adapters.location),
    requestQueueStore: createRequestQueueStore(adapters.storage, adapters.photoFiles),
    reminderStore: createReminderStore(adapters.storage),
    sessionStore: createSessionStore(adapters.storage),
    toastStore: createToastStore(),
    wagerNoticeStore: createWagerNoticeStore(adapters.storage),
    tourStore: createTourStore(adapters.storage),
    walkingStore: createWalkingStore(adapters.storage),
  };
}

export async function restoreStores(stores: Stores): Promise<void> {
  for (const store of Object.values(stores)) await store.persist?.rehydrate();
}

/** Calls eraseAccount on each store whose state is an AccountScopedState. */
export async function eraseAccountFromStores(stores: Stores, accountId: string): Promise<void> {
  for (const store of Object.values(stores)) await store.getState().eraseAccount?.(accountId);
}
