import '@testing-library/react-native/dont-cleanup-after-each';
import 'react-native-gesture-handler/jestSetup';
import { notifyManager } from '@tanstack/react-query';
import { act, cleanupAsync, configure } from '@testing-library/react-native';
import { Image } from 'expo-image';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

// The bundled mock resolves with undefined, and a phone with a boolean.
Image.prefetch = async () => true;

// Responses arrive over real sockets, so a query can notify while no waitFor is running.
notifyManager.setNotifyFunction((notify) => act(notify));

// The automatic cleanup yields to the event loop first, so a response could update a finished test.
// After restartApp, cleanupAsync also yields between the two trees, where act covers a timer's tick.
afterEach(async () => {
  await act(cleanupAsync);
});

configure({ asyncUtilTimeout: 20_000 });
