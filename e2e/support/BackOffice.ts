import { expect, type Locator, type Page } from '@playwright/test';
import type { Backend } from './Backend';

export const TABLET_VIEWPORT = { width: 1024, height: 768 };

/** The back office on a staff tablet. */
export class BackOffice {
  constructor(
    readonly page: Page,
    private readonly backend: Backend,
  ) {}

  async open(path: string): Promise<void> {
    await this.page.goto(`${this.backend.addresses.apiUrl}/back-office/#${path}`);
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true });
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  async submitSignIn(email: string): Promise<void> {
    await this.open('/login');
    await this.page.getByLabel('Email').fill(email);
    const code = await this.backend.receiveSignInCode(email, () =>
      this.getButton('Send code').click(),
    );
    await this.page.getByLabel('Code').fill(code);
    await this.getButton('Sign in').click();
  }

  async signIn(email: string): Promise<void> {
    await this.submitSignIn(email);
    await expect(this.getButton('Open menu')).toBeVisible();
  }

  async selectOption(label: string, optionName: string | RegExp): Promise<void> {
    await this.page.getByRole('combobox', { name: label }).click();
    await this.page.getByRole('option', { name: optionName }).click();
  }

  /** Opens the Gate screen for today's event. */
  async openGate(gateName: string): Promise<void> {
    await this.open('/scans');
    await this.getButton(gateName).click();
    await expect(this.scanResult).toContainText('Ready to scan');
  }

  /** Types `code` and Enter, as a handheld scanner does. */
  async scanCode(code: string): Promise<void> {
    await this.page.keyboard.type(`${code}\n`);
  }

  /** Call before the first navigation. The result lists the frequency in Hz of each note played. */
  async recordSounds(): Promise<() => Promise<number[]>> {
    await this.page.addInitScript(() => {
      const frequencies: number[] = [];
      Object.assign(window, { playedFrequencies: frequencies });
      const { start } = OscillatorNode.prototype;
      OscillatorNode.prototype.start = function (startTime) {
        frequencies.push(this.frequency.value);
        start.call(this, startTime);
      };
    });
    return () => this.page.evaluate<number[]>('playedFrequencies');
  }

  get scanResult(): Locator {
    return this.page.getByRole('status', { name: 'Scan result' });
  }
}
