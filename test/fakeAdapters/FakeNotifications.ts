import type { NotificationListener, Notifications } from '@/adapters/notifications';
import { FakePermission } from './FakePermission';

export class FakeNotifications extends FakePermission implements Notifications {
  /** The data of the push whose tap launches the app. */
  launchData?: unknown;
  listener?: NotificationListener;

  getPushToken = jest.fn(async () => 'ExponentPushToken[device-1]');
  unregisterDevice = jest.fn(async () => {});

  subscribe(listener: NotificationListener) {
    this.listener = listener;
    if (this.launchData) listener.onOpen(this.launchData);
    this.launchData = undefined;
    return () => {
      this.listener = undefined;
    };
  }
}
