import { useEffect } from 'react';
import { STALE_TIME_MS } from '@/constants/time';
import { useAccountQuery } from '@/hooks/account/useAccountQuery';
import { useDependencies } from '@/hooks/useDependencies';
import { usePermission } from '@/hooks/usePermission';
import { deletePushToken, registerPushToken } from '@/services/notifications.service';

/** Keeps the server's push token for this session in step with the permission. */
export function usePushRegistration(): void {
  const { adapters, api, stores } = useDependencies();
  const { status } = usePermission('notifications');

  // As a query, a failed registration is retried on reconnecting and on returning to the app.
  useAccountQuery({
    queryKey: ['pushRegistration', status],
    queryFn: async () => {
      if (status === 'denied') await deletePushToken(api);
      else await registerPushToken(api, await adapters.notifications.getPushToken());
      return null;
    },
    enabled: status === 'granted' || status === 'denied',
    staleTime: STALE_TIME_MS.long,
    gcTime: 0,
  });

  // After signing out offline, the server still has the token.
  useEffect(
    () =>
      stores.sessionStore.subscribe(({ user }, { user: previousUser }) => {
        if (previousUser && !user) void adapters.notifications.unregisterDevice();
      }),
    [adapters, stores],
  );
}
