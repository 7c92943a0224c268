import type { Browser } from './browser';
import type { Crypto } from './crypto';
import type { Display } from './display';
import type { Haptics } from './haptics';
import type { Locale } from './locale';
import type { LocationProvider } from './location';
import type { MapRenderers } from './map/mapRenderers';
import type { Network } from './network';
import type { Notifications } from './notifications';
import type { PaymentSheet, PurchaseClient } from './paymentSheet';
import type { QrScanner } from './qrScanner';
import type { PhotoFiles } from './photoFiles';
import type { PhotoPicker } from './photoPicker';
import type { SecureStorage } from './secureStorage';
import type { ShareSheet } from './shareSheet';
import type { KeyValueStorage } from './storage';
import type { VideoPlayer } from './videoPlayer';

/** Everything that an entry point hands to <App>. */
export interface Adapters {
  apiUrl: string;
  /** Google Play allows a wager button only in an approved gambling app. */
  isWageringEnabled: boolean;
  requestTimeoutMs: number;
  browser: Browser;
  createPaymentSheet: (purchases: PurchaseClient) => PaymentSheet;
  crypto: Crypto;
  display: Display;
  haptics: Haptics;
  locale: Locale;
  location: LocationProvider;
  mapRenderers: MapRenderers;
  network: Network;
  notifications: Notifications;
  qrScanner: QrScanner;
  photoFiles: PhotoFiles;
  photoPicker: PhotoPicker;
  secureStorage: SecureStorage;
  shareSheet: ShareSheet;
  storage: KeyValueStorage;
  VideoPlayer: VideoPlayer;
}
