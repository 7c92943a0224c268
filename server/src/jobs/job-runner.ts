import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import {
  type BeforeApplicationShutdown,
  Injectable,
  Logger,
  type OnApplicationBootstrap,
} from '@nestjs/common';
import { run, Logger as WorkerLogger } from 'graphile-worker';
import { redactError } from '../common/redact-error.js';
import { SECOND_MS } from '../common/time.js';
import { type Environment, InjectEnvironment } from '../config/environment.js';
import { ConnectionPool } from '../database/connection-pool.js';
import { JobRegistry } from './job-registry.js';

const RESTART_DELAY_MS = SECOND_MS;
const LOCK_CHECKS_PER_TIMEOUT = 4;

@Injectable()
export class JobRunner implements OnApplicationBootstrap, BeforeApplicationShutdown {
  private readonly logger = new Logger(JobRunner.name);
  private readonly shutdown = new AbortController();
  private readonly shutdownRequest = once(this.shutdown.signal, 'abort');
  private loops: Promise<void>[] = [];

  constructor(
    @InjectEnvironment() private readonly environment: Environment,
    private readonly registry: JobRegistry,
    private readonly pool: ConnectionPool,
  ) {}

  onApplicationBootstrap(): void {
    if (this.environment.JOB_CONCURRENCY === 0) return;
    const lockCheckIntervalMs = this.environment.JOB_LOCK_TIMEOUT_MS / LOCK_CHECKS_PER_TIMEOUT;
    this.loops = [
      this.repeatUntilShutdown(() => this.runWorkers(), RESTART_DELAY_MS),
      this.repeatUntilShutdown(() => this.unlockAbandonedJobs(), lockCheckIntervalMs),
    ];
  }

  /** Waits for the running jobs. */
  async beforeApplicationShutdown(): Promise<void> {
    this.shutdown.abort();
    await Promise.all(this.loops);
  }

  /** Returns at shutdown, or when the workers stop because they could not store a job's outcome. */
  private async runWorkers(): Promise<void> {
    const runner = await run({
      connectionString: this.environment.DATABASE_URL,
      concurrency: this.environment.JOB_CONCURRENCY,
      taskList: this.registry.getTaskList(),
      crontab: this.registry.getCrontab(),
      noHandleSignals: true,
      // Unbatched, a failure to store an outcome is an unhandled rejection, which ends the process.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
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
