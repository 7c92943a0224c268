import { ConnectionPool } from '../../src/database/connection-pool.js';
import { createEmailAddress } from '../factories/users.js';
import { guestApi } from '../support/api.js';
import { app, receivedMail, startReplica } from '../support/test-server.js';

const WAIT_OPTIONS = { timeout: 40_000 };
const pool = app.get(ConnectionPool);

async function enqueueSignInMail() {
  const email = createEmailAddress();
  await guestApi.post('/auth/code').send({ email }).expect(200);
  return email;
}

async function enqueueLockedMail(workerId: string, lockAge: string) {
  const email = await enqueueSignInMail();
  await pool.query(
    `update graphile_worker._private_jobs set locked_by = $1, locked_at = now() - $2::interval
     where locked_at is null`,
    [workerId, lockAge],
  );
  return email;
}

function waitForMail(email: string) {
  return vi.waitUntil(() => receivedMail.find(({ to }) => to === email), WAIT_OPTIONS);
}

it('unlocks only the jobs that were locked longer than JOB_LOCK_TIMEOUT_MS', async () => {
  const abandonedEmail = await enqueueLockedMail('killed-worker', '11 minutes');
  await enqueueLockedMail('running-worker', '1 second');

  await startReplica({ JOB_CONCURRENCY: '1', JOB_LOCK_TIMEOUT_MS: '600000' });
  await waitForMail(abandonedEmail);

  const { rows } = await pool.query('select locked_by from graphile_worker.jobs');
  expect(rows).toContainEqual({ locked_by: 'running-worker' });
});

it('restarts the workers after a failure to store the outcome of a job', async () => {
  await startReplica({ JOB_CONCURRENCY: '1' });
  // The first 2 deletions of a finished job lose their connection, which can stop every runner.
  await pool.query(`
    create sequence deletion_count;
    create function drop_connection() returns trigger language plpgsql as $$
    begin
      if nextval('public.deletion_count') <= 2 then
        perform pg_terminate_backend(pg_backend_pid());
      end if;
      return old;
    end $$;
    create trigger drop_connection before delete on graphile_worker._private_jobs
      for each row execute function drop_connection();
  `);

  await vi.waitUntil(async () => {
    await waitForMail(await enqueueSignInMail());
    return (await pool.query('select from deletion_count where last_value > 2')).rowCount;
  }, WAIT_OPTIONS);

  expect(await waitForMail(await enqueueSignInMail())).toBeDefined();
});
