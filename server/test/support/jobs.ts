import { Logger, runOnce } from 'graphile-worker';
import { vi } from 'vitest';
import { ConnectionPool } from '../../src/database/connection-pool.js';
import { WORKER_GROUPS } from '../../src/jobs/job-handler.decorator.js';
import { JobRegistry } from '../../src/jobs/job-registry.js';
import { app } from './test-server.js';

const silentLogger = new Logger(() => () => {});

/** Runs every queued job, also delayed and failed ones, and the undelayed jobs that they enqueue. */
export async function runJobs(): Promise<void> {
  const pgPool = app.get(ConnectionPool);
  await pgPool.query(`
    select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())
  `);
  const taskLists = WORKER_GROUPS.map((group) => app.get(JobRegistry).getTaskList(group));
  await runOnce({
    pgPool,
    taskList: Object.assign({}, ...taskLists),
    logger: silentLogger,
    noHandleSignals: true,
  });
  // runOnce returns before it has unlocked a failed job, and the next run would skip a locked one.
  const lockedJobsQuery = 'select id from graphile_worker.jobs where locked_at is not null';
  await vi.waitUntil(async () => (await pgPool.query(lockedJobsQuery)).rowCount === 0, {
    timeout: 20_000,
  });
}
