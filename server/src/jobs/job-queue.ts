import { Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { SECOND_MS } from '../common/time.js';
import type { Transaction } from '../database/database.js';
import type { JobDefinition } from './job-handler.decorator.js';

interface JobOptions {
  delayMs?: number;
  /** A later job with the same key replaces this one while it waits. */
  key?: string;
}

@Injectable()
export class JobQueue {
  /** The job exists only if `transaction` commits. A payload holds ids, never personal data. */
  async enqueueJob(
    transaction: Transaction,
    job: JobDefinition,
    payload: Record<string, string | string[]>,
    { delayMs = 0, key }: JobOptions = {},
  ): Promise<void> {
    await transaction.execute(sql`
      select graphile_worker.add_job(
        ${job.name},
        ${JSON.stringify(payload)}::json,
        run_at => now() + make_interval(secs => ${delayMs / SECOND_MS}),
        job_key => ${key ?? null}
      )
    `);
  }
}
