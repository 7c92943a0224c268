import { createStore, type StoreApi } from 'zustand';

interface NotificationPrimerState {
  /** The reason that the primer dialog is showing. */
  primerMessage: string | null;
  isDeniedSheetVisible: boolean;
}

export function createNotificationPrimerStore(): StoreApi<NotificationPrimerState> {
  return createStore<NotificationPrimerState>(() => ({
    primerMessage: null,
    isDeniedSheetVisible: false,
  }));
}
