import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { promisify } from 'node:util';
import getPort from 'get-port';
import supertest from 'supertest';
import { createTemporaryDatabase } from '../../dev/local-database.js';
import { MailInbox, type ReceivedMail } from '../../dev/stand-ins/mail-inbox.js';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../src/common/time.js';

const SETUP_TIMEOUT_MS = 600_000;
const WAIT_OPTIONS = { timeout: 60_000, interval: 200 };
const ADMIN_EMAIL = 'owner@example.com';

const database = await createTemporaryDatabase();
const receivedMail: ReceivedMail[] = [];
const inbox = new MailInbox({
  smtpPort: await getPort(),
  webPort: await getPort(),
  onMail: (mail) => receivedMail.push(mail),
});
const port = await getPort();
const serverUrl = `http://127.0.0.1:${port}`;
const env = {
  PATH: process.env.PATH,
  NODE_ENV: 'production',
  DATABASE_URL: database.url,
  DATABASE_POOL_SIZE: '4',
  JOB_CONCURRENCY: '1',
  HOST: '127.0.0.1',
  PORT: String(port),
  PUBLIC_URL: serverUrl,
  SMTP_URL: inbox.smtpUrl,
  MAIL_FROM: 'tickets@example.com',
  AUTH_SECRET: randomUUID(),
  LOG_LEVEL: 'error',
};
const guest = supertest(serverUrl);

function runScript(name: string, ...scriptArguments: string[]) {
  return promisify(execFile)(
    'npm',
    ['run', '--no-update-notifier', name, '--', ...scriptArguments],
    { env },
  );
}

async function signIn(email: string) {
  const { challengeId } = (await guest.post('/auth/code').send({ email }).expect(200)).body;
  const mail = await vi.waitUntil(() => receivedMail.find(({ to }) => to === email), WAIT_OPTIONS);
  const { body } = await guest
    .post('/auth/verify')
    .send({ challengeId, code: mail.subject.split(' ')[0] })
    .expect(200);
  return supertest.agent(serverUrl).auth(body.token, { type: 'bearer' });
}

beforeAll(async () => {
  await inbox.start();
  await runScript('build');
  await runScript('grant:admin', ADMIN_EMAIL);
  await runScript('import:venue', 'dev/seed/larkspur-downs.geojson');

  const server = spawn(process.execPath, ['dist/main.js'], { env, stdio: 'inherit' });
  const exit = once(server, 'exit');
  await vi.waitFor(() => guest.get('/health/ready').expect(200), WAIT_OPTIONS);
  return async () => {
    server.kill();
    await exit;
    await inbox.stop();
    await database.drop();
  };
}, SETUP_TIMEOUT_MS);

it('shows a guest the event that the first admin creates', async () => {
  const admin = await signIn(ADMIN_EMAIL);
  const startsAt = addMilliseconds(new Date(), DAY_MS);

  const event = await admin
    .post('/staff/events')
    .set('Idempotency-Key', randomUUID())
    .send({
      name: 'Opening Day',
      gatesOpenAt: startsAt,
      startsAt,
      endsAt: addMilliseconds(startsAt, 6 * HOUR_MS),
      onSale: true,
    })
    .expect(201);
  await admin
    .post('/staff/ticket-types')
    .set('Idempotency-Key', randomUUID())
    .send({
      eventId: event.body.id,
      name: 'Infield',
      section: 'Infield',
      seatPoiId: 'section-infield',
      gatePoiId: 'gate-infield',
      priceCents: 2500,
      isStanding: true,
      capacity: 500,
    })
    .expect(201);

  expect((await guest.get('/events')).body.items).toMatchObject([
    { name: 'Opening Day', onSale: true, ticketTypes: [{ name: 'Infield', remaining: 500 }] },
  ]);
});

it('serves the back office page and its script', async () => {
  const page = await guest.get('/back-office').redirects(1).expect(200);
  const [, scriptPath] = /<script[^>]* src="([^"]+)"/.exec(page.text);

  const script = await guest.get(scriptPath).expect(200);

  expect(script.headers['content-type']).toMatch('javascript');
});

it('prints the usage when grant:admin gets no email address', async () => {
  await expect(runScript('grant:admin', 'owner')).rejects.toThrow('Usage: npm run grant:admin');
});
