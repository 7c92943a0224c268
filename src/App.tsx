import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import type { Adapters } from './adapters/adapters';
import { AppProviders } from './AppProviders';

void preventAutoHideAsync();

const routes = require.context('./app');

export function App({ adapters }: { adapters: Adapters }): ReactElement {
  return (
    <AppProviders adapters={adapters}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
