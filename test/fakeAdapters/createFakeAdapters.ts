import { createHash, randomUUID } from 'node:crypto';
import type { Adapters } from '@/adapters/adapters';
import { SvgMapRenderer } from '@/adapters/map/SvgMapRenderer';
import type { PaymentSheet } from '@/adapters/paymentSheet';
import type { VideoPlayerProps } from '@/adapters/videoPlayer';
import { REQUEST_TIMEOUT_MS } from '@/constants/time';
import type { Digest } from '@/domain/hmac';
import { FakeLocation } from './FakeLocation';
import { FakeNetwork } from './FakeNetwork';
import { FakeNotifications } from './FakeNotifications';
import { FakeQrScanner } from './FakeQrScanner';
import { MemoryPhotoFiles } from './MemoryPhotoFiles';
import { MemoryStorage } from './MemoryStorage';

export const digestSha256: Digest = async (message) =>
  new Uint8Array(createHash('sha256').update(message).digest());

export function createFakeAdapters(apiUrl: string, paymentSheet: PaymentSheet) {
  return {
    apiUrl,
    isWageringEnabled: true,
    requestTimeoutMs: REQUEST_TIMEOUT_MS,
    browser: { openPage: jest.fn(async () => {}), openSession: jest.fn(async () => null) },
    createPaymentSheet: () => paymentSheet,
    crypto: { digestSha256, createUuid: randomUUID },
    display: { maximizeBrightness: jest.fn(() => jest.fn()), keepAwake: jest.fn(() => jest.fn()) },
    haptics: { signalSelection: jest.fn(), signalSuccess: jest.fn(), signalError: jest.fn() },
    locale: { getMeasurementSystem: () => 'metric' as const },
    location: new FakeLocation(),
    mapRenderers: { OnlineRenderer: null, OfflineRenderer: SvgMapRenderer },
    network: new FakeNetwork(),
    notifications: new FakeNotifications(),
    qrScanner: new FakeQrScanner(),
    photoFiles: new MemoryPhotoFiles(),
    photoPicker: {
      discardPhoto: jest.fn(),
      requestCameraPermission: jest.fn(async () => true),
      pickPhoto: jest.fn(async () => 'file:///cache/picked.jpg'),
    },
    secureStorage: new MemoryStorage(),
    shareSheet: { shareLink: jest.fn(async () => {}) },
    storage: new MemoryStorage(),
    VideoPlayer: jest.fn((_props: VideoPlayerProps) => null),
  } satisfies Adapters;
}
