import type { KeyValueStorage } from '@/adapters/storage';
import { createPersistedStore, type PersistedStore } from './createPersistedStore';

interface NotificationOfferState {
  /** The primer dialog is shown once per installation, because the permission is the phone's. */
  hasOffered: boolean;
}

export function createNotificationOfferStore(
  storage: KeyValueStorage,
): PersistedStore<NotificationOfferState> {
  return createPersistedStore<NotificationOfferState>(
    storage,
    { name: 'notificationOffer', migrations: [] },
    () => ({ hasOffered: false }),
  );
}
