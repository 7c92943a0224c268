import { createEmailAddress } from './support/Backend';
import { test as base, expect } from './support/fixtures';
import { TODAY_EVENT_NAME } from './support/showNewTicket';
import {
  buyTwoTickets,
  openGatesIn,
  openTab,
  passGate,
  pinCar,
  reportSpill,
  returnHome,
  walkToCar,
  walkToSeat,
} from './support/visit';

// Transfers close 2 hours before the gates open.
const HOURS_BEFORE_GATES = 3;

const test = base.extend<{ event: { id: string; openGates: () => Promise<void> } }>({
  event: async ({ backend }, use) => {
    const adminApi = await backend.signIn('admin@example.com');
    const { id } = await backend.findEvent(TODAY_EVENT_NAME);
    const { data: seededEvent } = await adminApi.get(`/staff/events/${id}`);
    await openGatesIn(adminApi, seededEvent, HOURS_BEFORE_GATES);
    await use({ id, openGates: () => openGatesIn(adminApi, seededEvent, 0) });
    await adminApi.put(`/staff/events/${id}`, seededEvent);
  },
});

test.describe.configure({ timeout: 360_000 });

test('a whole visit, navigated from Home', async ({ phone, secondPhone, backend, event }) => {
  await phone.open('/');

  await test.step('buy', async () => {
    await buyTwoTickets(phone);
    await phone.getButton('View my tickets').click();
    await expect(phone.getText('Active')).toHaveCount(2);
  });

  await test.step('transfer', async () => {
    const recipientEmail = createEmailAddress();
    await phone
      .getButton(/Section 114/)
      .last()
      .click();
    await phone.getButton('Transfer').click();
    await phone.page.getByLabel('Recipient’s email').fill(recipientEmail);
    await phone.getButton('Review transfer').click();
    await phone.getButton('Send').click();
    await phone.getButton('Share link').waitFor();

    await secondPhone.signIn(recipientEmail);
    await secondPhone.getButton(/1 ticket from/).click();
    await secondPhone.getButton('Accept').click();
    await secondPhone.getButton('View my tickets').click();

    await expect(secondPhone.getText('Active')).toHaveCount(1);
    await expect(phone.getText('Transfer accepted')).toBeVisible();
    await phone.getButton('View my tickets').click();
    await expect(phone.getText('Active')).toHaveCount(1);
  });

  await test.step('park', () => pinCar(phone));

  await test.step('enter', async () => {
    await event.openGates();
    const ticketsRow = phone.getButton(/My tickets.*1 in Section 114/);
    // A restart loads the new times only once the cached events and tickets are stale.
    await expect(async () => {
      await phone.open('/');
      await expect(phone.getButton(/Next race/)).toBeVisible({ timeout: 10_000 });
      await expect(ticketsRow).toBeVisible({ timeout: 10_000 });
    }).toPass();
    await ticketsRow.click();
    await passGate(phone, backend, event.id);
    await expect(phone.getText('Admitted')).toBeVisible();
  });

  await test.step('find the seat', async () => {
    await walkToSeat(phone, backend);
    await returnHome(phone, 1);
  });

  await test.step('order', async () => {
    await phone.getButton('Order').click();
    await phone.getText('Paddock Grill').click();
    await phone.getButton('Add one Chili dog').click();
    await phone.getButton(/^View cart/).click();
    await phone.getButton('Check out, $9.01').click();
    await phone.getButton('Pay $9.01').click();
    await expect(phone.getText('Placed')).toBeVisible();
    await phone.getButton('Not now').click();
    await returnHome(phone, 1);

    await phone.getButton(/Paddock Grill/).click();
    await phone.getButton('Route to stand').click();
    await expect(phone.getText(/ to Paddock Grill$/).first()).toBeVisible();
    await phone.getButton('End').click();
    await returnHome(phone, 1);
  });

  await test.step('read the card', async () => {
    await phone.getButton(/Next race/).click();
    await expect(phone.getButton(/^Number 1, /)).toBeVisible();
    await expect(phone.getButton('Wager on this race')).toBeVisible();
    await returnHome(phone, 1);
  });

  await test.step('report a spill', async () => {
    await reportSpill(phone);
    await expect(phone.getText('Open')).toBeVisible();
    await returnHome(phone, 1);
  });

  await test.step('find the car', () => walkToCar(phone));
});

test('a whole visit with the network cut after the purchase', async ({ phone, backend, event }) => {
  await phone.open('/');

  await test.step('buy, then restart offline', async () => {
    await buyTwoTickets(phone);
    await phone.goOffline();
    await phone.getButton('View my tickets').click();
    await expect(phone.getText('Active')).toHaveCount(2);
    await phone.waitUntilCached('purchasedAt');
    await phone.open('/');
  });

  await test.step('transfer is refused', async () => {
    await openTab(phone, 'Tickets');
    await phone
      .getButton(/Section 114/)
      .last()
      .click();
    await phone.getButton('Transfer').click();
    await expect(phone.getText('Transferring needs a connection')).toBeVisible();
    await returnHome(phone, 2);
  });

  await test.step('park', () => pinCar(phone));

  await test.step('enter and find the seat', async () => {
    await event.openGates();
    await openTab(phone, 'Tickets');
    await phone
      .getButton(/Section 114/)
      .first()
      .click();
    await passGate(phone, backend, event.id);
    await walkToSeat(phone, backend);
    await returnHome(phone, 1);
  });

  await test.step('ordering is refused', async () => {
    await phone.getButton('Order').click();
    await expect(phone.getText(/can’t reach the track/)).toBeVisible();
    await returnHome(phone, 1);
  });

  await test.step('read the card', async () => {
    await openTab(phone, 'Races');
    await phone.getText('Bluegrass Sprint').click();
    await expect(phone.getButton(/^Number 3, Pewter Poet, scratched/)).toBeVisible();
    await returnHome(phone, 1);
  });

  await test.step('report a spill', async () => {
    await reportSpill(phone);
    await expect(phone.getText('Waiting to send')).toBeVisible();
    await returnHome(phone, 1);
  });

  await test.step('find the car', () => walkToCar(phone));

  await test.step('reconnect', async () => {
    await phone.goOnline();
    await phone.getButton('Profile').click();
    await phone.getButton(/My requests/).click();
    await expect(phone.getText('Open')).toBeVisible();
  });
});
