import type { Notifications } from '@/adapters/notifications';
import { getStandInPushToken } from '../standInPushToken';
import { createBrowserPermission } from './createBrowserPermission';

/** The stand-in push service delivers nothing, so the preview relies on polling. */
export const browserNotifications: Notifications = {
  ...createBrowserPermission('dev.notificationPermission'),
  getPushToken: getStandInPushToken,
  unregisterDevice: async () => {},
  subscribe: () => () => {},
};
