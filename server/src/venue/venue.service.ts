import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';
import { NotFoundProblem } from '../http/problem.js';
import type { VenueResponse, VenueStatusResponse } from './venue.dto.js';
import { toVenueResponse } from './venue.mapper.js';
import { VenueRepository } from './venue.repository.js';

@Injectable()
export class VenueService {
  constructor(
    private readonly database: Database,
    private readonly repository: VenueRepository,
  ) {}

  getVenue(): Promise<VenueResponse> {
    // One snapshot, so that a concurrent import cannot pair old geometry with new landmarks.
    return this.database.transaction(
      async (transaction) => {
        const geometry = await this.repository.findGeometry(transaction);
        if (!geometry) throw new NotFoundProblem('Venue map');
        return toVenueResponse(geometry, await this.repository.listLandmarks(transaction));
      },
      { isolationLevel: 'repeatable read' },
    );
  }

  async getStatus(): Promise<VenueStatusResponse> {
    const { version } = await this.getVenue();
    return { venueVersion: version, ...(await this.repository.getClosures(this.database)) };
  }
}
