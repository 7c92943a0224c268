import type { InboxNotification, NotificationList } from '@/types/notifications';
import type { ApiClient } from './apiClient';

export async function listNotifications(api: ApiClient): Promise<InboxNotification[]> {
  return (await api.get<NotificationList>('/notifications')).data.items;
}

export async function markNotificationsRead(
  api: ApiClient,
  notificationIds: string[],
): Promise<void> {
  await api.post('/notifications/read', { notificationIds });
}

export async function registerPushToken(api: ApiClient, token: string): Promise<void> {
  await api.put('/notifications/push-token', { token });
}

export async function deletePushToken(api: ApiClient): Promise<void> {
  await api.delete('/notifications/push-token');
}
