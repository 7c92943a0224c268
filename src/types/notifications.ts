import type { Schemas } from './api';

export type InboxNotification = Schemas['Notification'];
export type NotificationList = Schemas['NotificationList'];
