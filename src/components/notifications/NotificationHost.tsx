import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Dialog } from '@/components/ui/Dialog';
import { PermissionDeniedSheet } from '@/components/ui/PermissionDeniedSheet';
import { useNotificationPrimer } from '@/hooks/notifications/useNotificationPrimer';
import { usePushEvents } from '@/hooks/notifications/usePushEvents';
import { usePushRegistration } from '@/hooks/notifications/usePushRegistration';
import { useDependencies } from '@/hooks/useDependencies';

/** Mounted once, after the navigator: handles push, and shows what useNotificationPrimer asks for. */
export function NotificationHost(): ReactElement {
  const { notificationPrimerStore: store } = useDependencies().stores;
  const { primerMessage, isDeniedSheetVisible } = useStore(store);
  const { enableNotifications } = useNotificationPrimer();
  usePushRegistration();
  usePushEvents();

  return (
    <>
      <Dialog
        isVisible={primerMessage !== null}
        illustration="bell"
        title="Turn on notifications?"
        message={primerMessage ?? undefined}
        action={{ label: 'Continue', onPress: enableNotifications }}
        cancelLabel="Not now"
        onCancel={() => store.setState({ primerMessage: null })}
      />
      <PermissionDeniedSheet
        isVisible={isDeniedSheetVisible}
        title="Notifications are off"
        message="Allow them in Settings. Either way, every update is in your inbox on Home."
        onClose={() => store.setState({ isDeniedSheetVisible: false })}
      />
    </>
  );
}
