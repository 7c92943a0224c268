import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import {
  type BeforeApplicationShutdown,
  Injectable,
  Logger,
  type OnApplicationBootstrap,
} from '@nestjs/common';
import { parseCrontab, run, Logger as WorkerLogger } from 'graphile-worker';
import { redactError } from '../common/redact-error.js';
import { SECOND_MS } from '../common/time.js';
import { type Environment, InjectEnvironment } from '../config/environment.js';
import { ConnectionPool } from '../database/connection-pool.js';
import { WORKER_GROUPS, type WorkerGroup } from './job-handler.decorator.js';
import { JobRegistry } from './job-registry.js';

const RESTART_DELAY_MS = SECOND_MS;
const REFETCH_DELAY_MS = 50;
// A job that is enqueued during the refetch delay waits for the next new job or the next poll.
const POLL_INTERVAL_MS = 500;
// A batch is not in priority order, and a job that outlasts the TTL goes back to the database. With
// a TTL below a job's duration, a sign-in code would be returned until all receipts were sent.
const LOCAL_QUEUE_TTLS_PER_LOCK_TIMEOUT = 4;
const LOCK_CHECKS_PER_TIMEOUT = 4;

@Injectable()
export class JobRunner implements OnApplicationBootstrap, BeforeApplicationShutdown {
  private readonly logger = new Logger(JobRunner.name);
  private readonly shutdown = new AbortController();
  private readonly shutdownRequest = once(this.shutdown.signal, 'abort');
  private readonly pool: ConnectionPool;
  private loops: Promise<void>[] = [];

  constructor(
    @InjectEnvironment() private readonly environment: Environment,
    private readonly registry: JobRegistry,
  ) {
    // Each group keeps 1 connection to listen for new jobs. The handlers use the requests' pool.
    const DATABASE_POOL_SIZE = environment.JOB_CONCURRENCY + WORKER_GROUPS.length;
    this.pool = new ConnectionPool({ ...environment, DATABASE_POOL_SIZE });
  }

  onApplicationBootstrap(): void {
    if (this.environment.JOB_CONCURRENCY === 0) return;
    const lockCheckIntervalMs = this.environment.JOB_LOCK_TIMEOUT_MS / LOCK_CHECKS_PER_TIMEOUT;
    this.loops = [
      ...WORKER_GROUPS.map((group) =>
        this.repeatUntilShutdown(() => this.runWorkers(group), RESTART_DELAY_MS),
      ),
      this.repeatUntilShutdown(() => this.unlockAbandonedJobs(), lockCheckIntervalMs),
    ];
  }

  /** Waits for the running jobs. */
  async beforeApplicationShutdown(): Promise<void> {
    this.shutdown.abort();
    await Promise.all(this.loops);
    await this.pool.end();
  }

  /** Returns at shutdown, or when the workers stop because they could not store a job's outcome. */
  private async runWorkers(group: WorkerGroup): Promise<void> {
    const runner = await run({
      pgPool: this.pool,
      concurrency: this.environment.JOB_CONCURRENCY,
      taskList: this.registry.getTaskList(group),
      parsedCronItems: parseCrontab(this.registry.getCrontab(group)),
      pollInterval: POLL_INTERVAL_MS,
      noHandleSignals: true,
      preset: {
        worker: {
          // Unbatched, a failure to store an outcome is an unhandled rejection, which ends the process.
          completeJobBatchDelay: 0,
          failJobBatchDelay: 0,
          // Without refetchDelay, each new job makes every group query the queue, even if not yet due.
          localQueue: {
            size: this.environment.JOB_CONCURRENCY + 1,
            ttl: this.environment.JOB_LOCK_TIMEOUT_MS / LOCAL_QUEUE_TTLS_PER_LOCK_TIMEOUT,
            refetchDelay: { durationMs: REFETCH_DELAY_MS, maxAbortThreshold: Infinity },
          },
        },
      },
      logger: new WorkerLogger(() => (level, message) => {
        if (level === 'error' || level === 'warning') this.logger.warn(message);
      }),
    });
    await Promise.race([runner.promise, this.shutdownRequest.then(() => runner.stop())]);
  }

  /** graphile-worker itself leaves the jobs of a killed worker locked for 4 hours. */
  private async unlockAbandonedJobs(): Promise<void> {
    await this.pool.query(
      `select graphile_worker.force_unlock_workers(array(
         select locked_by from graphile_worker.jobs
         where locked_at < now() - make_interval(secs => $1)
       ))`,
      [this.environment.JOB_LOCK_TIMEOUT_MS / SECOND_MS],
    );
  }

  private async repeatUntilShutdown(task: () => Promise<void>, delayMs: number): Promise<void> {
    const { signal } = this.shutdown;
    while (!signal.aborted) {
      await task().catch((error: unknown) => this.logger.warn(redactError(error).message));
      // The delay rejects only when `signal` aborts, which also ends the loop.
      await delay(delayMs, undefined, { signal }).catch(() => undefined);
    }
  }
}
