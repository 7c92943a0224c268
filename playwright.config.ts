import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/findChromium';
import type { PhoneOptions } from './e2e/support/fixtures';

const PHONE_VIEWPORT = { width: 390, height: 844 };
const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };

export default defineConfig<PhoneOptions>({
  testDir: 'e2e',
  outputDir: 'output/test-results',
  globalSetup: './e2e/support/exportPreview.ts',
  workers: 2,
  // The report lists a test that passes only on its second run as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    actionTimeout: 30_000,
    viewport: PHONE_VIEWPORT,
    deviceScaleFactor: 2,
    hasTouch: true,
    locale: 'en-US',
    // Times must show in the venue's zone wherever the phone is.
    timezoneId: 'Asia/Tokyo',
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testMatch: '**/*.spec.ts' },
    { name: 'report', testMatch: '**/*.report.ts' },
    { name: 'phone', testMatch: '**/*.capture.ts', use: { timezoneId: 'America/New_York' } },
    {
      name: 'small-phone',
      testMatch: '**/*.capture.ts',
      use: { timezoneId: 'America/New_York', viewport: SMALL_PHONE_VIEWPORT },
    },
    {
      name: 'large-text',
      testMatch: '**/*.capture.ts',
      use: { timezoneId: 'America/New_York', isMobile: true, fontScale: 2 },
    },
    { name: 'tablet', testMatch: '**/*.tablet.ts', use: { deviceScaleFactor: 1 } },
  ],
});
