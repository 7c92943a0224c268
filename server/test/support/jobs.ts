import { Logger, runOnce } from 'graphile-worker';
import { ConnectionPool } from '../../src/database/connection-pool.js';
import { JobRegistry } from '../../src/jobs/job-registry.js';
import { app } from './test-server.js';

const silentLogger = new Logger(() => () => {});

/** Runs every queued job, also delayed and failed ones, and the undelayed jobs that they enqueue. */
export async function runJobs(): Promise<void> {
  const pgPool = app.get(ConnectionPool);
  await pgPool.query(`
    select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())
  `);
  await runOnce({
    pgPool,
    taskList: app.get(JobRegistry).getTaskList(),
    logger: silentLogger,
    noHandleSignals: true,
  });
}
