import { createEmailAddress } from '../support/Backend';
import { test } from '../support/fixtures';
import { captureQueryStates, captureScreen, LONG_EVENT_NAME } from './capture';

test('guest profile', async ({ phone }) => {
  await phone.open('/profile');
  await phone.getButton('Sign in').waitFor();
  await captureScreen(phone, 'profile-signed-out');

  await phone.getButton('Licenses and credits').click();
  await captureScreen(phone, 'licenses');
  await phone.getText('Fluent Emoji').click();
  await captureScreen(phone, 'license');

  await phone.open('/profile/purchases');
  await phone.getButton('Sign in').waitFor();
  await captureScreen(phone, 'purchases-signed-out');

  await phone.open('/sign-in?error=failed');
  await phone.getButton('Continue with Google').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'sign-in-provider-failed');
});

test('profile', async ({ phone }) => {
  await phone.signIn('dana@example.com');
  await phone.open('/profile');
  await phone.getText('Dana Whitfield').waitFor();
  await captureScreen(phone, 'profile');

  await phone.getButton('Edit name').click();
  await phone.page.getByRole('textbox', { name: 'Name' }).fill('');
  await phone.getButton('Save').click();
  await captureScreen(phone, 'profile-name-invalid');
  await phone.getButton('Cancel').click();

  await phone.getButton('Sign out').click();
  await captureScreen(phone, 'sign-out');
  await phone.getButton('Stay signed in').click();

  await phone.getButton('Purchase history').click();
  await phone
    .getText(/Includes .* tax/)
    .first()
    .waitFor();
  await captureScreen(phone, 'purchases');
  await phone.getButton('Back').click();

  await phone.getButton('Delete account').click();
  await captureScreen(phone, 'delete-account');
  await phone.getButton('Delete my account').click();
  await captureScreen(phone, 'delete-account-confirm');
  await phone.getButton('Delete forever').click();
  await phone.getButton('View my tickets').waitFor();
  await captureScreen(phone, 'delete-account-refused');
  await phone.getButton('Close').click();
  await phone.goOffline();
  await captureScreen(phone, 'delete-account-offline');
});

test('purchase with a large refund', async ({ phone, backend }) => {
  const email = createEmailAddress();
  await backend.buyTickets(email, 'Twilight Stakes');
  const { data } = await (await backend.signIn(email)).get('/account/purchases');
  const refundedPurchase = {
    ...data.items[0],
    id: 'refunded',
    description: `${LONG_EVENT_NAME}: 8 × Turf Club 301`,
    state: 'refunded',
    refundReason: 'The event was cancelled.',
    taxCents: 599_976,
    totalCents: 10_599_576,
  };
  await phone.overrideResponse('/account/purchases', {
    ...data,
    items: [refundedPurchase, ...data.items],
  });
  await phone.signIn(email);
  await phone.open('/profile/purchases');
  await phone.getText('Refunded').waitFor();
  await captureScreen(phone, 'purchases-refunded');
});

test('new account', async ({ phone }) => {
  await phone.signIn(`alexandria.montgomery-${createEmailAddress()}`);
  await phone.open('/profile');
  await phone.getText('No name yet').waitFor();
  await captureScreen(phone, 'profile-new');

  await phone.getButton('Purchase history').click();
  await phone.getText('No purchases yet').waitFor();
  await captureScreen(phone, 'purchases-empty');

  await captureQueryStates(phone, {
    name: 'purchases',
    route: '/profile/purchases',
    apiPath: '/account/purchases',
  });
});
