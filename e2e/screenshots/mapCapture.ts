import type { Backend } from '../support/Backend';
import type { Phone } from '../support/Phone';
import { captureScreen } from './capture';

export const MAIN_WALK = { lat: 38.16318, lng: -84.62 };

/** Takes effect at the next start of the app. */
export async function overrideVenue(
  phone: Phone,
  backend: Backend,
  changes: object,
  status: object = {},
) {
  const { data: venue } = await backend.guestApi.get('/venue');
  const version = JSON.stringify(Object.keys(changes));
  await phone.overrideResponse('/venue', { ...venue, ...changes, version });
  await phone.overrideResponse('/venue/status', {
    venueVersion: version,
    closedPoiIds: [],
    fullPoiIds: [],
    closedPathIds: [],
    ...status,
  });
  await phone.page.addInitScript(() => localStorage.removeItem('queryCache'));
}

/** Pulls the sheet up, if there is one, and captures the end of whatever scrolls. */
export async function captureEnd(phone: Phone, name: string) {
  const handle = phone.getButton('Show more or less');
  const hasHandle = await handle.isVisible();
  if (hasHandle) await handle.click();
  await phone.page.waitForTimeout(400);
  await phone.page.evaluate(() => {
    for (const element of document.querySelectorAll('div')) {
      if (getComputedStyle(element).overflowY === 'auto') element.scrollTop = element.scrollHeight;
    }
  });
  await captureScreen(phone, name);
  if (hasHandle) await handle.click();
}
