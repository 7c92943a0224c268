import {
  addNotificationReceivedListener,
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getExpoPushTokenAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationResponse,
  requestPermissionsAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  unregisterForNotificationsAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';
import { type PermissionSource, toPermissionStatus } from './permission';

// The server addresses its messages to this channel.
const ANDROID_CHANNEL_ID = 'default';

export interface NotificationListener {
  /** A push arrived while the app was in the foreground. */
  onReceive(): void;
  /** A push was tapped. The tap that launched the app is reported once, on subscribing. */
  onOpen(data: unknown): void;
}

export interface Notifications extends PermissionSource {
  /** Rejects offline, without an Expo project id, and in Expo Go on Android. */
  getPushToken(): Promise<string>;
  /** Invalidates this device's token and removes its delivered notifications. */
  unregisterDevice(): Promise<void>;
  subscribe(listener: NotificationListener): () => void;
}

export function createExpoNotifications(): Notifications {
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  // Switching accounts unregisters and registers at once, and the new token must come last.
  let unregistration: Promise<unknown> = Promise.resolve();

  return {
    getPermission: async () => toPermissionStatus(await getPermissionsAsync()),
    requestPermission: async () => {
      await createAndroidChannel();
      return toPermissionStatus(await requestPermissionsAsync());
    },
    getPushToken: async () => {
      await unregistration;
      await createAndroidChannel();
      return (await getExpoPushTokenAsync()).data;
    },
    unregisterDevice: async () => {
      // Unregistering fails on a device that never had a token.
      unregistration = Promise.allSettled([
        unregisterForNotificationsAsync(),
        dismissAllNotificationsAsync(),
      ]);
      await unregistration;
    },
    subscribe: subscribeToNotifications,
  };
}

/** Android 13 shows its permission prompt only once a channel exists. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Tickets, orders and races',
    importance: AndroidImportance.HIGH,
  });
}

function subscribeToNotifications({ onReceive, onOpen }: NotificationListener): () => void {
  let openedIdentifier: string | undefined;

  function handleResponse({ notification: { request } }: NotificationResponse): void {
    // The tap that launched the app can arrive both as the last response and as an event.
    if (request.identifier === openedIdentifier) return;
    openedIdentifier = request.identifier;
    clearLastNotificationResponse();
    onOpen(request.content.data);
  }

  const subscriptions = [
    addNotificationReceivedListener(onReceive),
    addNotificationResponseReceivedListener(handleResponse),
  ];
  const launchResponse = getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
