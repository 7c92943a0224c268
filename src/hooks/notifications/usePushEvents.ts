import { useEffect, useEffectEvent } from 'react';
import { z } from 'zod/v3';
import { useRefreshAccountQuery } from '@/hooks/account/useAccountQuery';
import { useAdapters } from '@/hooks/useDependencies';
import { useMarkRead } from './useInbox';
import { useOpenNotificationPath } from './useOpenNotificationPath';

const pushDataSchema = z.object({
  // A race reminder has no inbox row.
  notificationId: z.string().optional(),
  // The router would hand any other address to the system browser.
  path: z.string().regex(/^\/\w/),
});

/** A push refreshes the account's data, and a tap on one opens its screen. */
export function usePushEvents(): void {
  const { notifications } = useAdapters();
  const openPath = useOpenNotificationPath();
  const refreshAccountData = useRefreshAccountQuery([]);
  const markRead = useMarkRead();

  const handleReceive = useEffectEvent(() => void refreshAccountData());
  const handleOpen = useEffectEvent((data: unknown) => {
    const push = pushDataSchema.safeParse(data).data;
    if (!push) return;
    openPath(push.path);
    if (push.notificationId) markRead([push.notificationId]);
  });

  useEffect(
    () =>
      notifications.subscribe({
        onReceive: () => handleReceive(),
        onOpen: (data) => handleOpen(data),
      }),
    [notifications],
  );
}
