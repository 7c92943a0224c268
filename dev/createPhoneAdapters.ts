import Constants from 'expo-constants';
import type { Adapters } from '@/adapters/adapters';
import { createDeviceAdapters } from '@/adapters/createDeviceAdapters';
import { getDevApiUrl } from './apiUrl';
import { recordRoute } from './location/recordRoute';
import { createSwitchableLocation } from './location/simulatedLocation';
import { createStandInPaymentSheet } from './payment/createStandInPaymentSheet';
import { getStandInPushToken } from './standInPushToken';

/** The production adapters, except for what needs an outside account or a visit to the track. */
export function createPhoneAdapters(): Adapters {
  const hostname = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  const adapters = createDeviceAdapters(getDevApiUrl(hostname));
  return {
    ...adapters,
    createPaymentSheet: createStandInPaymentSheet,
    location: createSwitchableLocation(adapters.location),
    mapRenderers: recordRoute(adapters.mapRenderers),
    notifications: { ...adapters.notifications, getPushToken: getStandInPushToken },
  };
}
