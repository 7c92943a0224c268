import { Injectable } from '@nestjs/common';
import { and, asc, eq, ilike, not } from 'drizzle-orm';
import {
  createSearchPattern,
  getPageOffset,
  type StaffList,
  type StaffListQuery,
} from '../common/staff-list.js';
import type { Transaction } from '../database/database.js';
import { type Poi, pois } from './pois.table.js';
import type {
  StaffLandmark,
  StaffLandmarkUpdate,
  StaffPathQuery,
  StaffPathUpdate,
  StaffPoiQuery,
  StaffPoiUpdate,
} from './staff-venue.dto.js';
import { landmarks, type Path, paths } from './venue.table.js';

const LANDMARK_COLUMNS = {
  id: landmarks.poiId,
  order: landmarks.order,
  title: landmarks.title,
  story: landmarks.story,
  imageId: landmarks.imageId,
};

@Injectable()
export class StaffVenueRepository {
  async listPois(transaction: Transaction, query: StaffPoiQuery): Promise<StaffList<Poi>> {
    const filter = and(
      not(pois.isRetired),
      query.search ? ilike(pois.name, createSearchPattern(query.search)) : undefined,
      query.type ? eq(pois.type, query.type) : undefined,
      query.open === undefined ? undefined : eq(pois.open, query.open),
    );
    const items = await transaction
      .select()
      .from(pois)
      .where(filter)
      .orderBy(asc(pois.type), asc(pois.name), asc(pois.id))
      .limit(query.perPage)
      .offset(getPageOffset(query));
    return { items, total: await transaction.$count(pois, filter) };
  }

  async findPoi(transaction: Transaction, poiId: string): Promise<Poi | undefined> {
    const [poi] = await transaction
      .select()
      .from(pois)
      .where(and(eq(pois.id, poiId), not(pois.isRetired)));
    return poi;
  }

  async updatePoi(transaction: Transaction, poiId: string, update: StaffPoiUpdate): Promise<void> {
    await transaction.update(pois).set(update).where(eq(pois.id, poiId));
  }

  async listPaths(transaction: Transaction, query: StaffPathQuery): Promise<StaffList<Path>> {
    const filter = and(
      query.search ? ilike(paths.name, createSearchPattern(query.search)) : undefined,
      query.type ? eq(paths.type, query.type) : undefined,
      query.open === undefined ? undefined : eq(paths.open, query.open),
    );
    const items = await transaction
      .select()
      .from(paths)
      .where(filter)
      .orderBy(asc(paths.name), asc(paths.id))
      .limit(query.perPage)
      .offset(getPageOffset(query));
    return { items, total: await transaction.$count(paths, filter) };
  }

  async findPath(transaction: Transaction, pathId: string): Promise<Path | undefined> {
    const [path] = await transaction.select().from(paths).where(eq(paths.id, pathId));
    return path;
  }

  async updatePath(
    transaction: Transaction,
    pathId: string,
    update: StaffPathUpdate,
  ): Promise<void> {
    await transaction.update(paths).set(update).where(eq(paths.id, pathId));
  }

  async listLandmarks(
    transaction: Transaction,
    query: StaffListQuery,
  ): Promise<StaffList<StaffLandmark>> {
    const filter = query.search
      ? ilike(landmarks.title, createSearchPattern(query.search))
      : undefined;
    const items = await transaction
      .select(LANDMARK_COLUMNS)
      .from(landmarks)
      .where(filter)
      .orderBy(asc(landmarks.order), asc(landmarks.poiId))
      .limit(query.perPage)
      .offset(getPageOffset(query));
    return { items, total: await transaction.$count(landmarks, filter) };
  }

  async findLandmark(transaction: Transaction, poiId: string): Promise<StaffLandmark | undefined> {
    const [landmark] = await transaction
      .select(LANDMARK_COLUMNS)
      .from(landmarks)
      .where(eq(landmarks.poiId, poiId));
    return landmark;
  }

  async updateLandmark(
    transaction: Transaction,
    poiId: string,
    update: StaffLandmarkUpdate,
  ): Promise<void> {
    await transaction
      .update(landmarks)
      .set({ ...update, isEditedByStaff: true })
      .where(eq(landmarks.poiId, poiId));
  }
}
