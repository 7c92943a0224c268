import { describe, expect, it } from 'vitest';
import { createTickets } from '../factories/tickets.js';
import {
  acceptTransfer,
  cancelTransfer,
  createPendingTransfer,
  sendTickets,
} from '../factories/transfers.js';
import { createEmailAddress, createVisitor, type TestUser } from '../factories/users.js';
import { runJobs } from '../support/jobs.js';
import { receiveMail } from '../support/mail.js';
import { clock, standIns } from '../support/test-server.js';

async function listInboxTitles({ api }: TestUser): Promise<string[]> {
  const { body } = await api.get('/notifications').expect(200);
  return body.items.map(({ title }: { title: string }) => title);
}

describe('transfer invitation', () => {
  it('is one mail with the link for several tickets', async () => {
    const owner = await createVisitor({ displayName: 'Dana' });
    const toEmail = createEmailAddress();
    const { body } = await sendTickets(owner, await createTickets(2, { owner }), toEmail);

    expect(await receiveMail(toEmail)).toMatchObject([
      {
        subject: 'Dana sent you 2 tickets: Twilight Stakes',
        text: expect.stringContaining(`https://homestretch.example/accept/${body.id}`),
      },
    ]);
  });

  it('is pushed with the path of the transfer', async () => {
    const [owner, recipient] = [await createVisitor(), await createVisitor()];
    const token = 'ExponentPushToken[recipient]';
    await recipient.api.put('/notifications/push-token').send({ token }).expect(204);
    const { body } = await sendTickets(owner, await createTickets(1, { owner }), recipient.email);

    await runJobs();

    expect(standIns.pushService.findMessages(token)).toMatchObject([
      { data: { path: `/transfers/${body.id}` } },
    ]);
  });

  it('escapes HTML in the note and the sender name', async () => {
    const { recipient } = await createPendingTransfer({
      note: '<b>Hello</b>',
      senderName: '<i>Dana</i>',
    });

    const [mail] = await receiveMail(recipient.email);

    expect(mail?.html).toContain('&lt;b&gt;Hello&lt;/b&gt;');
    expect(mail?.html).not.toMatch(/<[bi]>/);
  });

  it('is delivered after an SMTP outage', async () => {
    await standIns.mailInbox.stop();
    const { recipient, transfer } = await createPendingTransfer();
    await runJobs();
    await standIns.mailInbox.start();

    expect(await receiveMail(recipient.email)).toHaveLength(1);
    expect((await acceptTransfer(recipient, transfer)).status).toBe(200);
  });
});

describe('transfer outcome', () => {
  it.each([
    { state: 'accepted', notifiedParties: ['sender'] },
    { state: 'cancelled', notifiedParties: ['recipient'] },
    { state: 'expired', notifiedParties: ['sender', 'recipient'] },
  ])('mails $state to both and notifies $notifiedParties', async ({ state, notifiedParties }) => {
    const { sender, recipient, transfer } = await createPendingTransfer();
    await receiveMail(recipient.email);

    if (state === 'accepted') await acceptTransfer(recipient, transfer).expect(200);
    if (state === 'cancelled') await cancelTransfer(sender, transfer).expect(200);
    if (state === 'expired') clock.setTime(transfer.expiresAt);

    for (const [party, user] of Object.entries({ sender, recipient })) {
      const subjects = (await receiveMail(user.email, 2)).map(({ subject }) => subject);
      const titles = await listInboxTitles(user);
      expect(subjects).toContain(`Transfer ${state}: Twilight Stakes`);
      expect(titles).toEqual(notifiedParties.includes(party) ? [`Transfer ${state}`] : []);
    }
  });
});
