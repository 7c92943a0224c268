import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { MINUTE_MS, STALE_TIME_MS } from '@/constants/time';
import { useAccountQuery, useRefreshAccountQuery } from '@/hooks/account/useAccountQuery';
import { useUser } from '@/hooks/account/useSession';
import { useIsScreenVisible } from '@/hooks/useAppStatus';
import { useDependencies } from '@/hooks/useDependencies';
import { usePolling } from '@/hooks/usePolling';
import { listNotifications, markNotificationsRead } from '@/services/notifications.service';
import type { InboxNotification } from '@/types/notifications';

const INBOX_QUERY_KEY = ['notifications'];

export function useInboxQuery(): UseQueryResult<InboxNotification[]> {
  const { api } = useDependencies();
  return useAccountQuery({
    queryKey: INBOX_QUERY_KEY,
    queryFn: () => listNotifications(api),
    staleTime: STALE_TIME_MS.live,
    refetchInterval: usePolling(MINUTE_MS),
    meta: { isPersisted: true },
  });
}

/** A failure is not reported: the notifications stay unread until the next visit. */
export function useMarkRead(): (notificationIds: string[]) => void {
  const { api } = useDependencies();
  const user = useUser();
  const { mutate } = useMutation({
    mutationFn: (notificationIds: string[]) => markNotificationsRead(api, notificationIds),
    onSuccess: useRefreshAccountQuery(INBOX_QUERY_KEY),
  });
  return (notificationIds) => {
    if (user && notificationIds.length > 0) mutate(notificationIds);
  };
}

/** New notifications stay highlighted for as long as the visitor looks at them. */
export function useMarkReadOnLeave(notifications: InboxNotification[]): void {
  const isVisible = useIsScreenVisible();
  const markRead = useMarkRead();
  const markAllRead = useEffectEvent(() =>
    markRead(notifications.filter(({ isRead }) => !isRead).map(({ id }) => id)),
  );
  useEffect(() => (isVisible ? () => markAllRead() : undefined), [isVisible]);
}
