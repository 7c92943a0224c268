import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { REMINDER_LEAD_MINUTES } from '@/domain/racing/raceTiming';
import { useNotificationPrimer } from '@/hooks/notifications/useNotificationPrimer';
import type { Reminder } from '@/hooks/racing/useReminder';
import { useReminderSync } from '@/hooks/racing/useReminderSync';
import { getErrorMessage, getProblemCode } from '@/services/apiError';

/** Promises the alert only once the server has it. */
export function ReminderStatus({ reminder }: { reminder: Reminder }): ReactElement | null {
  const { permission, enableNotifications } = useNotificationPrimer();
  const { error, data, refetch } = useReminderSync();
  if (!reminder.isSet || !permission) return null;

  if (permission !== 'granted') {
    return (
      <Notice
        tone="warning"
        icon={BellOff}
        message="Notifications are off, so you won’t get an alert."
        action={{ label: 'Turn on', onPress: enableNotifications }}
      />
    );
  }
  if (getProblemCode(error) === 'push_unavailable') {
    return <Notice tone="warning" icon={BellOff} message={getErrorMessage(error)} />;
  }
  if (data !== undefined) {
    return (
      <Notice
        tone="brand"
        icon={BellRing}
        message={`We’ll alert you ${REMINDER_LEAD_MINUTES} minutes before ${reminder.occasion}.`}
      />
    );
  }
  if (!error) return <Notice tone="brand" icon={BellRing} message="Setting your alert…" />;
  return (
    <Notice
      tone="warning"
      icon={BellOff}
      message="Your alert isn’t set yet. We’ll try again when you reconnect."
      action={{ label: 'Retry', onPress: refetch }}
    />
  );
}
