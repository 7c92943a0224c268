import { Injectable } from '@nestjs/common';
import type { StaffList, StaffListQuery } from '../common/staff-list.js';
import { Database } from '../database/database.js';
import { ConflictProblem, NotFoundProblem } from '../http/problem.js';
import { MediaService } from '../media/media.service.js';
import { HorsesRepository } from './horses.repository.js';
import type { Horse } from './horses.table.js';
import { rethrowAsConflict } from './racing-constraints.js';
import type { HorseRequest } from './staff-racing.dto.js';

@Injectable()
export class StaffHorsesService {
  constructor(
    private readonly database: Database,
    private readonly repository: HorsesRepository,
    private readonly media: MediaService,
  ) {}

  listHorses(query: StaffListQuery): Promise<StaffList<Horse>> {
    return this.repository.findHorsePage(this.database, query);
  }

  async getHorse(horseId: string): Promise<Horse> {
    const horse = await this.repository.findHorse(this.database, horseId);
    if (!horse) throw new NotFoundProblem('Horse');
    return horse;
  }

  async createHorse(idempotencyKey: string, request: HorseRequest): Promise<Horse> {
    await this.media.assertMediaKind('photoId', request.photoId, 'image');
    return this.repository
      .insertHorse(this.database, { ...request, idempotencyKey })
      .catch(rethrowAsConflict);
  }

  async updateHorse(horseId: string, request: HorseRequest): Promise<Horse> {
    await this.media.assertMediaKind('photoId', request.photoId, 'image');
    await this.repository.updateHorse(this.database, horseId, request).catch(rethrowAsConflict);
    return this.getHorse(horseId);
  }

  async deleteHorse(horseId: string): Promise<void> {
    if ((await this.repository.countEntries(this.database, horseId)) > 0) {
      throw new ConflictProblem('horse_entered', 'This horse has race entries, so it is kept.');
    }
    await this.repository.deleteHorse(this.database, horseId).catch(rethrowAsConflict);
  }
}
