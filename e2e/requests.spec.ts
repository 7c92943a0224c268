import { createEmailAddress } from './support/Backend';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { fillReport } from './support/requests';

async function openReportForm(phone: Phone, email = createEmailAddress()) {
  await phone.signIn(email);
  await phone.open('/requests/new');
  await phone.getButton('Submit').waitFor();
}

test('acceptance 11: a request submitted offline waits to send, and is open after reconnect', async ({
  phone,
}) => {
  await openReportForm(phone);
  await phone.goOffline();

  await fillReport(phone, { description: 'A drink is spilled on the steps.' });
  await phone.getButton('Submit').click();
  await expect(phone.getText('Waiting to send')).toBeVisible();

  await phone.goOnline();
  await expect(phone.getText('Open')).toBeVisible();
  await expect(phone.getText('Waiting to send')).toBeHidden();
});

test('stores one request with its photo after a lost response and a restart', async ({
  phone,
  backend,
}) => {
  const email = createEmailAddress();
  const visitorApi = await backend.signIn(email);
  const listRequests = async () => (await visitorApi.get('/requests')).data.items;
  await openReportForm(phone, email);
  const session = await phone.page.context().newCDPSession(phone.page);
  // Pausing at the response stage lets the upload reach the server first.
  await session.send('Fetch.enable', {
    patterns: [{ urlPattern: `${backend.addresses.apiUrl}/requests`, requestStage: 'Response' }],
  });
  session.on('Fetch.requestPaused', ({ requestId, request }) => {
    if (request.method === 'OPTIONS') void session.send('Fetch.continueRequest', { requestId });
  });
  await fillReport(phone, { description: 'A drink is spilled on the steps.' });
  await phone.getButton('Submit').click();
  await expect.poll(listRequests).toHaveLength(1);
  await expect(phone.getText('Waiting to send')).toBeVisible();

  await phone.open('/');
  await session.detach();

  await expect
    .poll(() => phone.page.evaluate(() => localStorage.getItem('requestQueue')))
    .not.toContain('spilled');
  expect(await listRequests()).toMatchObject([{ photoUrl: expect.any(String) }]);
});

test('sends a description of 500 code points with emoji and line breaks unchanged', async ({
  phone,
  backend,
}) => {
  const email = createEmailAddress();
  const description = `${'🐎\n'.repeat(249)}ab`;
  await openReportForm(phone, email);

  await fillReport(phone, { description });
  await expect(phone.getText('500 / 500')).toBeVisible();
  await phone.getButton('Submit').click();

  await expect(phone.getText('Open')).toBeVisible();
  const { data } = await (await backend.signIn(email)).get('/requests');
  expect(data.items[0].description).toBe(description);
});

test('shows a back office reply and resolution in the open request', async ({
  phone,
  backOffice,
}) => {
  const email = createEmailAddress();
  await openReportForm(phone, email);
  await fillReport(phone, {
    category: 'Safety',
    description: 'The railing by the paddock is loose.',
  });
  await phone.getButton('Submit').click();
  await phone.getText('Open').click();

  await backOffice.signIn('services@example.com');
  await backOffice.open('/requests');
  await backOffice.getButton(/The railing by the paddock/).click();
  await expect(backOffice.page.getByAltText('Visitor’s photo')).toBeVisible();
  await backOffice.page.getByLabel('Reply to the visitor').fill('A carpenter is on the way.');
  await backOffice.getButton('Send reply').click();
  await expect(phone.getText('A carpenter is on the way.')).toBeVisible();
  await expect(phone.getText('In progress')).toBeVisible();

  await backOffice.getButton('Resolve').click();
  await expect(phone.getText('Resolved')).toBeVisible();
});
