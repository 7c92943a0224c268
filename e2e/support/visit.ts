import { expect } from '@playwright/test';
import type { AxiosInstance } from 'axios';
import { HOUR_MS } from '../../src/constants/time';
import { type Backend, createEmailAddress } from './Backend';
import { findPoi, setPosition } from './location';
import type { Phone } from './Phone';
import { readQrCode } from './readQrCode';
import { fillReport } from './requests';
import { TODAY_EVENT_NAME } from './showNewTicket';

// Between two aisles of Lot A, so on no path.
const PARKING_SPACE = { lat: 38.16226, lng: -84.62135 };

/** Moves the event, so that the hour of the run does not decide what a visitor can do. */
export async function openGatesIn(adminApi: AxiosInstance, event: { id: string }, hours: number) {
  const getTimestamp = (offset: number) => new Date(Date.now() + offset * HOUR_MS).toISOString();
  await adminApi.put(`/staff/events/${event.id}`, {
    ...event,
    gatesOpenAt: getTimestamp(hours),
    startsAt: getTimestamp(hours),
    endsAt: getTimestamp(hours + 8),
  });
}

export async function openTab({ page }: Phone, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** Taps Back `screenCount` times, then the Home tab. */
export async function returnHome(phone: Phone, screenCount: number): Promise<void> {
  for (let index = 0; index < screenCount; index += 1) await phone.getButton('Back').click();
  await openTab(phone, 'Home');
}

/** Starts on Home as a guest, and ends on the order confirmation. */
export async function buyTwoTickets(phone: Phone): Promise<void> {
  await phone.getText(TODAY_EVENT_NAME).click();
  await phone.page.getByRole('radio', { name: /Grandstand 114/ }).click();
  await phone.getButton('Add one ticket').click();
  await phone.getButton('Check out').click();
  await phone.completeSignIn(createEmailAddress());
  await phone.getButton('Check out').click();
  await phone.getButton('Pay $144.16').click();
  await phone.getButton('View my tickets').waitFor();
}

export async function pinCar(phone: Phone): Promise<void> {
  await setPosition(phone, PARKING_SPACE);
  await openTab(phone, 'Map');
  await phone.getButton('Parking').last().click();
  await phone.getText('My car').click();
  await phone.page.getByRole('textbox', { name: 'Note' }).fill('By the light pole');
  await phone.getButton('Pin here').click();
  await expect(phone.getText('Near Lot A')).toBeVisible();
  await returnHome(phone, 2);
}

/** Scans the open ticket, again if the code's window ended between the screenshot and the scan. */
export async function passGate(phone: Phone, backend: Backend, eventId: string): Promise<void> {
  const gatePoiId = 'gate-paddock';
  await setPosition(phone, await findPoi(backend, gatePoiId));
  const gateApi = await backend.signIn('gate@example.com');
  await expect(async () => {
    const code = await readQrCode(phone.page);
    const { data } = await gateApi.post('/staff/scans', { code, eventId, gatePoiId });
    expect(data.result).toBe('admitted');
  }).toPass({ timeout: 60_000 });
}

/** Starts on a ticket. */
export async function walkToSeat(phone: Phone, backend: Backend): Promise<void> {
  await phone.getButton('Directions to seat').click();
  await expect(phone.getText(/ to Section\s114$/).first()).toBeVisible();
  await setPosition(phone, await findPoi(backend, 'section-114'));
  await expect(phone.page.getByTestId('turn-banner')).toContainText(/You’ve arrived.*Row \w/);
  await phone.getButton('End').click();
}

export async function reportSpill(phone: Phone): Promise<void> {
  await phone.getButton('Report').click();
  await expect(phone.page.getByRole('textbox', { name: 'Location' })).toHaveValue(/114/);
  await fillReport(phone, { description: 'A drink is spilled on the steps.' });
  await phone.getButton('Submit').click();
}

export async function walkToCar(phone: Phone): Promise<void> {
  await phone.getButton(/Find my car/).click();
  await expect(phone.getText('0.3 mi to your car')).toBeVisible();
  await expect(phone.getText('By the light pole')).toBeVisible();
  await setPosition(phone, PARKING_SPACE);
  await expect(phone.getText('You’ve arrived')).toBeVisible();
  await phone.getButton('End').click();
}
