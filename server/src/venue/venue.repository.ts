import { Injectable } from '@nestjs/common';
import { and, asc, eq, not, or } from 'drizzle-orm';
import type { Transaction } from '../database/database.js';
import { pois } from './pois.table.js';
import type { VenueStatusResponse } from './venue.dto.js';
import { type Landmark, landmarks, paths, type VenueGeometry, venueMaps } from './venue.table.js';

type Closures = Omit<VenueStatusResponse, 'venueVersion'>;

@Injectable()
export class VenueRepository {
  async findGeometry(transaction: Transaction): Promise<VenueGeometry | undefined> {
    const [venueMap] = await transaction.select().from(venueMaps);
    return venueMap?.geometry;
  }

  listLandmarks(transaction: Transaction): Promise<Landmark[]> {
    return transaction.select().from(landmarks).orderBy(asc(landmarks.order), asc(landmarks.poiId));
  }

  async getClosures(transaction: Transaction): Promise<Closures> {
    const unavailablePois = await transaction
      .select({ id: pois.id, open: pois.open, full: pois.full })
      .from(pois)
      .where(and(not(pois.isRetired), or(not(pois.open), eq(pois.full, true))))
      .orderBy(asc(pois.id));
    const closedPaths = await transaction
      .select({ id: paths.id })
      .from(paths)
      .where(not(paths.open))
      .orderBy(asc(paths.id));
    return {
      closedPoiIds: unavailablePois.filter((poi) => !poi.open).map((poi) => poi.id),
      fullPoiIds: unavailablePois.filter((poi) => poi.full).map((poi) => poi.id),
      closedPathIds: closedPaths.map((path) => path.id),
    };
  }
}
