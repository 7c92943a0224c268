import { createEmailAddress } from '../support/Backend';
import { test } from '../support/fixtures';
import { captureQueryStates, captureScreen } from './capture';

test('sign in', async ({ phone }) => {
  const emailInput = phone.page.getByRole('textbox', { name: 'Email' });
  await phone.open('/sign-in');
  await emailInput.waitFor();
  await captureScreen(phone, 'sign-in');

  await emailInput.fill('dana@');
  await phone.getButton('Email me a code').click();
  await captureScreen(phone, 'sign-in-invalid');

  await emailInput.fill('alexandria.montgomery-featherstonehaugh@example.com');
  await phone.getButton('Email me a code').click();
  await phone.page.getByLabel('6-digit code').fill('123');
  await captureScreen(phone, 'sign-in-code');

  await phone.page.getByLabel('6-digit code').fill('123456');
  await phone.getText(/not right/).waitFor();
  await captureScreen(phone, 'sign-in-wrong-code');
});

test('events and checkout', async ({ phone }) => {
  await phone.signIn(createEmailAddress());
  await phone.open('/events');
  await phone.getText('Twilight Stakes').waitFor();
  await captureScreen(phone, 'events');

  await phone.getText('Twilight Stakes').click();
  await phone.getText('Grandstand 114').click();
  await captureScreen(phone, 'buy');

  await phone.getButton('Add one ticket').click();
  await phone.getButton('Check out').click();
  await phone.getText('Wallet').waitFor();
  await captureScreen(phone, 'pay-sheet');

  await phone.getButton('Simulate a declined card').click();
  await phone.getText(/didn’t go through/).waitFor();
  await captureScreen(phone, 'buy-declined');

  await phone.getButton('Check out').click();
  await phone.getButton(/^Pay /).click();
  await phone.getButton('View my tickets').waitFor();
  await captureScreen(phone, 'order-confirmation');
});

test('my tickets', async ({ phone }) => {
  await phone.open('/tickets');
  await phone.getButton('Sign in').waitFor();
  await captureScreen(phone, 'tickets-signed-out');

  await phone.signIn('dana@example.com');
  await phone.page.getByRole('tab', { name: 'Tickets' }).waitFor();
  await captureScreen(phone, 'home');
  await phone.page.getByRole('tab', { name: 'Tickets' }).click();
  await phone.getText('Twilight Stakes').waitFor();
  await captureScreen(phone, 'tickets');

  await phone
    .getButton(/Section 114/)
    .last()
    .click();
  await phone.page.getByRole('img', { name: 'Entry code' }).waitFor();
  await captureScreen(phone, 'ticket');

  await phone.getButton('Back').click();
  await phone.goOffline();
  await captureScreen(phone, 'tickets-offline');
});

test('events states', async ({ phone }) => {
  await captureQueryStates(phone, { name: 'events', route: '/events', apiPath: '/events' });
});
