import { Injectable } from '@nestjs/common';
import { DiscoveryService, MetadataScanner } from '@nestjs/core';
import type { TaskList } from 'graphile-worker';
import { redactError } from '../common/redact-error.js';
import { type JobDefinition, JobHandler, type WorkerGroup } from './job-handler.decorator.js';

interface RegisteredJob extends JobDefinition {
  handle: (payload: unknown) => Promise<void>;
}

/** Collects the @JobHandler methods of all providers. */
@Injectable()
export class JobRegistry {
  constructor(
    private readonly discovery: DiscoveryService,
    private readonly scanner: MetadataScanner,
  ) {}

  getTaskList(group: WorkerGroup): TaskList {
    const tasks = this.findJobs(group).map((job) => [
      job.name,
      // graphile-worker logs and stores the error message.
      (payload: unknown) =>
        job.handle(payload).catch((error) => Promise.reject(redactError(error))),
    ]);
    return Object.fromEntries(tasks);
  }

  getCrontab(group: WorkerGroup): string {
    const recurringJobs = this.findJobs(group).filter((job) => job.schedule);
    return recurringJobs.map((job) => `${job.schedule} ${job.name}`).join('\n');
  }

  private findJobs(group: WorkerGroup): RegisteredJob[] {
    const providers = this.discovery.getProviders().filter(({ instance }) => instance);
    return providers.flatMap((provider) =>
      this.scanner.getAllMethodNames(Object.getPrototypeOf(provider.instance)).flatMap((name) => {
        const definition = this.discovery.getMetadataByDecorator(JobHandler, provider, name);
        if (!definition || (definition.workerGroup ?? 'general') !== group) return [];
        return { ...definition, handle: (payload: unknown) => provider.instance[name](payload) };
      }),
    );
  }
}
