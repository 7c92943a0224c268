import {
  type BeforeApplicationShutdown,
  Injectable,
  Logger,
  type OnApplicationBootstrap,
} from '@nestjs/common';
import { run, type Runner, Logger as WorkerLogger } from 'graphile-worker';
import { type Environment, InjectEnvironment } from '../config/environment.js';
import { JobRegistry } from './job-registry.js';

@Injectable()
export class JobRunner implements OnApplicationBootstrap, BeforeApplicationShutdown {
  private readonly logger = new Logger(JobRunner.name);
  private runner?: Runner;

  constructor(
    @InjectEnvironment() private readonly environment: Environment,
    private readonly registry: JobRegistry,
  ) {}

  async onApplicationBootstrap(): Promise<void> {
    if (this.environment.JOB_CONCURRENCY === 0) return;
    this.runner = await run({
      connectionString: this.environment.DATABASE_URL,
      concurrency: this.environment.JOB_CONCURRENCY,
      taskList: this.registry.getTaskList(),
      crontab: this.registry.getCrontab(),
      noHandleSignals: true,
      logger: new WorkerLogger(() => (level, message) => {
        if (level === 'error' || level === 'warning') this.logger.warn(message);
      }),
    });
  }

  async beforeApplicationShutdown(): Promise<void> {
    await this.runner?.stop();
  }
}
