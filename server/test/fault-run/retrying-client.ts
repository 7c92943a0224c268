import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import type { Response } from 'supertest';
import { createApi } from '../support/api.js';

const REQUEST_TIMEOUT_MS = 60_000;
const MAX_ATTEMPT_COUNT = 100;
const RECONNECT_DELAY_MS = 200;

/** A phone behind a round-robin load balancer, which repeats a request with its idempotency key. */
export class RetryingClient {
  readonly attemptCounts: Record<string, number> = {};
  private requestCount = 0;

  constructor(private readonly replicaUrls: string[]) {}

  /** Retries after a network error or a 503. Throws on a status outside `expectedStatuses`. */
  async post(path: string, token?: string, body?: object, expectedStatuses = [200, 201]) {
    const idempotencyKey = randomUUID();
    for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex += 1) {
      const url = this.replicaUrls[this.requestCount++ % this.replicaUrls.length];
      const response: Response | undefined = await createApi(token, url)
        .post(path)
        .set('Idempotency-Key', idempotencyKey)
        .timeout(REQUEST_TIMEOUT_MS)
        .send(body)
        .catch(() => undefined);
      const outcome = getOutcome(response);
      this.attemptCounts[outcome] = (this.attemptCounts[outcome] ?? 0) + 1;

      if (response && expectedStatuses.includes(response.status)) return response;
      const retryAfterSeconds = response?.status === 503 && Number(response.headers['retry-after']);
      if (response && !retryAfterSeconds) {
        throw new Error(`POST ${path} answered ${response.status}: ${response.text}`);
      }
      await delay(retryAfterSeconds ? retryAfterSeconds * 1000 : RECONNECT_DELAY_MS);
    }
    throw new Error(`POST ${path} failed ${MAX_ATTEMPT_COUNT} times`);
  }
}

function getOutcome(response: Response | undefined): string {
  if (!response) return 'network_error';
  return response.status < 400 ? 'success' : response.body.code;
}
