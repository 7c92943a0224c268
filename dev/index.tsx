import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { type ReactElement, Suspense, use } from 'react';
import { Platform } from 'react-native';
import type { Adapters } from '@/adapters/adapters';
import { App } from '@/App';
import { createBrowserAdapters } from './createBrowserAdapters';
import { PositionControls } from './location/PositionControls';
import { StandInPaymentSheet } from './payment/StandInPaymentSheet';

async function loadAdapters(): Promise<Adapters> {
  if (Platform.OS === 'web') {
    return createBrowserAdapters();
  } else {
    // import() keeps the phone's native libraries out of the browser bundle.
    const { createPhoneAdapters } = await import('./createPhoneAdapters');
    return createPhoneAdapters();
  }
}

const adaptersPromise = loadAdapters();

function DevApp(): ReactElement {
  return (
    <>
      <App adapters={use(adaptersPromise)} />
      <PositionControls hasDeviceLocation={Platform.OS !== 'web'} />
      <StandInPaymentSheet />
    </>
  );
}

registerRootComponent((): ReactElement => (
  <Suspense>
    <DevApp />
  </Suspense>
));
