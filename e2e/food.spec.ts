import { createEmailAddress } from './support/Backend';
import type { BackOffice } from './support/BackOffice';
import { expect, test } from './support/fixtures';
import { GRILL_ID, KITCHEN_EMAIL, placeOrder } from './support/food';
import type { Phone } from './support/Phone';

const CHIME_FREQUENCIES_HZ = [784, 988, 1175];

async function openKitchen(backOffice: BackOffice) {
  await backOffice.signIn(KITCHEN_EMAIL);
  await backOffice.open('/orders');
  await backOffice.getText('Recently finished').waitFor();
}

function getOrderCard({ page }: BackOffice, pickupCode: string) {
  return page.getByRole('article').filter({ hasText: pickupCode });
}

async function openCart(phone: Phone, ...itemNames: string[]) {
  await phone.open('/food');
  await phone.getText('Paddock Grill').click();
  for (const name of itemNames) await phone.getButton(`Add one ${name}`).click();
  await phone.getButton(/^View cart/).click();
}

test('acceptance 9: a paid order is placed with a code, and shows Ready once staff set it', async ({
  phone,
  backOffice,
}) => {
  await openKitchen(backOffice);
  await phone.signIn(createEmailAddress());
  await openCart(phone, 'Chili dog', 'Sweet tea');

  await phone.getButton('Check out, $13.78').click();
  await phone.getButton('Pay $13.78').click();

  await expect(phone.getText('Placed')).toBeVisible();
  const card = getOrderCard(backOffice, await phone.getText(/^[A-Z\d]{4}$/).innerText());
  await card.getByRole('button', { name: 'Start' }).click();
  await card.getByRole('button', { name: 'Mark ready' }).click();
  await expect(phone.getText('Ready')).toBeVisible();
});

test('a guest cart survives sign-in at checkout', async ({ phone }) => {
  await openCart(phone, 'Chili dog');

  await phone.getButton('Check out, $9.01').click();
  await phone.completeSignIn(createEmailAddress());
  await phone.getButton('Check out, $9.01').click();
  await phone.getButton('Pay $9.01').click();

  await expect(phone.getText('Placed')).toBeVisible();
});

test('closing the stand under the pay sheet refunds the payment', async ({ phone, backOffice }) => {
  await openKitchen(backOffice);
  await phone.signIn(createEmailAddress());
  await openCart(phone, 'Chili dog');
  await phone.getButton('Check out, $9.01').click();
  await phone.getButton('Pay $9.01').waitFor();

  await backOffice.getText('Open').click();
  await backOffice.getText('Closed').waitFor();
  await phone.getButton('Pay $9.01').click();

  await expect.soft(phone.getText('We’re refunding $9.01')).toBeVisible();
  await backOffice.getText('Closed').click();
  await backOffice.getText('Open').waitFor();
});

test('the kitchen finds an order by code and undoes its hand-over', async ({
  backend,
  backOffice,
}) => {
  const { pickupCode } = await placeOrder(await backend.signIn(createEmailAddress()), 'Chili dog');
  await openKitchen(backOffice);
  const card = getOrderCard(backOffice, pickupCode);

  await backOffice.page.getByRole('searchbox').fill(pickupCode.toLowerCase());
  for (const name of ['Start', 'Mark ready', 'Hand over'])
    await card.getByRole('button', { name }).click();
  await card.getByText('Collected').waitFor();
  await card.getByRole('button', { name: 'Undo' }).click();

  await expect(card.getByRole('button', { name: 'Hand over' })).toBeVisible();
});

test('the kitchen chimes once, for an order placed while the board is open', async ({
  backend,
  backOffice,
}) => {
  const getPlayedFrequencies = await backOffice.recordSounds();
  const visitorApi = await backend.signIn(createEmailAddress());
  await placeOrder(visitorApi, 'Sweet tea');
  await openKitchen(backOffice);

  const { pickupCode } = await placeOrder(visitorApi, 'Chili dog');
  const card = getOrderCard(backOffice, pickupCode);
  await card.getByRole('button', { name: 'Start' }).click();
  await card.getByRole('button', { name: 'Undo' }).click();
  await card.getByRole('button', { name: 'Start' }).waitFor();

  expect(await getPlayedFrequencies()).toEqual(CHIME_FREQUENCIES_HZ);
});

test('a failed ID check refunds the order in the app', async ({ backend, backOffice, phone }) => {
  const email = createEmailAddress();
  const order = await placeOrder(await backend.signIn(email), 'Mint julep');
  await phone.signIn(email);
  await phone.open(`/food/orders/${order.id}`);
  await openKitchen(backOffice);

  await getOrderCard(backOffice, order.pickupCode).getByRole('button', { name: 'Refund' }).click();
  await backOffice.page.getByLabel('ID check failed').check();
  await backOffice.getButton('Refund $16.96').click();

  await expect(phone.getText(/could not confirm your age\. \$16\.96 was refunded/)).toBeVisible();
});

test('a menu item added in the back office appears in the app', async ({ backOffice, phone }) => {
  await backOffice.signIn(KITCHEN_EMAIL);
  await backOffice.open('/menu-items/create');
  await backOffice.page.getByLabel('Name').fill('<b>Corn dog</b>');
  await backOffice.page.getByLabel('Price before tax').fill('5.25');
  await backOffice.page.getByLabel('Category').fill('Specials');
  await backOffice.getButton('Save').click();
  await backOffice.getText('$5.25').waitFor();

  await phone.open(`/food/stands/${GRILL_ID}`);

  await expect(phone.getText('<b>Corn dog</b>')).toBeVisible();
});
