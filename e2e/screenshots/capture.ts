import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';

export const SERVER_ERROR = { title: 'Error', status: 500, code: 'server_error', detail: '' };

export const LONG_EVENT_NAME = 'The 153rd Larkspur Breeders’ Invitational Championship Weekend';

// These rules concern a web page's document structure, which a phone app does not have.
const WEB_ONLY_RULES = ['document-title', 'scrollable-region-focusable', 'aria-hidden-focus'];

/** Saves output/screenshots/<project>/<name>.png, and checks the screen against WCAG 2.1 AA. */
export async function captureScreen({ page }: Pick<Phone, 'page'>, name: string): Promise<void> {
  // Images load lazily, so one that is hidden or below the fold never completes.
  await page.waitForFunction(() =>
    Array.from(document.images).every(
      (image) =>
        image.complete ||
        !image.checkVisibility() ||
        image.getBoundingClientRect().top > innerHeight ||
        image.getBoundingClientRect().left > innerWidth,
    ),
  );
  // Lets pictures and content finish fading in.
  await page.waitForTimeout(400);
  await page.screenshot({ path: `output/screenshots/${test.info().project.name}/${name}.png` });

  if (process.env.SKIP_ACCESSIBILITY_SCAN) return;
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .disableRules(WEB_ONLY_RULES)
    .analyze();
  const findings = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
  );
  expect.soft(findings, `accessibility of ${name}`).toEqual([]);
}

interface QueryScreen {
  name: string;
  /** The app route, and the API path that it loads. */
  route: string;
  apiPath: string;
}

/** Captures the loading, slow, failed and offline states of a screen with nothing cached. */
export async function captureQueryStates(phone: Phone, screen: QueryScreen): Promise<void> {
  const { name, route, apiPath } = screen;
  await phone.page.addInitScript(() => localStorage.removeItem('queryCache'));

  await phone.overrideResponse(apiPath, 'hang');
  await phone.open(route);
  await phone.page.getByRole('progressbar').first().waitFor();
  await captureScreen(phone, `${name}-loading`);
  await phone
    .getText(/taking longer/)
    .first()
    .waitFor();
  await captureScreen(phone, `${name}-slow`);

  await phone.overrideResponse(apiPath, SERVER_ERROR, 500);
  await phone.getButton('Retry').first().click();
  await phone
    .getText(/went wrong on our side/)
    .first()
    .waitFor();
  await captureScreen(phone, `${name}-error`);

  await phone.goOffline();
  await phone.getButton('Retry').first().click();
  await phone
    .getText(/can’t reach the track/)
    .first()
    .waitFor();
  await captureScreen(phone, `${name}-offline-empty`);
}
