import { act, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import type { ReactNode } from 'react';
import type { Adapters } from '@/adapters/adapters';
import type { PaymentSheet } from '@/adapters/paymentSheet';
import { AppProviders } from '@/AppProviders';
import { createAppDependencies } from '@/createAppDependencies';
import type { Session } from '@/types/account';
import { createSession } from './factories/account';
import { createFakeAdapters } from './fakeAdapters/createFakeAdapters';
import { createDefaultResponses } from './fakeApi/defaultResponses';
import { FakeApi } from './fakeApi/FakeApi';

export { pressButton } from './pressButton';

// Importing this module gives each test a new fake API and a phone with empty storage.

export let api: FakeApi;
export let adapters: ReturnType<typeof createFakeAdapters>;
export let paymentSheet: jest.Mocked<PaymentSheet>;

beforeEach(async () => {
  api = new FakeApi(createDefaultResponses());
  paymentSheet = { pay: jest.fn().mockResolvedValue('paid') };
  adapters = createFakeAdapters(await api.start(), paymentSheet);
});

afterEach(() => api.stop());

/** Stores a session, as an earlier start of the app would have. */
export async function storeSession({ token, user }: Session = createSession()): Promise<void> {
  const { stores, vault } = createAppDependencies(adapters);
  await vault.saveToken(token);
  stores.sessionStore.setState({ user });
}

/** Starts the whole app at `url`, with whatever the phone has stored. */
export async function renderApp(url: string, appAdapters: Adapters = adapters): Promise<void> {
  renderRouter('./src/app', {
    initialUrl: url,
    wrapper: ({ children }: { children: ReactNode }) => (
      <AppProviders adapters={appAdapters}>{children}</AppProviders>
    ),
  });
  // renderRouter installs fake timers, under which the fake API's sockets would stall.
  jest.useRealTimers();
  await waitFor(() => expect(screen.toJSON()).not.toBeNull());
}

export async function restartApp(url: string): Promise<void> {
  screen.unmount();
  await renderApp(url);
}

/** The query cache is written shortly after it changes. */
export async function waitUntilCached(text: string): Promise<void> {
  await waitFor(() => expect(adapters.storage.entries.get('queryCache')).toContain(text));
}

export function setOnline(isOnline: boolean): void {
  api.availability = isOnline ? 'up' : 'down';
  act(() => adapters.network.setConnected(isOnline));
}
