import { createEmailAddress } from '../support/Backend';
import { test } from '../support/fixtures';
import { sendTransfer } from '../support/sendTransfer';
import { captureQueryStates, captureScreen } from './capture';

const NOTE = 'Happy birthday! Meet us by the paddock before the first race.';

test('send a transfer', async ({ backend, phone }) => {
  const senderEmail = createEmailAddress();
  const [ticket] = await backend.buyTickets(senderEmail, 'Twilight Stakes', 3);
  await phone.signIn(senderEmail);
  await phone.open(`/tickets/${ticket.id}`);
  await phone.page.getByRole('img', { name: 'Entry code' }).waitFor();
  await captureScreen(phone, 'transfer-ticket');

  await phone.getButton('Transfer').click();
  await phone.getButton('Review transfer').click();
  await captureScreen(phone, 'transfer-invalid');

  await phone.page
    .getByLabel('Recipient’s email')
    .fill('alexandria.montgomery-featherstonehaugh@example.com');
  await phone.page.getByRole('checkbox').nth(1).click();
  await phone.page.getByLabel('Note').fill(NOTE);
  await captureScreen(phone, 'transfer-form');

  await phone.getButton('Back').click();
  await captureScreen(phone, 'transfer-discard');
  await phone.getButton('Keep writing').click();
  await phone.getButton('Review transfer').click();
  await captureScreen(phone, 'transfer-confirm');

  await phone.getButton('Send').click();
  await phone.getButton('Share link').waitFor();
  await captureScreen(phone, 'transfer-sent');

  await phone.getButton('Back').click();
  await phone.getButton('Show link and QR code').waitFor();
  await captureScreen(phone, 'transfer-ticket-pending');

  await phone.open('/tickets');
  await phone.getText('Scan a transfer code').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'transfer-my-tickets');

  await phone.getButton(/^2 tickets to/).click();
  await phone.goOffline();
  await captureScreen(phone, 'transfer-sent-offline');
  await phone.goOnline();
  await phone.getButton('Cancel transfer').click();
  await captureScreen(phone, 'transfer-cancel');
  await phone.getButton('Yes, cancel it').click();
  await phone.getText('Transfer cancelled').waitFor();
  await captureScreen(phone, 'transfer-cancelled');
});

test('receive a transfer', async ({ backend, phone }) => {
  const recipientEmail = createEmailAddress();
  await backend.signIn(recipientEmail);
  const cancelled = await sendTransfer(backend, recipientEmail);
  await cancelled.senderApi.post(`/transfers/${cancelled.transfer.id}/cancel`, {});
  const { transfer, senderApi } = await sendTransfer(backend, recipientEmail, NOTE);
  await senderApi.patch('/account', { displayName: 'Morgan Ellis' });

  await phone.open(`/transfers/${cancelled.transfer.id}`);
  await phone.getText('No longer available').waitFor();
  await captureScreen(phone, 'accept-unavailable');

  await phone.open(`/transfers/${transfer.id}`);
  await phone.getButton('Sign in to accept').waitFor();
  await captureScreen(phone, 'accept-signed-out');

  await phone.getButton('Sign in to accept').click();
  await phone.completeSignIn('sam@example.com');
  await phone.getButton('Switch account').waitFor();
  await captureScreen(phone, 'accept-other-account');

  await phone.getButton('Switch account').click();
  await phone.completeSignIn(recipientEmail);
  await phone.open('/inbox');
  await phone.getText('Transfer cancelled').waitFor();
  await captureScreen(phone, 'inbox');

  await phone.getButton(/^2 tickets from Morgan/).click();
  await phone.getButton('Accept').waitFor();
  await captureScreen(phone, 'accept');
  await phone.getButton('Accept').click();
  await phone.getText('The tickets are yours').waitFor();
  await captureScreen(phone, 'accept-success');
});

test('closed transfers of the sender', async ({ backend, phone }) => {
  const { transfer, senderEmail } = await sendTransfer(backend, createEmailAddress());
  await phone.signIn(senderEmail);
  for (const state of ['accepted', 'expired']) {
    await phone.overrideResponse(`/transfers/${transfer.id}`, { ...transfer, state });
    await phone.open(`/transfers/${transfer.id}`);
    await phone.getText(`Transfer ${state}`).waitFor();
    await captureScreen(phone, `transfer-${state}`);
  }

  await phone.open('/tickets/transfer?ticketId=unknown');
  await phone.getText('This ticket can’t be sent').waitFor();
  await captureScreen(phone, 'transfer-refused');
});

test('inbox and scanner', async ({ phone }) => {
  await phone.open('/inbox');
  await phone.getButton('Sign in').waitFor();
  await captureScreen(phone, 'inbox-signed-out');

  await phone.signIn(createEmailAddress());
  await phone.open('/inbox');
  await phone.getText('Nothing here yet').waitFor();
  await captureScreen(phone, 'inbox-empty');

  await phone.getButton('Scan a transfer code').click();
  await captureScreen(phone, 'scan-primer');
  await phone.getButton('Continue').click();
  await phone.page.getByLabel('Text of the QR code').press('Enter');
  await captureScreen(phone, 'scan-unknown-code');

  await phone.page.evaluate(() => localStorage.setItem('dev.cameraError', 'true'));
  await phone.open('/transfers/scan');
  await phone.getText('The camera didn’t start').waitFor();
  await captureScreen(phone, 'scan-camera-failed');

  await phone.page.evaluate(() => {
    localStorage.setItem('dev.cameraPermission', 'denied');
    localStorage.setItem('dev.notificationPermission', 'denied');
  });
  await phone.open('/transfers/scan');
  await phone.getButton('Open Settings').waitFor();
  await captureScreen(phone, 'scan-denied');
  await phone.open('/inbox');
  await phone.getButton('Turn on').click();
  await captureScreen(phone, 'notifications-denied');
});

test('inbox and transfer states', async ({ phone }) => {
  await phone.signIn(createEmailAddress());
  await captureQueryStates(phone, { name: 'inbox', route: '/inbox', apiPath: '/notifications' });
  await phone.goOnline();
  await captureQueryStates(phone, {
    name: 'accept',
    route: '/transfers/1',
    apiPath: '/transfers/1',
  });
});
