import './nativeModules';
import './nativeStyles';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { render } from '@testing-library/react-native';
import type * as ExpoLinking from 'expo-linking';
// The testing library mocks expo-linking, so it must load before expo-router does.
import { act, getMockContext, screen, waitFor } from 'expo-router/testing-library';
import { ExpoRoot } from 'expo-router';
import { DeviceEventEmitter, Linking } from 'react-native';
import type { Adapters } from '@/adapters/adapters';
import { createDeviceAdapters } from '@/adapters/createDeviceAdapters';
import { AppProviders } from '@/AppProviders';
import { createAppDependencies } from '@/createAppDependencies';
import { createSession } from '../factories/account';
import { createDefaultResponses } from '../fakeApi/defaultResponses';
import { FakeApi } from '../fakeApi/FakeApi';

// Like testPhone, but with the production adapters, NativeWind's native styles, and links that
// arrive from the operating system.

const expoLinking = jest.requireMock<typeof ExpoLinking>('expo-linking');
const linkListeners = new Set<(event: { url: string }) => unknown>();

export let api: FakeApi;
let adapters: Adapters;

beforeEach(async () => {
  jest.clearAllMocks();
  jest.spyOn(expoLinking, 'addEventListener').mockImplementation((_type, listener) => {
    linkListeners.add(listener);
    return { remove: () => linkListeners.delete(listener) } as never;
  });
  await AsyncStorage.clear();
  api = new FakeApi(createDefaultResponses());
  adapters = createDeviceAdapters(await api.start());
});

afterEach(() => api.stop());

/** Stores a session, as an earlier start of the app would have. */
export async function storeSession(): Promise<void> {
  const { token, user } = createSession();
  const { stores, vault } = createAppDependencies(adapters);
  await vault.saveToken(token);
  stores.sessionStore.setState({ user });
}

/** A cold start from `url`. iOS reports it synchronously, and Android through a promise. */
export async function launchApp(url = 'homestretch:///'): Promise<void> {
  jest.spyOn(expoLinking, 'getLinkingURL').mockReturnValue(url);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
  render(
    <AppProviders adapters={adapters}>
      <ExpoRoot context={getMockContext('./src/app')} />
    </AppProviders>,
  );
  await waitFor(() => expect(screen.toJSON()).not.toBeNull());
}

/** Delivers a link to the running app. */
export async function openLink(url: string): Promise<void> {
  await act(() => Promise.all([...linkListeners].map((listener) => listener({ url }))));
}

export function pressHardwareBack(): void {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}
