import { DiscoveryService } from '@nestjs/core';

/** Each group has its own workers, so an SMTP outage delays no payment, and the reverse. */
export const WORKER_GROUPS = ['general', 'mail'] as const;

export type WorkerGroup = (typeof WORKER_GROUPS)[number];

export interface JobDefinition {
  name: string;
  /** A crontab expression in UTC, for a job that recurs without being enqueued. */
  schedule?: string;
  /** Defaults to general. */
  workerGroup?: WorkerGroup;
  /** Lower values run first. Defaults to 0. */
  priority?: number;
}

/** Marks the provider method that runs a job. A job can run twice, so the method is idempotent. */
export const JobHandler = DiscoveryService.createDecorator<JobDefinition>();
