import { and, eq, gt, not, notInArray, or, sql } from 'drizzle-orm';
import type { Transaction } from '../../database/database.js';
import { events, ticketTypes } from '../../events/events.table.js';
import { type Poi, pois } from '../pois.table.js';
import { type Landmark, landmarks, paths, type VenueGeometry, venueMaps } from '../venue.table.js';
import type { MapPath, MapPoi } from './venue-map.js';

export class VenueImportRepository {
  /** Held until the transaction ends, so that two imports cannot interleave. */
  async lockVenue(transaction: Transaction): Promise<void> {
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('venue-import'))`);
  }

  listPois(transaction: Transaction): Promise<Poi[]> {
    return transaction.select().from(pois);
  }

  /** The sections and gates of the events that have not ended. */
  listTicketedPois(
    transaction: Transaction,
    now: Date,
  ): Promise<{ poiId: string; eventName: string }[]> {
    return transaction
      .selectDistinct({ poiId: pois.id, eventName: events.name })
      .from(ticketTypes)
      .innerJoin(events, eq(events.id, ticketTypes.eventId))
      .innerJoin(pois, or(eq(pois.id, ticketTypes.seatPoiId), eq(pois.id, ticketTypes.gatePoiId)))
      .where(gt(events.endsAt, now));
  }

  async saveGeometry(transaction: Transaction, geometry: VenueGeometry): Promise<void> {
    await transaction
      .insert(venueMaps)
      .values({ geometry })
      .onConflictDoUpdate({ target: venueMaps.isSingleton, set: { geometry } });
  }

  /** Keeps each POI's status, and reopens one that returns. Returns the ids newly retired. */
  async replacePois(transaction: Transaction, mapPois: MapPoi[]): Promise<string[]> {
    for (const { id, type, name, lat, lng, level } of mapPois) {
      const values = { name, lat, lng, level, isRetired: false };
      await transaction
        .insert(pois)
        .values({ id, type, ...values })
        .onConflictDoUpdate({
          target: pois.id,
          set: { ...values, open: sql`${pois.open} or ${pois.isRetired}` },
        });
    }
    const poiIds = mapPois.map((poi) => poi.id);
    const retiredPois = await transaction
      .update(pois)
      .set({ isRetired: true, open: false, full: false })
      .where(and(not(pois.isRetired), notInArray(pois.id, poiIds)))
      .returning({ id: pois.id });
    return retiredPois.map((poi) => poi.id);
  }

  /** Keeps each path's status. */
  async replacePaths(transaction: Transaction, mapPaths: MapPath[]): Promise<void> {
    for (const { id, name, type, levels, accessible } of mapPaths) {
      const values = { name, type, levels, accessible };
      await transaction
        .insert(paths)
        .values({ id, ...values })
        .onConflictDoUpdate({ target: paths.id, set: values });
    }
    const pathIds = mapPaths.map((path) => path.id);
    await transaction.delete(paths).where(notInArray(paths.id, pathIds));
  }

  /** Returns the ids of the landmarks left unchanged because staff edited them. */
  async replaceLandmarks(transaction: Transaction, newLandmarks: Landmark[]): Promise<string[]> {
    for (const landmark of newLandmarks) {
      await transaction
        .insert(landmarks)
        .values(landmark)
        .onConflictDoUpdate({
          target: landmarks.poiId,
          set: landmark,
          setWhere: not(landmarks.isEditedByStaff),
        });
    }
    const poiIds = newLandmarks.map((landmark) => landmark.poiId);
    await transaction.delete(landmarks).where(notInArray(landmarks.poiId, poiIds));
    const editedLandmarks = await transaction
      .select({ poiId: landmarks.poiId })
      .from(landmarks)
      .where(eq(landmarks.isEditedByStaff, true));
    return editedLandmarks.map((landmark) => landmark.poiId);
  }
}
