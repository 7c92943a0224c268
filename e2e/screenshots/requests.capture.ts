import { createEmailAddress } from '../support/Backend';
import { test } from '../support/fixtures';
import { fillReport } from '../support/requests';
import { captureQueryStates, captureScreen } from './capture';

test('report form', async ({ phone }) => {
  await phone.open('/requests');
  await phone.getButton('Sign in').waitFor();
  await captureScreen(phone, 'requests-signed-out');

  await phone.open('/requests/new');
  await phone.page.getByRole('radio', { name: 'Safety' }).click();
  await phone.getButton(/^Call /).waitFor();
  await captureScreen(phone, 'report-safety-signed-out');

  await phone.signIn(createEmailAddress());
  await phone.open('/requests');
  await phone.getText('No requests').waitFor();
  await captureScreen(phone, 'requests-empty');

  await phone.getButton('Report an issue').click();
  await captureScreen(phone, 'report');
  await phone.getButton('Submit').click();
  await captureScreen(phone, 'report-invalid');

  await phone.page.evaluate(() => localStorage.setItem('dev.cameraPermission', 'denied'));
  await phone.getButton('Take photo').click();
  await phone.getButton('Open Settings').waitFor();
  await captureScreen(phone, 'report-camera-denied');
  await phone.getButton('Close').click();

  await phone.getButton('Use my location').click();
  await fillReport(phone, { description: 'A jug of lemonade is all over the steps.' });
  await captureScreen(phone, 'report-filled');

  await phone.getButton('Back').click();
  await phone.getButton('Keep writing').waitFor();
  await captureScreen(phone, 'report-discard');
});

test('queued and answered requests', async ({ phone, backend }) => {
  await phone.signIn('dana@example.com');
  await phone.open('/requests');
  await phone.getText('Lost item').waitFor();
  await captureScreen(phone, 'requests');
  await phone.getText('Lost item').click();
  await captureScreen(phone, 'request-in-progress');
  await phone.getButton('Back').click();

  await phone.getButton('Report an issue').click();
  await phone.goOffline();
  await captureScreen(phone, 'report-offline');
  await fillReport(phone, {
    category: 'Accessibility',
    description: 'A picnic is blocking the ramp to the infield.',
  });
  await phone.getButton('Submit').click();
  await phone.getText('Waiting to send').waitFor();
  await captureScreen(phone, 'requests-waiting');
  await phone.getText('Waiting to send').click();
  await captureScreen(phone, 'request-waiting');
  await phone.getButton('Delete').click();
  await captureScreen(phone, 'request-delete');
  await phone.getButton('Keep it').click();

  const refusal = { title: 'Bad Request', status: 400, code: 'invalid_image', detail: '' };
  await phone.page.route(`${backend.addresses.apiUrl}/requests`, (route) =>
    route.request().method() === 'POST'
      ? route.fulfill({
          status: 400,
          json: refusal,
          headers: { 'Access-Control-Allow-Origin': '*' },
        })
      : route.fallback(),
  );
  await phone.goOnline();
  await phone.getText(/Open My requests/).waitFor();
  await phone.getText(/Open My requests/).waitFor({ state: 'hidden' });
  await captureScreen(phone, 'request-refused');

  await phone.page.unrouteAll();
  await phone.getButton('Edit and resend').click();
  await captureScreen(phone, 'report-edit');
  await phone.getButton('Submit').click();
  await phone.getButton(/Accessibility.*Open/).click();
  await phone.getText(/Staff replies will appear/).waitFor();
  await captureScreen(phone, 'request-open');

  await phone.open('/requests/unknown');
  await phone.getText(/can’t find that request/).waitFor();
  await captureScreen(phone, 'request-missing');
});

test('long request content', async ({ phone, backend }) => {
  const email = createEmailAddress();
  const { data: request } = await (
    await backend.signIn(email)
  ).postForm('/requests', {
    category: 'accessibility',
    locationText: 'Between the Thoroughbred Clubhouse Champagne Terrace and the elevators, Level 3',
    description:
      'The elevator is out of service and the ramp is blocked by a delivery cart. '.repeat(3),
  });
  const replies = [{ text: 'The cart is moved, and the elevator runs.', at: request.createdAt }];
  const items = [{ ...request, replies, status: 'resolved', resolvedAt: request.createdAt }];
  await phone.overrideResponse('/requests', { items, nextCursor: 'cursor-1' });
  await phone.signIn(email);
  await phone.open('/requests');
  await phone.getButton('Show older requests').waitFor();
  await captureScreen(phone, 'requests-long');
  await phone.getText('Resolved').click();
  await phone.getText('Messages').waitFor();
  await captureScreen(phone, 'request-resolved-long');
});

test('request states', async ({ phone }) => {
  await phone.signIn(createEmailAddress());
  await captureQueryStates(phone, {
    name: 'request',
    route: '/requests/unknown',
    apiPath: '/requests',
  });
});

test('requests states', async ({ phone }) => {
  await phone.signIn(createEmailAddress());
  await captureQueryStates(phone, { name: 'requests', route: '/requests', apiPath: '/requests' });
});
