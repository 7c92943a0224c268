import { createEmailAddress } from './support/Backend';
import { expect, test } from './support/fixtures';
import { readQrCode } from './support/readQrCode';

const TODAY_EVENT = 'Larkspur Derby Day';
const WINDOW_MS = 30_000;

/** Buys a ticket for today and syncs it from Home, without opening its detail screen. */
async function syncNewTicket({ phone, backend }) {
  const email = createEmailAddress();
  const [ticket] = await backend.buyTickets(email, TODAY_EVENT);
  await phone.signIn(email);
  await phone.waitUntilCached(ticket.id);
  return ticket;
}

async function readEntryCode(phone) {
  let code;
  await expect.poll(async () => (code = await readQrCode(phone.page))).toMatch(/^hs1\./);
  return code;
}

/** Reads the code again if its window ended between the screenshot and the scan. */
async function expectAdmission({ phone, backend }, ticket) {
  const gateApi = await backend.signIn('gate@example.com');
  await expect
    .poll(async () => scanCode(gateApi, await readEntryCode(phone), ticket))
    .toBe('admitted');
  return gateApi;
}

async function scanCode(gateApi, code, ticket) {
  const scan = { code, eventId: ticket.event.id, gatePoiId: 'gate-paddock' };
  return (await gateApi.post('/staff/scans', scan)).data.result;
}

test('acceptance 1: buying 2 of 5 tickets issues 2 active tickets and leaves 3', async ({
  phone,
  backend,
}) => {
  const event = await backend.findEvent('Bluegrass Turf Festival');
  await phone.open(`/events/${event.id}`);
  await phone.page.getByRole('radio', { name: /Only\s5\sleft/ }).click();
  await phone.getButton('Add one ticket').click();
  await phone.getButton('Check out').click();
  await phone.completeSignIn(createEmailAddress());

  await phone.getButton('Check out').click();
  await phone.getButton('Pay $402.80').click();
  await phone.getButton('View my tickets').click();

  await expect(phone.getText('Active')).toHaveCount(2);
  await phone.open(`/events/${event.id}`);
  await expect(
    phone.page.getByRole('radio', { name: /Turf Club 301.*Only\s3\sleft/ }),
  ).toBeVisible();
});

test('acceptance 2: the quantity stepper stops at 8', async ({ phone, backend }) => {
  await phone.open(`/events/${(await backend.findEvent('Twilight Stakes')).id}`);
  const addButton = phone.getButton('Add one ticket');
  for (let quantity = 1; quantity < 8; quantity += 1) await addButton.click();

  await addButton.click({ force: true });

  await expect(phone.getText('Total for 8 tickets')).toBeVisible();
  await expect(addButton).toBeDisabled();
});

test('acceptance 3: the entry code shows offline and changes every 30 seconds', async ({
  phone,
  backend,
}) => {
  const ticket = await syncNewTicket({ phone, backend });
  await phone.goOffline();
  await phone.page.clock.install();
  await phone.open(`/tickets/${ticket.id}`);
  const firstCode = await readEntryCode(phone);

  await phone.page.clock.fastForward(WINDOW_MS);

  await expect.poll(() => readEntryCode(phone)).not.toBe(firstCode);
});

test('the gate admits the screenshot of an offline phone once', async ({ phone, backend }) => {
  const ticket = await syncNewTicket({ phone, backend });
  await phone.goOffline();
  await phone.open(`/tickets/${ticket.id}`);

  const gateApi = await expectAdmission({ phone, backend }, ticket);

  expect(await scanCode(gateApi, await readEntryCode(phone), ticket)).toBe('already_admitted');
});

test('the gate admits a code from a phone whose clock is 5 minutes fast', async ({
  phone,
  backend,
}) => {
  await phone.page.addInitScript(() => {
    const getRealTime = Date.now;
    Date.now = () => getRealTime() + 5 * 60_000;
  });
  const ticket = await syncNewTicket({ phone, backend });
  await phone.goOffline();

  await phone.open(`/tickets/${ticket.id}`);

  await expectAdmission({ phone, backend }, ticket);
});

test('the gate refuses a screenshot from an earlier window', async ({ phone, backend }) => {
  const ticket = await syncNewTicket({ phone, backend });
  await phone.goOffline();
  await phone.page.clock.setFixedTime(Date.now() - 2 * WINDOW_MS);
  await phone.open(`/tickets/${ticket.id}`);
  const gateApi = await backend.signIn('gate@example.com');

  const result = await scanCode(gateApi, await readEntryCode(phone), ticket);

  expect(result).toBe('expired_code');
});

test('a scanned ticket shows Admitted and keeps its seat', async ({ phone, backend }) => {
  const ticket = await syncNewTicket({ phone, backend });
  await phone.open(`/tickets/${ticket.id}`);

  await expectAdmission({ phone, backend }, ticket);

  await expect(phone.getText('Admitted')).toBeVisible();
  await expect(phone.getButton('Directions to seat')).toBeVisible();
});
