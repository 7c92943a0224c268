import { REQUEST_TIMEOUT_MS } from '@/constants/time';
import type { Adapters } from './adapters';
import { expoBrowser } from './browser';
import { expoCrypto } from './crypto';
import { expoDisplay } from './display';
import { expoHaptics } from './haptics';
import { expoLocale } from './locale';
import { expoLocation } from './location';
import { createMapRenderers } from './map/createMapRenderers';
import { createNetInfoNetwork } from './network';
import { createExpoNotifications } from './notifications';
import { createWalletPaymentSheet } from './paymentSheet';
import { expoQrScanner } from './qrScanner';
import { expoPhotoFiles, expoTemporaryFiles } from './photoFiles';
import { createExpoPhotoPicker } from './photoPicker';
import { expoSecureStorage } from './secureStorage';
import { systemShareSheet } from './shareSheet';
import { asyncStorage } from './storage';
import { ExpoVideoPlayer } from './videoPlayer';

export function createDeviceAdapters(apiUrl: string): Adapters {
  return {
    apiUrl,
    isWageringEnabled: process.env.EXPO_PUBLIC_HIDE_WAGERING !== 'true',
    requestTimeoutMs: REQUEST_TIMEOUT_MS,
    browser: expoBrowser,
    createPaymentSheet: (purchases) => createWalletPaymentSheet(expoBrowser, purchases),
    crypto: expoCrypto,
    display: expoDisplay,
    haptics: expoHaptics,
    locale: expoLocale,
    location: expoLocation,
    mapRenderers: createMapRenderers(),
    network: createNetInfoNetwork(apiUrl),
    notifications: createExpoNotifications(),
    qrScanner: expoQrScanner,
    photoFiles: expoPhotoFiles,
    photoPicker: createExpoPhotoPicker(expoTemporaryFiles),
    secureStorage: expoSecureStorage,
    shareSheet: systemShareSheet,
    storage: asyncStorage,
    VideoPlayer: ExpoVideoPlayer,
  };
}
