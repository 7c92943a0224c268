import * as expo from 'expo-notifications';
import { createExpoNotifications } from '../notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getExpoPushTokenAsync: jest.fn(async () => ({ data: 'token-1' })),
  getLastNotificationResponse: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

describe('createExpoNotifications', () => {
  it('reports the launch response once when it also arrives as an event', () => {
    const request = { identifier: 'push-1', content: { data: { path: '/tickets' } } };
    const response = { notification: { request } } as unknown as expo.NotificationResponse;
    jest.mocked(expo.getLastNotificationResponse).mockReturnValue(response);
    const onOpen = jest.fn();

    createExpoNotifications().subscribe({ onOpen, onReceive: jest.fn() });
    jest.mocked(expo.addNotificationResponseReceivedListener).mock.lastCall?.[0](response);

    expect(onOpen.mock.calls).toEqual([[{ path: '/tickets' }]]);
    expect(expo.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('returns a token after a failed unregistration', async () => {
    jest.mocked(expo.unregisterForNotificationsAsync).mockRejectedValue(new Error('No token'));
    const notifications = createExpoNotifications();

    await notifications.unregisterDevice();

    expect(await notifications.getPushToken()).toBe('token-1');
  });
});
