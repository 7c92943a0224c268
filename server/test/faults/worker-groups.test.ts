import { Mailer } from '../../src/mail/mailer.js';
import { createPendingCheckout } from '../factories/checkouts.js';
import { createTicket } from '../factories/tickets.js';
import { createEmailAddress } from '../factories/users.js';
import { guestApi } from '../support/api.js';
import { runJobs } from '../support/jobs.js';
import { app, startReplica } from '../support/test-server.js';

const WAIT_OPTIONS = { timeout: 40_000 };

function requestCode() {
  return guestApi.post('/auth/code').send({ email: createEmailAddress() }).expect(200);
}

it('sends a sign-in code ahead of an earlier receipt', async () => {
  const sendMail = vi.spyOn(app.get(Mailer), 'sendMail');
  await createTicket();
  await requestCode();

  await runJobs();

  const headings = sendMail.mock.calls.map(([message]) => message.heading);
  expect(headings).toEqual(['Your sign-in code', 'Thanks for your purchase']);
});

it('reconciles a payment while every mail worker waits for SMTP', async () => {
  const replica = await startReplica({ JOB_CONCURRENCY: '1' });
  const smtpResponse = new Promise<void>((resolve) => onTestFinished(() => resolve()));
  const sendMail = vi.spyOn(replica.get(Mailer), 'sendMail').mockReturnValue(smtpResponse);
  await requestCode();
  await vi.waitUntil(() => sendMail.mock.calls.length > 0, WAIT_OPTIONS);
  const { payment, cancel } = await createPendingCheckout();

  await cancel().expect(200);

  await vi.waitFor(() => expect(payment.status).toBe('cancelled'), WAIT_OPTIONS);
});
