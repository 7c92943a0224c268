import { setTimeout as delay } from 'node:timers/promises';
import { ConnectionPool } from '../../src/database/connection-pool.js';
import { Mailer } from '../../src/mail/mailer.js';
import { createPendingCheckout } from '../factories/checkouts.js';
import { createTicket } from '../factories/tickets.js';
import { createEmailAddress } from '../factories/users.js';
import { guestApi } from '../support/api.js';
import { runJobs } from '../support/jobs.js';
import { app, startReplica } from '../support/test-server.js';

const WAIT_OPTIONS = { timeout: 40_000 };
const SLOW_SMTP_RESPONSE_MS = 1500;

afterEach(() => vi.restoreAllMocks());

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

it('sends a sign-in code in the first batch while SMTP is slow and receipts wait', async () => {
  const sendMail = vi
    .spyOn(Mailer.prototype, 'sendMail')
    .mockImplementation(() => delay(SLOW_SMTP_RESPONSE_MS));
  await Promise.all([createTicket(), createTicket(), createTicket()]);
  await requestCode();
  // Once PostgreSQL knows that the table is small, it returns a batch in storage order.
  await app.get(ConnectionPool).query('analyze graphile_worker._private_jobs');

  const replica = await startReplica({ JOB_CONCURRENCY: '1' });
  await vi.waitUntil(() => sendMail.mock.calls.length >= 4, WAIT_OPTIONS);
  await replica.close();

  const headings = sendMail.mock.calls.map(([message]) => message.heading);
  expect(headings.slice(0, 2)).toContain('Your sign-in code');
});

it('returns a fetched job that has not started to the database at shutdown', async () => {
  const pool = app.get(ConnectionPool);
  const countLockedJobs = async () =>
    (await pool.query('select from graphile_worker.jobs where locked_at is not null')).rowCount;
  let sendSmtpResponse = () => {};
  const smtpResponse = new Promise<void>((resolve) => (sendSmtpResponse = resolve));
  const sendMail = vi.spyOn(Mailer.prototype, 'sendMail').mockReturnValue(smtpResponse);
  await Promise.all([requestCode(), requestCode()]);
  const replica = await startReplica({ JOB_CONCURRENCY: '1' });
  await vi.waitUntil(() => sendMail.mock.calls.length > 0, WAIT_OPTIONS);
  expect(await countLockedJobs()).toBe(2);

  const closing = replica.close();
  await vi.waitUntil(async () => (await countLockedJobs()) === 1, { timeout: 10_000 });
  sendSmtpResponse();
  await closing;
  await runJobs();

  expect(sendMail).toHaveBeenCalledTimes(2);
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
