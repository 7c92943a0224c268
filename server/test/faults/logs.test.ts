import { ConnectionPool } from '../../src/database/connection-pool.js';
import { createEntryCode } from '../../src/tickets/entry-code.js';
import { createTicketType } from '../factories/events.js';
import { payPurchase, startCheckout } from '../factories/tickets.js';
import { listTickets, sendTickets } from '../factories/transfers.js';
import { createEmailAddress, createStaffMember } from '../factories/users.js';
import { createApi } from '../support/api.js';
import { PROCESS_WAIT_OPTIONS, spawnServer } from '../support/server-process.js';
import { app, clock, receivedMail } from '../support/test-server.js';

const pool = app.get(ConnectionPool);

/** Makes writes to `table` fail with a message that quotes the row's address, if it has one. */
async function failWrites(table: string) {
  await pool.query(`
    create or replace function fail_write() returns trigger language plpgsql as $$
    begin
      raise 'Refused %', to_jsonb(new) ->> 'email' using detail = to_jsonb(new)::text;
    end $$;
    create trigger fail_write before update on ${table} for each row execute function fail_write();
  `);
}

it('logs no token, sign-in code, entry secret or email address', { timeout: 240_000 }, async () => {
  clock.setTime(new Date());
  const server = await spawnServer({ LOG_LEVEL: 'debug' });
  onTestFinished(() => server.stop());
  await server.waitUntilReady();
  const guestApi = createApi(undefined, server.url);
  const admin = await createStaffMember('admin');
  const adminApi = createApi(admin.token, server.url);
  const ticketType = await createTicketType();
  const email = createEmailAddress();

  const { challengeId } = (await guestApi.post('/auth/code').send({ email }).expect(200)).body;
  const mail = await vi.waitUntil(() => receivedMail[0], PROCESS_WAIT_OPTIONS);
  const [code] = mail.subject.split(' ');
  const { token, user } = (await guestApi.post('/auth/verify').send({ challengeId, code })).body;
  const visitor = { ...user, api: createApi(token, server.url) };
  await payPurchase(visitor, (await startCheckout(visitor, ticketType, 2)).body.purchase.id);
  const tickets = await listTickets(visitor);
  const entryCode = createEntryCode(tickets[0], new Date());
  const { eventId, gatePoiId } = ticketType;
  await adminApi.post('/staff/scans').send({ code: entryCode, eventId, gatePoiId }).expect(201);
  await adminApi.get('/staff/tickets').query({ email, eventId }).expect(200);
  await guestApi.post('/auth/code').type('json').send(`{"email": ${email}}`).expect(400);
  await guestApi.get(`/events/${email}`).expect(400);
  await sendTickets(visitor, [tickets[1]]).expect(201);

  // Failed queries of a request and of a job, whose errors hold the row and the bound parameters.
  await failWrites('users');
  await visitor.api
    .patch('/account')
    .send({ displayName: email.slice(-30) })
    .expect(500);
  await failWrites('sign_in_challenges');
  await guestApi.post('/auth/code').send({ email }).expect(200);
  await vi.waitUntil(() => server.getOutput().includes('Failed task'), PROCESS_WAIT_OPTIONS);
  await server.stop('SIGTERM');

  const output = server.getOutput();
  expect(output).toContain('/auth/verify');
  expect(output).not.toMatch(/(@|%40)example\.com/);
  // A process id can have the 6 digits of a code.
  expect(output.replace(/"pid":\d+/g, '')).not.toMatch(new RegExp(`\\b${code}\\b`));
  const secrets = [token, admin.token, entryCode, ...tickets.map((ticket) => ticket.entrySecret)];
  expect(secrets.filter((secret) => output.includes(secret))).toEqual([]);
});
