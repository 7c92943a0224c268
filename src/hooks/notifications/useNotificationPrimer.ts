import { useCallback } from 'react';
import type { PermissionStatus } from '@/adapters/permission';
import { useDependencies } from '@/hooks/useDependencies';
import { usePermission } from '@/hooks/usePermission';

interface NotificationPrimer {
  /** Undefined until it has been read. */
  permission: PermissionStatus | undefined;
  /**
   * For a moment when an alert would help, such as after ordering. Shows `reason` in a dialog
   * before the system prompt, unless the visitor has decided or seen it. Its identity is stable.
   */
  offerNotifications: (reason: string) => Promise<void>;
  /** For a control that turns them on: the system prompt, or the way to Settings once denied. */
  enableNotifications: () => Promise<void>;
}

/** NotificationHost, in the root layout, renders the dialog and the sheet. */
export function useNotificationPrimer(): NotificationPrimer {
  const { adapters, stores } = useDependencies();
  const { notificationOfferStore: offerStore, notificationPrimerStore: store } = stores;
  const { status, requestPermission } = usePermission('notifications');

  const offerNotifications = useCallback(
    async (reason: string) => {
      const canAsk = (await adapters.notifications.getPermission()) === 'undetermined';
      if (!canAsk || offerStore.getState().hasOffered) return;
      offerStore.setState({ hasOffered: true });
      store.setState({ primerMessage: reason });
    },
    [adapters, offerStore, store],
  );

  async function enableNotifications(): Promise<void> {
    store.setState({ primerMessage: null, isDeniedSheetVisible: status === 'denied' });
    await requestPermission();
  }
  return { permission: status, offerNotifications, enableNotifications };
}
