import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { test as base, type Page } from '@playwright/test';
import sirv from 'sirv';
import { startServerProcess } from '../../scripts/serverProcess';
import { Backend, type BackendAddresses } from './Backend';
import { BackOffice, TABLET_VIEWPORT } from './BackOffice';
import { PREVIEW_DIRECTORY } from './exportPreview';
import { Phone } from './Phone';
import { scaleText } from './scaleText';

export { expect } from '@playwright/test';

interface WorkerFixtures {
  backend: Backend;
  previewUrl: string;
}

export interface PhoneOptions {
  /** The phone's text size setting: 2 is 200%. */
  fontScale: number;
}

interface TestFixtures extends PhoneOptions {
  phone: Phone;
  /** Another visitor's phone, with its own storage. */
  secondPhone: Phone;
  backOffice: BackOffice;
}

async function createPhone(page: Page, backend: Backend, fontScale: number): Promise<Phone> {
  if (fontScale !== 1) await scaleText(page, fontScale);
  await page.addInitScript(
    (apiUrl) => localStorage.setItem('dev.apiUrl', apiUrl),
    backend.addresses.apiUrl,
  );
  const hasNotch = (page.viewportSize()?.height ?? 0) > 700;
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: hasNotch ? { top: 47, bottom: 34 } : { top: 20, bottom: 0 },
  });
  return new Phone(page, backend);
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  backend: [
    async ({}, use) => {
      const { child, message } = await startServerProcess<BackendAddresses>(
        'test/support/e2e-server.ts',
      );
      await use(new Backend(message));
      child.disconnect();
      await once(child, 'exit');
    },
    { scope: 'worker', timeout: 180_000 },
  ],
  previewUrl: [
    async ({}, use) => {
      const server = createServer(sirv(PREVIEW_DIRECTORY, { single: true })).listen(0, '127.0.0.1');
      await once(server, 'listening');
      await use(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
      server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ previewUrl }, use) => use(previewUrl),
  fontScale: [1, { option: true }],
  phone: async ({ page, backend, fontScale }, use) =>
    use(await createPhone(page, backend, fontScale)),
  backOffice: async ({ browser, backend }, use) => {
    const context = await browser.newContext({ viewport: TABLET_VIEWPORT });
    await use(new BackOffice(await context.newPage(), backend));
    await context.close();
  },
  secondPhone: async ({ browser, backend, fontScale }, use) => {
    const context = await browser.newContext();
    await use(await createPhone(await context.newPage(), backend, fontScale));
    await context.close();
  },
});
