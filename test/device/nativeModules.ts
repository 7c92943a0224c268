import { createHash, randomUUID } from 'node:crypto';

// Importing this module mocks the native side of each device library for which jest-expo has no
// working mock. The adapters above them are the production ones.

const GRANTED = { granted: true, canAskAgain: true, status: 'granted' };

const mockSecureEntries = new Map<string, string>();
const mockNode = { createHash, randomUUID };
const mockGetPermission = async () => GRANTED;
const mockSubscribe = () => ({ remove: jest.fn() });

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key: string) => mockSecureEntries.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => void mockSecureEntries.set(key, value),
  deleteItemAsync: async (key: string) => void mockSecureEntries.delete(key),
}));

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digest: async (algorithm: string, message: Uint8Array) =>
    Uint8Array.from(mockNode.createHash(algorithm).update(message).digest()).buffer,
  randomUUID: () => mockNode.randomUUID(),
}));

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: jest.fn(async () => 0.4),
  setBrightnessAsync: jest.fn(async () => {}),
  restoreSystemBrightnessAsync: jest.fn(async () => {}),
}));

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: () => mockGetPermission() },
  CameraView: 'CameraView',
}));

jest.mock('expo-location', () => ({
  Accuracy: { Highest: 5 },
  getForegroundPermissionsAsync: () => mockGetPermission(),
  hasServicesEnabledAsync: async () => true,
  watchPositionAsync: async (_options: unknown, listener: (location: unknown) => void) => {
    const { lat, lng } = jest.requireActual('../factories/venue').getSamplePoi('section-114');
    listener({ coords: { latitude: lat, longitude: lng, accuracy: 5 } });
    return mockSubscribe();
  },
}));

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationReceivedListener: () => mockSubscribe(),
  addNotificationResponseReceivedListener: () => mockSubscribe(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(async () => {}),
  getExpoPushTokenAsync: async () => ({ data: 'ExponentPushToken[device-1]' }),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: () => mockGetPermission(),
  setNotificationChannelAsync: jest.fn(async () => {}),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(async () => {}),
}));

jest.mock('expo-video', () => {
  const player = {
    status: 'readyToPlay',
    play: jest.fn(),
    pause: jest.fn(),
    addListener: () => mockSubscribe(),
  };
  return { useVideoPlayer: () => player, VideoView: 'VideoView' };
});

jest.mock('expo-web-browser', () => ({
  openAuthSessionAsync: jest.fn(),
  openBrowserAsync: jest.fn(async () => ({ type: 'opened' })),
}));

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'Circle',
  Marker: 'Marker',
  Polygon: 'Polygon',
  Polyline: 'Polyline',
}));

beforeEach(() => mockSecureEntries.clear());
