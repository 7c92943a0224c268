import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useNotificationPrimer } from '@/hooks/notifications/useNotificationPrimer';

/** An inline primer, which does not interrupt. It is hidden once notifications are on. */
export function NotificationPrompt({ reason }: { reason: string }): ReactElement | null {
  const { permission, enableNotifications } = useNotificationPrimer();
  if (permission === undefined || permission === 'granted') return null;
  return (
    <Notice
      tone="brand"
      icon={Bell}
      message={reason}
      action={{ label: 'Turn on', onPress: enableNotifications }}
    />
  );
}
