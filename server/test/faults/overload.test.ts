import getPort from 'get-port';
import { ConnectionPool } from '../../src/database/connection-pool.js';
import { createVisitor } from '../factories/users.js';
import { createApi } from '../support/api.js';
import { app, startReplica } from '../support/test-server.js';

const WAIT_OPTIONS = { timeout: 20_000 };

/** A replica with every connection taken and a full queue of 1 request. */
async function startSaturatedReplica() {
  const replica = await startReplica({ DATABASE_POOL_SIZE: '2', DATABASE_QUEUE_LIMIT: '1' });
  const api = createApi((await createVisitor()).token, replica);
  const pool = replica.get(ConnectionPool);
  const clients = [await pool.connect(), await pool.connect()];
  const queuedResponse = Promise.resolve(api.get('/tickets'));
  await vi.waitUntil(() => pool.waitingCount === 1, WAIT_OPTIONS);
  const releaseConnections = () => clients.splice(0).forEach((client) => client.release());
  onTestFinished(async () => {
    releaseConnections();
    await queuedResponse;
  });
  return { api, queuedResponse, releaseConnections };
}

it('answers 503 with Retry-After past DATABASE_QUEUE_LIMIT', async () => {
  const { api } = await startSaturatedReplica();

  const response = await api.get('/tickets');

  expect(response).toMatchObject({
    status: 503,
    headers: { 'retry-after': '2' },
    body: { code: 'server_busy' },
  });
});

it('answers the liveness probe past DATABASE_QUEUE_LIMIT', async () => {
  const { api } = await startSaturatedReplica();

  expect((await api.get('/health/live')).status).toBe(204);
});

it('serves queued and new requests once connections are free', async () => {
  const { api, queuedResponse, releaseConnections } = await startSaturatedReplica();

  releaseConnections();

  expect((await queuedResponse).status).toBe(200);
  expect((await api.get('/tickets')).status).toBe(200);
});

it('answers 503 with Retry-After when the wait for a connection times out', async () => {
  const replica = await startReplica({ DATABASE_POOL_SIZE: '2' });
  const pool = replica.get(ConnectionPool);
  const clients = [await pool.connect(), await pool.connect()];
  onTestFinished(() => clients.forEach((client) => client.release()));
  pool.options.connectionTimeoutMillis = 1;

  const response = await createApi('token', replica).get('/tickets');

  expect(response).toMatchObject({ status: 503, headers: { 'retry-after': '2' } });
});

it('answers 503 with Retry-After when the database refuses connections', async () => {
  const replica = await startReplica({ DATABASE_URL: `postgres://127.0.0.1:${await getPort()}/a` });

  const response = await createApi('token', replica).get('/tickets');

  expect(response).toMatchObject({ status: 503, headers: { 'retry-after': '2' } });
});

it('answers 503 and recovers when a connection drops inside a transaction', async () => {
  const api = createApi();
  const pool = app.get(ConnectionPool);
  const lockHolder = await pool.connect();
  await lockHolder.query('begin; lock table sign_in_challenges');
  const response = Promise.resolve(api.post('/auth/code').send({ email: 'sam@example.com' }));

  await vi.waitUntil(async () => {
    const { rowCount } = await pool.query(`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'
    `);
    return rowCount;
  }, WAIT_OPTIONS);
  lockHolder.release(true);

  expect((await response).status).toBe(503);
  await api.post('/auth/code').send({ email: 'sam@example.com' }).expect(200);
});
