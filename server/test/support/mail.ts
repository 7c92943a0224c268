import { vi } from 'vitest';
import type { ReceivedMail } from '../../dev/stand-ins/mail-inbox.js';
import { runJobs } from './jobs.js';
import { receivedMail } from './test-server.js';

/** Runs the queued jobs, and returns the mail to `address` once there are `minimumCount`. */
export async function receiveMail(address: string, minimumCount = 1): Promise<ReceivedMail[]> {
  await runJobs();
  const findMail = () => receivedMail.filter(({ to }) => to === address);
  await vi.waitUntil(() => findMail().length >= minimumCount, { timeout: 20_000 });
  return findMail();
}
