import { Injectable } from '@nestjs/common';
import { eq, lte } from 'drizzle-orm';
import type { Transaction } from '../database/database.js';
import { landmarks } from '../venue/venue.table.js';
import { type TourVisit, tourVisits } from './tour.table.js';

@Injectable()
export class TourRepository {
  async isLandmark(transaction: Transaction, poiId: string): Promise<boolean> {
    return (await transaction.$count(landmarks, eq(landmarks.poiId, poiId))) > 0;
  }

  listVisits(transaction: Transaction, userId: string): Promise<TourVisit[]> {
    return transaction.select().from(tourVisits).where(eq(tourVisits.userId, userId));
  }

  /** Leaves a visit with a later `changedAt` unchanged. */
  async saveVisit(transaction: Transaction, visit: TourVisit): Promise<void> {
    await transaction
      .insert(tourVisits)
      .values(visit)
      .onConflictDoUpdate({
        target: [tourVisits.userId, tourVisits.landmarkPoiId],
        set: visit,
        setWhere: lte(tourVisits.changedAt, visit.changedAt),
      });
  }
}
