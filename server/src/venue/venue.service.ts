import { gzipSync } from 'node:zlib';
import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import { SECOND_MS } from '../common/time.js';
import { Database } from '../database/database.js';
import { NotFoundProblem } from '../http/problem.js';
import type { VenueStatusResponse } from './venue.dto.js';
import { toVenueResponse } from './venue.mapper.js';
import { type Closures, VenueRepository } from './venue.repository.js';

/** The response body is large and the same for everyone, so it is serialized once. */
export interface SerializedVenue {
  version: string;
  json: Buffer;
  gzippedJson: Buffer;
}

@Injectable()
export class VenueService {
  // Every phone at the track polls these. Another process's change shows after at most the ttl.
  private readonly venueCache = new LRUCache<'venue', SerializedVenue>({
    max: 1,
    ttl: 10 * SECOND_MS,
    ignoreFetchAbort: true,
    fetchMethod: () => this.serializeVenue(),
  });
  private readonly closuresCache = new LRUCache<'closures', Closures>({
    max: 1,
    ttl: SECOND_MS,
    ignoreFetchAbort: true,
    fetchMethod: () => this.repository.getClosures(this.database),
  });

  constructor(
    private readonly database: Database,
    private readonly repository: VenueRepository,
  ) {}

  getSerializedVenue(): Promise<SerializedVenue> {
    return this.venueCache.forceFetch('venue');
  }

  async getStatus(): Promise<VenueStatusResponse> {
    const { version } = await this.getSerializedVenue();
    return { venueVersion: version, ...(await this.closuresCache.forceFetch('closures')) };
  }

  clearCache(): void {
    this.venueCache.clear();
    this.closuresCache.clear();
  }

  private async serializeVenue(): Promise<SerializedVenue> {
    // One snapshot, so that a concurrent import cannot pair old geometry with new landmarks.
    const venue = await this.database.transaction(
      async (transaction) => {
        const geometry = await this.repository.findGeometry(transaction);
        if (!geometry) throw new NotFoundProblem('Venue map');
        return toVenueResponse(geometry, await this.repository.listLandmarks(transaction));
      },
      { isolationLevel: 'repeatable read' },
    );
    const json = Buffer.from(JSON.stringify(venue));
    return { version: venue.version, json, gzippedJson: gzipSync(json) };
  }
}
