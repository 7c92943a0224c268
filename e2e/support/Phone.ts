import { expect, type Locator, type Page } from '@playwright/test';
import type { Backend } from './Backend';

/** The app in one browser context, with the controls that a visitor's phone has. */
export class Phone {
  constructor(
    readonly page: Page,
    private readonly backend: Backend,
  ) {}

  /** A cold start at `path`. Stored data stays. */
  async open(path: string): Promise<void> {
    await this.page.goto(path);
  }

  /** Screens under the top one stay in the page, hidden, so plain getByText can match them. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  async signIn(email: string): Promise<void> {
    await this.open('/sign-in');
    await this.completeSignIn(email);
  }

  /** Fills in the Sign in screen that is already open. */
  async completeSignIn(email: string): Promise<void> {
    await this.page.getByRole('textbox', { name: 'Email', exact: true }).fill(email);
    const code = await this.backend.receiveSignInCode(email, () =>
      this.getButton('Email me a code').click(),
    );
    const codeInput = this.page.getByLabel(/-digit code$/);
    await codeInput.fill(code);
    await expect(codeInput).toBeHidden();
  }

  /** Cuts the API only, so that the app itself can still be restarted, as on a phone. */
  async goOffline(): Promise<void> {
    await this.page.route(this.apiPattern, (route) => route.abort('internetdisconnected'));
    await this.page.evaluate(() => window.dispatchEvent(new Event('offline')));
  }

  /** Requests are accepted and never answered. */
  async hangConnection(): Promise<void> {
    await this.page.route(this.apiPattern, () => {});
  }

  async goOnline(): Promise<void> {
    await this.page.unroute(this.apiPattern);
    await this.page.evaluate(() => window.dispatchEvent(new Event('online')));
  }

  /** The query cache is written shortly after it changes. */
  async waitUntilCached(text: string): Promise<void> {
    await expect
      .poll(() => this.page.evaluate(() => localStorage.getItem('queryCache')))
      .toContain(text);
  }

  /** Replaces the API's answer at `path`, for a screenshot of a state that the seed lacks. */
  async overrideResponse(path: string, response: object | 'hang', status = 200): Promise<void> {
    const { apiUrl } = this.backend.addresses;
    await this.page.route(
      (url) => url.origin + url.pathname === apiUrl + path,
      async (route) => {
        if (response === 'hang') return;
        await route.fulfill({
          status,
          json: response,
          headers: { 'Access-Control-Allow-Origin': '*' },
        });
      },
    );
  }

  private get apiPattern(): string {
    return `${this.backend.addresses.apiUrl}/**`;
  }
}
