import { createEmailAddress } from './support/Backend';
import { findRace } from './support/findRace';
import { expect, test } from './support/fixtures';
import { KITCHEN_EMAIL, placeOrder } from './support/food';
import { readQrCode } from './support/readQrCode';
import { showNewTicket } from './support/showNewTicket';

// In each test the app is open before the staff act, and is neither reloaded nor touched after.

/** Twice the app's 30-second poll of the venue status. */
const VENUE_STATUS_TIMEOUT_MS = 60_000;

test('the app shows a scratch made in the back office', async ({ backOffice, phone, backend }) => {
  const race = await findRace(backend, 'Nightcap Handicap');
  await phone.open(`/races/${race.id}`);
  await expect(phone.getButton(/Last Call Larry, morning line/)).toBeVisible();
  await backOffice.signIn('editor@example.com');
  await backOffice.open(`/races/${race.id}/show`);
  const entryRow = backOffice.page.getByRole('row', { name: 'Last Call Larry' });

  await entryRow.getByRole('button', { name: /^Scratch/ }).click();

  await expect(phone.getButton(/Last Call Larry, scratched/)).toBeVisible();
  await entryRow.getByRole('button', { name: /^Undo scratch/ }).click();
  await entryRow.getByRole('button', { name: /^Scratch/ }).waitFor();
});

test('the app shows an order marked ready in the back office', async ({
  backOffice,
  phone,
  backend,
}) => {
  const email = createEmailAddress();
  const order = await placeOrder(await backend.signIn(email), 'Chili dog');
  await phone.signIn(email);
  await phone.open(`/food/orders/${order.id}`);
  await expect(phone.getText('Placed')).toBeVisible();
  await expect(phone.getText('Ready')).toBeHidden();
  await backOffice.signIn(KITCHEN_EMAIL);
  await backOffice.open('/orders');
  const orderCard = backOffice.page.getByRole('article').filter({ hasText: order.pickupCode });

  await orderCard.getByRole('button', { name: 'Start' }).click();
  await orderCard.getByRole('button', { name: 'Mark ready' }).click();

  await expect(phone.getText('Ready')).toBeVisible();
});

test('the app shows a restroom closed in the back office', async ({ backOffice, phone }) => {
  const restroomName = 'Center Grandstand Restrooms';
  await phone.open('/map');
  await phone.getButton(/^Search/).click();
  await phone.page.getByRole('textbox', { name: 'Search' }).fill(restroomName);
  await phone.getButton(new RegExp(restroomName)).click();
  await expect(phone.getButton('Route')).toBeVisible();
  await expect(phone.getText('Closed')).toBeHidden();
  await backOffice.signIn('services@example.com');
  await backOffice.open('/pois');
  const statusToggle = backOffice.page.getByRole('group', { name: restroomName });

  await statusToggle.getByRole('button', { name: 'Closed' }).click();

  await expect(phone.getText('Closed')).toBeVisible({ timeout: VENUE_STATUS_TIMEOUT_MS });
  await statusToggle.getByRole('button', { name: 'Open' }).click();
  await statusToggle.getByRole('button', { name: 'Open', pressed: true }).waitFor();
});

test('the app shows a reply sent from the back office', async ({ backOffice, phone, backend }) => {
  const email = createEmailAddress();
  const visitorApi = await backend.signIn(email);
  const { data: request } = await visitorApi.postForm('/requests', {
    category: 'safety',
    description: 'The handrail by row F is loose.',
  });
  await phone.signIn(email);
  await phone.open(`/requests/${request.id}`);
  await expect(phone.getText(request.description)).toBeVisible();
  await backOffice.signIn('services@example.com');
  await backOffice.open('/requests');

  await backOffice.getButton(/The handrail by row F/).click();
  await backOffice.page.getByLabel('Reply to the visitor').fill('A carpenter is on the way.');
  await backOffice.getButton('Send reply').click();

  await expect(phone.getText('A carpenter is on the way.')).toBeVisible();
});

test('the app shows a ticket admitted at the gate', async ({ backOffice, phone, backend }) => {
  await showNewTicket(phone, backend);
  await backOffice.signIn('gate@example.com');
  await backOffice.openGate('Paddock Gate');

  // The code can rotate out between the screenshot and the scan.
  await expect(async () => {
    await backOffice.scanCode((await readQrCode(phone.page)) ?? '');
    await expect(backOffice.getText('Admitted')).toBeVisible({ timeout: 5000 });
  }).toPass();

  await expect(phone.getText(/Admitted/).first()).toBeVisible();
});
