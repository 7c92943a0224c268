import { createStore, type StoreApi } from 'zustand';

interface NotificationPrimerState {
  /** The reason that the primer dialog is showing. */
  primerMessage: string | null;
  /** The primer is offered once per start of the app. */
  hasOffered: boolean;
  isDeniedSheetVisible: boolean;
}

export function createNotificationPrimerStore(): StoreApi<NotificationPrimerState> {
  return createStore<NotificationPrimerState>(() => ({
    primerMessage: null,
    hasOffered: false,
    isDeniedSheetVisible: false,
  }));
}
