import { DiscoveryService } from '@nestjs/core';

export interface JobDefinition {
  name: string;
  /** A crontab expression in UTC, for a job that recurs without being enqueued. */
  schedule?: string;
}

/** Marks the provider method that runs a job. A job can run twice, so the method is idempotent. */
export const JobHandler = DiscoveryService.createDecorator<JobDefinition>();
