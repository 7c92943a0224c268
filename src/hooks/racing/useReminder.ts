import { useStore } from 'zustand';
import { REMINDER_LEAD_MINUTES } from '@/domain/racing/raceTiming';
import { useNotificationPrimer } from '@/hooks/notifications/useNotificationPrimer';
import { useDependencies } from '@/hooks/useDependencies';
import { useToast } from '@/hooks/useToast';
import { MAX_REMINDER_COUNT, type ReminderList } from '@/stores/reminderStore';

export interface Reminder {
  isSet: boolean;
  /** Completes “10 minutes before …”. */
  occasion: string;
  toggle: () => void;
}

export function useReminder(list: ReminderList, id: string, occasion: string): Reminder {
  const { adapters, stores } = useDependencies();
  const { [list]: ids, toggleReminder } = useStore(stores.reminderStore);
  const { offerNotifications } = useNotificationPrimer();
  const showToast = useToast();
  const isSet = ids.includes(id);

  function toggle(): void {
    if (!isSet && list === 'horseIds' && ids.length >= MAX_REMINDER_COUNT) {
      return showToast(`You can follow up to ${MAX_REMINDER_COUNT} horses.`, 'danger');
    }
    adapters.haptics.signalSelection();
    toggleReminder(list, id);
    if (!isSet)
      void offerNotifications(`Get an alert ${REMINDER_LEAD_MINUTES} minutes before ${occasion}.`);
  }
  return { isSet, occasion, toggle };
}
