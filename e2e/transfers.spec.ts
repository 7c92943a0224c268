import { createEmailAddress } from './support/Backend';
import { expect, test } from './support/fixtures';
import { readQrCode } from './support/readQrCode';
import { sendTransfer } from './support/sendTransfer';

test('acceptance 4: an accepted transfer moves the ticket to the recipient', async ({
  backend,
  phone,
  secondPhone,
}) => {
  const [senderEmail, recipientEmail] = [createEmailAddress(), createEmailAddress()];
  await backend.buyTickets(senderEmail, 'Twilight Stakes');
  await phone.signIn(senderEmail);
  await phone.open('/tickets');
  await phone.getButton(/Section 114/).click();

  await phone.getButton('Transfer').click();
  await phone.page.getByLabel('Recipient’s email').fill(recipientEmail);
  await phone.getButton('Review transfer').click();
  const mail = await backend.receiveMail(recipientEmail, /sent you 1 ticket/, () =>
    phone.getButton('Send').click(),
  );
  await expect(phone.getButton('Share link')).toBeVisible();
  await phone.getButton('Back').click();
  await expect(phone.getText('Transfer pending')).toBeVisible();

  await secondPhone.open(/\/accept\/\S+/.exec(mail.text)?.[0] ?? '');
  await secondPhone.getButton('Sign in to accept').click();
  await secondPhone.completeSignIn(recipientEmail);
  await secondPhone.getButton('Accept').click();
  await secondPhone.getButton('View my tickets').click();

  await expect(secondPhone.getText('Active')).toBeVisible();
  await secondPhone.getButton(/Section 114/).click();
  await expect(secondPhone.page.getByRole('img', { name: 'Entry code' })).toBeVisible();
  await phone.getButton('Back').click();
  await expect(phone.getText('No tickets yet – browse events')).toBeVisible();
  await expect(phone.getText('Twilight Stakes · Transferred')).toBeVisible();
});

test('acceptance 5: cancelling reactivates the ticket and disables the link', async ({
  backend,
  phone,
  secondPhone,
}) => {
  const { transfer, ticketIds, senderEmail } = await sendTransfer(backend, createEmailAddress());
  await phone.signIn(senderEmail);
  await phone.open(`/tickets/${ticketIds[0]}`);

  await phone.getButton('Cancel transfer').click();
  await phone.getButton('Yes, cancel it').click();

  await expect(phone.page.getByRole('img', { name: 'Entry code' })).toBeVisible();
  await phone.open('/tickets');
  await expect(phone.getText('Active')).toHaveCount(2);
  await secondPhone.open(`/accept/${transfer.id}`);
  await expect(secondPhone.getText('No longer available')).toBeVisible();
  await secondPhone.page.goto(transfer.url);
  await expect(secondPhone.getText('No longer available')).toBeVisible();
});

test('the QR code on the sender phone opens the transfer in the scanner', async ({
  backend,
  phone,
  secondPhone,
}) => {
  const recipientEmail = createEmailAddress();
  const { transfer, senderEmail } = await sendTransfer(backend, recipientEmail);
  await phone.signIn(senderEmail);
  await phone.open(`/transfers/${transfer.id}`);
  await expect.poll(() => readQrCode(phone.page)).toBe(transfer.url);

  await secondPhone.signIn(recipientEmail);
  await secondPhone.open('/transfers/scan');
  await secondPhone.getButton('Continue').click();
  await secondPhone.page.getByLabel('Text of the QR code').fill(transfer.url);
  await secondPhone.page.keyboard.press('Enter');
  await secondPhone.getButton('Accept').click();

  await expect(phone.getText('Transfer accepted')).toBeVisible();
});

test('a visitor under another address switches account and accepts', async ({ backend, phone }) => {
  const recipientEmail = createEmailAddress();
  const { transfer } = await sendTransfer(backend, recipientEmail);
  await phone.signIn(createEmailAddress());
  await phone.open(`/transfers/${transfer.id}`);

  await phone.getButton('Switch account').click();
  await phone.completeSignIn(recipientEmail);
  await phone.getButton('Accept').click();

  await expect(phone.getText('The tickets are yours')).toBeVisible();
});
