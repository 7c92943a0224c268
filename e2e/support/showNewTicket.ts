import { expect } from '@playwright/test';
import { type Backend, createEmailAddress } from './Backend';
import type { Phone } from './Phone';
import { readQrCode } from './readQrCode';

export const TODAY_EVENT_NAME = 'Larkspur Derby Day';

/** Buys a ticket for today as a new visitor, and leaves its entry code on the phone's screen. */
export async function showNewTicket(phone: Phone, backend: Backend): Promise<void> {
  const email = createEmailAddress();
  const [ticket] = await backend.buyTickets(email, TODAY_EVENT_NAME);
  await phone.signIn(email);
  await phone.open(`/tickets/${ticket.id}`);
  await expect.poll(() => readQrCode(phone.page)).toBeDefined();
}
