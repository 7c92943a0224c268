import { readFile } from 'node:fs/promises';
import { Agent } from 'node:http';
import pg from 'pg';
import { createTemporaryDatabase } from '../../dev/local-database.js';
import { ConnectionPool } from '../../src/database/connection-pool.js';
import { createApi } from '../support/api.js';
import { PROCESS_WAIT_OPTIONS, spawnServer } from '../support/server-process.js';
import { app, startReplica } from '../support/test-server.js';

vi.setConfig({ testTimeout: 240_000 });

const REQUIRED_NAMES = ['DATABASE_URL', 'PUBLIC_URL', 'AUTH_SECRET', 'SMTP_URL', 'MAIL_FROM'];
const pool = app.get(ConnectionPool);

async function waitForBlockedSessions(client: pg.Pool | pg.Client, expectedCount: number) {
  await vi.waitUntil(async () => {
    const { rowCount } = await client.query(`
      select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
    `);
    return rowCount === expectedCount;
  }, PROCESS_WAIT_OPTIONS);
}

/** Sends a request on a keep-alive connection, and holds it in the database until it is released. */
async function startBlockedRequest(api: ReturnType<typeof createApi>) {
  const lockHolder = await pool.connect();
  await lockHolder.query('begin; lock table sign_in_challenges');
  const request = api.post('/auth/code').agent(new Agent({ keepAlive: true }));
  const response = Promise.resolve(request.send({ email: 'sam@example.com' }));
  await waitForBlockedSessions(pool, 1);
  return { response, releaseLock: () => lockHolder.release(true) };
}

it('exits with status 1 and names every missing setting', async () => {
  const server = await spawnServer(Object.fromEntries(REQUIRED_NAMES.map((name) => [name, ''])));
  onTestFinished(() => server.stop());

  const [exitCode] = await server.exit;

  expect(exitCode).toBe(1);
  for (const name of REQUIRED_NAMES) expect(server.getOutput()).toContain(`${name}: required`);
});

it('applies each migration once when 2 replicas start at once', async () => {
  const database = await createTemporaryDatabase();
  const client = new pg.Client({ connectionString: database.url });
  await client.connect();
  // Holding the migration lock until both replicas wait for it makes them race.
  await client.query(`select pg_advisory_lock(hashtext('migrations'))`);
  const variables = { DATABASE_URL: database.url };
  const servers = [await spawnServer(variables), await spawnServer(variables)];
  onTestFinished(async () => {
    await Promise.all([client.end(), ...servers.map((server) => server.stop())]);
    await database.drop();
  });
  await waitForBlockedSessions(client, 2);

  await client.query('select pg_advisory_unlock_all()');
  await Promise.all(servers.map((server) => server.waitUntilReady()));

  const journal = JSON.parse(await readFile('drizzle/meta/_journal.json', 'utf8'));
  const { rowCount } = await client.query('select from drizzle.__drizzle_migrations');
  expect(rowCount).toBe(journal.entries.length);
});

it('finishes an accepted request after SIGTERM, and then exits', async () => {
  const server = await spawnServer();
  onTestFinished(() => server.stop());
  await server.waitUntilReady();
  const api = createApi(undefined, server.url);
  const { response, releaseLock } = await startBlockedRequest(api);

  const exit = server.stop('SIGTERM');
  const expectRefusal = () => expect(api.get('/health/live')).rejects.toThrow('ECONNREFUSED');
  await vi.waitFor(expectRefusal, PROCESS_WAIT_OPTIONS);
  releaseLock();

  expect((await response).status).toBe(200);
  await exit;
});

// Fastify's keep-alive timeout of 72 s is above this test's timeout.
it('closes a keep-alive connection that is busy at shutdown', { timeout: 60_000 }, async () => {
  const replica = await startReplica();
  const { response, releaseLock } = await startBlockedRequest(createApi(undefined, replica));

  const closing = replica.close();
  await vi.waitUntil(() => !replica.getHttpServer().listening, PROCESS_WAIT_OPTIONS);
  releaseLock();

  expect((await response).status).toBe(200);
  await closing;
});
