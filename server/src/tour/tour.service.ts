import { Injectable } from '@nestjs/common';
import { parseChangeTime } from '../common/change-time.js';
import { Clock } from '../config/clock.js';
import { Database } from '../database/database.js';
import { NotFoundProblem } from '../http/problem.js';
import type { TourVisitChange, TourVisitListResponse } from './tour.dto.js';
import { TourRepository } from './tour.repository.js';

@Injectable()
export class TourService {
  constructor(
    private readonly database: Database,
    private readonly repository: TourRepository,
    private readonly clock: Clock,
  ) {}

  async listVisits(userId: string): Promise<TourVisitListResponse> {
    const visits = await this.repository.listVisits(this.database, userId);
    return {
      items: visits.map((visit) => ({ ...visit, changedAt: visit.changedAt.toISOString() })),
    };
  }

  async applyChange(
    userId: string,
    landmarkPoiId: string,
    change: TourVisitChange,
  ): Promise<TourVisitListResponse> {
    if (!(await this.repository.isLandmark(this.database, landmarkPoiId))) {
      throw new NotFoundProblem('Landmark');
    }
    await this.repository.saveVisit(this.database, {
      userId,
      landmarkPoiId,
      visited: change.visited,
      changedAt: parseChangeTime(change.changedAt, this.clock.getTime()),
    });
    return this.listVisits(userId);
  }
}
