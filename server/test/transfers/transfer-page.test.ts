import { describe, expect, it } from 'vitest';
import { cancelTransfer, createPendingTransfer, listTickets } from '../factories/transfers.js';
import { createEmailAddress } from '../factories/users.js';
import { createApi, guestApi } from '../support/api.js';
import { receiveMail } from '../support/mail.js';
import { startReplica } from '../support/test-server.js';

async function requestPageCode(transferId: string): Promise<string | undefined> {
  const { text } = await guestApi.post(`/accept/${transferId}/code`).type('form').expect(200);
  return /name="challengeId" value="([^"]+)"/.exec(text)?.[1];
}

async function receiveCode(address: string, mailCount: number): Promise<string | undefined> {
  const subjects = (await receiveMail(address, mailCount)).map(({ subject }) => subject);
  return /\d{6}/.exec(subjects.join())?.[0];
}

function submitCode(transferId: string, challengeId?: string, code?: string) {
  return guestApi.post(`/accept/${transferId}`).type('form').send({ challengeId, code });
}

describe('transfer web page', () => {
  it('links to the app scheme and omits the recipient address', async () => {
    const { recipient, transfer } = await createPendingTransfer();

    const { text } = await guestApi.get(`/accept/${transfer.id}`).expect('Content-Type', /html/);

    expect(text).toContain(`href="homestretch://transfers/${transfer.id}"`);
    expect(text).not.toContain(recipient.email);
  });

  it('escapes HTML in the note', async () => {
    const { transfer } = await createPendingTransfer({ note: '<b>Hello</b>' });

    const { text } = await guestApi.get(`/accept/${transfer.id}`);

    expect(text).toContain('&lt;b&gt;Hello&lt;/b&gt;');
  });

  it('shows "No longer available" after cancellation', async () => {
    const { sender, transfer } = await createPendingTransfer();
    await cancelTransfer(sender, transfer).expect(200);

    expect((await guestApi.get(`/accept/${transfer.id}`)).text).toContain('No longer available');
  });

  it('accepts with the code mailed to the invited address', async () => {
    const { recipient, transfer } = await createPendingTransfer();
    const challengeId = await requestPageCode(transfer.id);

    const response = await submitCode(
      transfer.id,
      challengeId,
      await receiveCode(recipient.email, 2),
    );

    expect(response.text).toContain('Transfer accepted');
    expect(await listTickets(recipient)).toMatchObject([{ state: 'active' }]);
  });

  it('repeats the form with the reason after an incorrect code', async () => {
    const { transfer } = await createPendingTransfer();

    const response = await submitCode(transfer.id, await requestPageCode(transfer.id), '0000000');

    expect(response.text).toContain('That code is not right.');
  });

  it('rejects a code that was mailed to another address', async () => {
    const { sender, transfer } = await createPendingTransfer();
    const email = createEmailAddress();
    const { body } = await guestApi.post('/auth/code').send({ email });

    const response = await submitCode(transfer.id, body.challengeId, await receiveCode(email, 1));

    expect(response.text).toContain('This was sent to another email address.');
    expect(await listTickets(sender)).toMatchObject([{ state: 'transfer_pending' }]);
  });
});

describe('/.well-known', () => {
  it('serves both association files from the settings', async () => {
    const replica = await startReplica({
      IOS_APP_ID: 'TEAM.com.example.app',
      ANDROID_PACKAGE_NAME: 'com.example.app',
      ANDROID_CERTIFICATE_FINGERPRINTS: 'AA:BB, CC:DD',
    });
    const api = createApi(undefined, replica);

    const apple = await api.get('/.well-known/apple-app-site-association');
    const android = await api.get('/.well-known/assetlinks.json');

    expect(apple.body.applinks.details).toEqual([
      { appIDs: ['TEAM.com.example.app'], components: [{ '/': '/accept/*' }] },
    ]);
    expect(android.body[0].target.sha256_cert_fingerprints).toEqual(['AA:BB', 'CC:DD']);
  });

  it('returns 404 without the settings', async () => {
    expect((await guestApi.get('/.well-known/assetlinks.json')).status).toBe(404);
  });
});
