import { maybeCompleteAuthSession } from 'expo-web-browser';
import type { Adapters } from '@/adapters/adapters';
import { expoBrowser } from '@/adapters/browser';
import { expoCrypto } from '@/adapters/crypto';
import { SvgMapRenderer } from '@/adapters/map/SvgMapRenderer';
import { createExpoPhotoPicker } from '@/adapters/photoPicker';
import { asyncStorage } from '@/adapters/storage';
import { ExpoVideoPlayer } from '@/adapters/videoPlayer';
import { REQUEST_TIMEOUT_MS } from '@/constants/time';
import { getDevApiUrl } from './apiUrl';
import { createBrowserLocation } from './browser/browserLocation';
import { browserNetwork } from './browser/browserNetwork';
import { browserNotifications } from './browser/browserNotifications';
import { browserQrScanner } from './browser/browserQrScanner';
import { browserPhotoFiles, browserTemporaryFiles } from './browser/browserPhotoFiles';
import { browserSecureStorage } from './browser/browserSecureStorage';
import { recordRoute } from './location/recordRoute';
import { createStandInPaymentSheet } from './payment/createStandInPaymentSheet';

function doNothing(): void {}

export function createBrowserAdapters(): Adapters {
  // In the sign-in popup, this hands the return address to the window that opened it.
  maybeCompleteAuthSession();
  return {
    // The end-to-end tests set dev.apiUrl, because their server runs on a free port.
    apiUrl: localStorage.getItem('dev.apiUrl') ?? getDevApiUrl(location.hostname),
    isWageringEnabled: process.env.EXPO_PUBLIC_HIDE_WAGERING !== 'true',
    requestTimeoutMs: REQUEST_TIMEOUT_MS,
    browser: expoBrowser,
    createPaymentSheet: createStandInPaymentSheet,
    crypto: expoCrypto,
    display: { maximizeBrightness: () => doNothing, keepAwake: () => doNothing },
    haptics: { signalSelection: doNothing, signalSuccess: doNothing, signalError: doNothing },
    locale: { getMeasurementSystem: () => (navigator.language === 'en-US' ? 'us' : 'metric') },
    location: createBrowserLocation(),
    mapRenderers: recordRoute({ OnlineRenderer: null, OfflineRenderer: SvgMapRenderer }),
    network: browserNetwork,
    notifications: browserNotifications,
    qrScanner: browserQrScanner,
    photoFiles: browserPhotoFiles,
    photoPicker: {
      ...createExpoPhotoPicker(browserTemporaryFiles),
      requestCameraPermission: async () =>
        (await browserQrScanner.requestPermission()) === 'granted',
    },
    secureStorage: browserSecureStorage,
    // A desktop browser has no share sheet, so this shows the page that would be shared.
    shareSheet: { shareLink: (_title, url) => expoBrowser.openPage(url) },
    storage: asyncStorage,
    VideoPlayer: ExpoVideoPlayer,
  };
}
