import { Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { SECOND_MS } from '../common/time.js';
import type { Transaction } from '../database/database.js';
import { bindParameter, prepareStatement } from '../database/prepared-statement.js';
import type { JobDefinition } from './job-handler.decorator.js';

interface JobOptions {
  delayMs?: number;
  /** A later job with the same key replaces this one while it waits. */
  key?: string;
}

const addJob = prepareStatement('add_job', (transaction) =>
  transaction.select({ id: sql`id` }).from(sql`
    graphile_worker.add_job(
      ${bindParameter('name')},
      ${bindParameter('payload')}::json,
      run_at => now() + make_interval(secs => ${bindParameter('delaySeconds')}),
      priority => ${bindParameter('priority')},
      job_key => ${bindParameter('key')}
    )
  `),
);

@Injectable()
export class JobQueue {
  /** The job exists only if `transaction` commits. A payload holds ids, never personal data. */
  async enqueueJob(
    transaction: Transaction,
    job: JobDefinition,
    payload: Record<string, string | string[]>,
    { delayMs = 0, key }: JobOptions = {},
  ): Promise<void> {
    await addJob(transaction, {
      name: job.name,
      payload: JSON.stringify(payload),
      delaySeconds: delayMs / SECOND_MS,
      priority: job.priority ?? 0,
      key: key ?? null,
    });
  }
}
