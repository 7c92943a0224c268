import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { STALE_TIME_MS } from '@/constants/time';
import { useUser } from '@/hooks/account/useSession';
import { useDependencies } from '@/hooks/useDependencies';
import { usePermission } from '@/hooks/usePermission';
import { saveRaceReminders } from '@/services/races.service';

/**
 * Tells the server which races and horses this phone wants a push for. As a query, a change made
 * offline is sent on reconnecting and on returning to the app.
 */
export function useReminderSync(): UseQueryResult<null> {
  const { adapters, api, stores } = useDependencies();
  const { status: permission } = usePermission('notifications');
  const revision = useStore(stores.reminderStore, (state) => state.revision);
  // Signing out replaces the push token.
  const accountId = useUser()?.id;
  return useQuery({
    queryKey: ['reminderSync', revision, accountId],
    queryFn: async () => {
      const pushToken = await adapters.notifications.getPushToken();
      const { raceIds, horseIds } = stores.reminderStore.getState();
      await saveRaceReminders(api, { pushToken, raceIds, horseIds });
      return null;
    },
    enabled: permission === 'granted' && revision > 0,
    staleTime: STALE_TIME_MS.long,
    gcTime: 0,
  });
}
