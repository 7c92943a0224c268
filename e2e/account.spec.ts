import type { Page } from '@playwright/test';
import { createEmailAddress } from './support/Backend';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';

async function confirmDeletion(phone: Phone) {
  await phone.open('/profile');
  await phone.getButton('Delete account').click();
  await phone.getButton('Delete my account').click();
  await phone.getButton('Delete forever').click();
}

async function openProviderPage(phone: Phone, providerName: string, email: string): Promise<Page> {
  await phone.open('/profile');
  await phone.getButton('Sign in').click();
  const popupOpened = phone.page.waitForEvent('popup');
  await phone.getButton(`Continue with ${providerName}`).click();
  const providerPage = await popupOpened;
  await providerPage.getByLabel('Email').fill(email);
  await providerPage.getByLabel('Name').fill('Robin Vale');
  return providerPage;
}

test('acceptance 12: deletion is refused with a reason while a ticket is active', async ({
  phone,
  backend,
}) => {
  const email = createEmailAddress();
  await backend.buyTickets(email, 'Twilight Stakes');
  await phone.signIn(email);

  await confirmDeletion(phone);

  await expect(phone.getText(/You still have a ticket for Twilight Stakes/)).toBeVisible();
  await phone.getButton('View my tickets').click();
  await expect(phone.getButton(/Section 114/)).toBeVisible();
});

test('deletion erases the account on the server and the phone', async ({ phone, backend }) => {
  const email = createEmailAddress();
  const otherPhoneApi = await backend.signIn(email);
  await phone.signIn(email);

  await confirmDeletion(phone);

  await expect(phone.getText('Your account has been deleted')).toBeVisible();
  await expect(otherPhoneApi.get('/account')).rejects.toThrow('401');
  await expect
    .poll(() => phone.page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(email);
});

for (const providerName of ['Apple', 'Google']) {
  test(`sign-in with ${providerName} returns to the screen that asked for it`, async ({
    phone,
  }) => {
    const email = createEmailAddress();
    const providerPage = await openProviderPage(phone, providerName, email);

    await providerPage.getByRole('button', { name: 'Continue' }).click();

    await expect(phone.getText('Robin Vale')).toBeVisible();
    await expect(phone.getText(email)).toBeVisible();
  });
}

test('an unvouched address signs in after an email code', async ({ phone, backend }) => {
  const email = createEmailAddress();
  const providerPage = await openProviderPage(phone, 'Google', email);
  await providerPage.getByRole('checkbox').uncheck();
  const code = await backend.receiveSignInCode(email, () =>
    providerPage.getByRole('button', { name: 'Continue' }).click(),
  );

  await phone.page.getByLabel('6-digit code').fill(code);

  await expect(phone.getText('Robin Vale')).toBeVisible();
});
