import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import { SECOND_MS } from '../common/time.js';
import { Clock } from '../config/clock.js';

const MAX_ENTRY_COUNT = 500;

export interface SerializedResponse {
  version: string;
  json: Buffer;
  gzippedJson: Buffer;
}

/** Keeps each response until the clock's next full second, which bounds its staleness. */
@Injectable()
export class ResponseCache {
  // Entries are promises, so that concurrent requests share one read.
  private readonly responses = new LRUCache<string, Promise<SerializedResponse>>({
    max: MAX_ENTRY_COUNT,
  });
  private cachedSecond = 0;

  constructor(private readonly clock: Clock) {}

  getResponse(
    key: string,
    createResponse: () => Promise<SerializedResponse>,
  ): Promise<SerializedResponse> {
    const currentSecond = Math.floor(this.clock.getTime().getTime() / SECOND_MS);
    if (currentSecond !== this.cachedSecond) this.clearResponses();
    this.cachedSecond = currentSecond;

    const cachedResponse = this.responses.get(key);
    if (cachedResponse) return cachedResponse;
    const response = createResponse();
    this.responses.set(key, response);
    // The caller receives the error. It is not cached, so the next request tries again.
    response.catch(() => this.responses.delete(key));
    return response;
  }

  clearResponses(): void {
    this.responses.clear();
  }
}
