import { createEmailAddress } from '../support/Backend';
import { expect, test } from '../support/fixtures';
import { TODAY_EVENT_NAME } from '../support/showNewTicket';
import { captureScreen } from './capture';

const LISTS = [
  'events',
  'purchases',
  'pois',
  'paths',
  'landmarks',
  'members',
  'races',
  'horses',
  'articles',
  'menu-items',
];
const FORMS = ['events', 'members', 'races', 'horses', 'articles', 'menu-items'];

test('sign-in and landing', async ({ backOffice }) => {
  await backOffice.open('/login');
  await backOffice.getText('Staff sign-in').waitFor();
  await captureScreen(backOffice, 'sign-in');

  await backOffice.signIn('admin@example.com');
  await backOffice.getText('Change log').waitFor();
  await captureScreen(backOffice, 'landing');

  await backOffice.getButton('Open menu').click();
  await captureScreen(backOffice, 'menu');
});

test('gate', async ({ backOffice, backend }) => {
  const email = createEmailAddress();
  await backend.buyTickets(email, TODAY_EVENT_NAME, 2);
  await backOffice.signIn('gate@example.com');
  await backOffice.getButton('Main Gate').waitFor();
  await captureScreen(backOffice, 'gate-setup');

  await backOffice.openGate('Main Gate');
  await captureScreen(backOffice, 'gate-ready');

  await backOffice.getButton('Look up by email').click();
  await backOffice.page.getByLabel('Visitor’s email').fill(email);
  await backOffice.getButton('Find').click();
  await backOffice.getButton('Admit').first().click();
  await captureScreen(backOffice, 'gate-look-up');

  await backOffice.getButton('Admit').click();
  await backOffice.getButton('Done').click();
  await captureScreen(backOffice, 'gate-admit');

  await backOffice.scanCode('unknown');
  await expect(backOffice.scanResult).toContainText('Refused');
  await captureScreen(backOffice, 'gate-refused');

  await backOffice.page.route('**/staff/**', (route) => route.abort());
  await backOffice.scanCode('unknown');
  await backOffice.getText('Disconnected.').waitFor();
  await captureScreen(backOffice, 'gate-not-checked');
});

test('resources', async ({ backOffice, backend }) => {
  const { page } = backOffice;
  await backOffice.signIn('admin@example.com');
  for (const resource of LISTS) {
    await backOffice.open(`/${resource}`);
    await page.reload();
    await page.getByRole('cell').first().waitFor();
    await captureScreen(backOffice, resource);
  }
  for (const resource of FORMS) {
    await backOffice.open(`/${resource}/create`);
    await backOffice.getButton('Save').waitFor();
    await captureScreen(backOffice, `${resource}-create`);
  }

  await backOffice.open(`/events/${(await backend.findEvent(TODAY_EVENT_NAME)).id}/show`);
  await backOffice.getText('Grandstand 114').waitFor();
  await captureScreen(backOffice, 'event');
  await backOffice.getText('Grandstand 114').click();
  await captureScreen(backOffice, 'ticket-type');

  await backOffice.open('/purchases');
  await backOffice.getText('Paid').first().click();
  await backOffice.getButton('Refund').waitFor();
  await captureScreen(backOffice, 'purchase');
  await backOffice.getButton('Refund').click();
  await captureScreen(backOffice, 'purchase-refund');

  for (const path of ['settings', 'audit-entries', 'requests', 'orders', 'not-found']) {
    await backOffice.open(`/${path}`);
    await captureScreen(backOffice, path);
  }
});
