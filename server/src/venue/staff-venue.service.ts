import { Injectable } from '@nestjs/common';
import type { StaffList, StaffListQuery } from '../common/staff-list.js';
import { Database } from '../database/database.js';
import { InvalidRequestProblem, NotFoundProblem } from '../http/problem.js';
import { MediaService } from '../media/media.service.js';
import type { Poi } from './pois.table.js';
import type {
  StaffLandmark,
  StaffLandmarkUpdate,
  StaffPathQuery,
  StaffPathUpdate,
  StaffPoiQuery,
  StaffPoiUpdate,
} from './staff-venue.dto.js';
import { StaffVenueRepository } from './staff-venue.repository.js';
import type { Path } from './venue.table.js';

@Injectable()
export class StaffVenueService {
  constructor(
    private readonly database: Database,
    private readonly repository: StaffVenueRepository,
    private readonly media: MediaService,
  ) {}

  listPois(query: StaffPoiQuery): Promise<StaffList<Poi>> {
    return this.repository.listPois(this.database, query);
  }

  async getPoi(poiId: string): Promise<Poi> {
    const poi = await this.repository.findPoi(this.database, poiId);
    if (!poi) throw new NotFoundProblem('POI');
    return poi;
  }

  async updatePoi(poiId: string, update: StaffPoiUpdate): Promise<Poi> {
    const { type } = await this.getPoi(poiId);
    if (update.full && type !== 'parking') {
      throw new InvalidRequestProblem(`full: applies to type "parking", not "${type}"`);
    }
    await this.repository.updatePoi(this.database, poiId, update);
    return this.getPoi(poiId);
  }

  listPaths(query: StaffPathQuery): Promise<StaffList<Path>> {
    return this.repository.listPaths(this.database, query);
  }

  async getPath(pathId: string): Promise<Path> {
    const path = await this.repository.findPath(this.database, pathId);
    if (!path) throw new NotFoundProblem('Path');
    return path;
  }

  async updatePath(pathId: string, update: StaffPathUpdate): Promise<Path> {
    await this.repository.updatePath(this.database, pathId, update);
    return this.getPath(pathId);
  }

  listLandmarks(query: StaffListQuery): Promise<StaffList<StaffLandmark>> {
    return this.repository.listLandmarks(this.database, query);
  }

  async getLandmark(poiId: string): Promise<StaffLandmark> {
    const landmark = await this.repository.findLandmark(this.database, poiId);
    if (!landmark) throw new NotFoundProblem('Landmark');
    return landmark;
  }

  async updateLandmark(poiId: string, update: StaffLandmarkUpdate): Promise<StaffLandmark> {
    await this.media.assertMediaKind('imageId', update.imageId, 'image');
    await this.repository.updateLandmark(this.database, poiId, update);
    return this.getLandmark(poiId);
  }
}
