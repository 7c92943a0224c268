import type { Database, Transaction } from '../../database/database.js';
import { MediaRepository } from '../../media/media.repository.js';
import { createReachabilityReport, formatReachabilityReport } from './reachability-report.js';
import { readVenueSource } from './read-venue-source.js';
import { formatFeatureProblem, VenueFileError } from './venue-file.error.js';
import { VenueImportRepository } from './venue-import.repository.js';
import type { MapPoi } from './venue-map.js';

const repository = new VenueImportRepository();
const mediaRepository = new MediaRepository();

/**
 * Replaces the venue in one transaction and returns a report, one line per entry.
 * Throws `VenueFileError`, in which case nothing has changed.
 */
export async function importVenue(
  database: Database,
  filePath: string,
  now: Date,
): Promise<string[]> {
  const { geometry, landmarks, images } = await readVenueSource(filePath);

  return database.transaction(async (transaction) => {
    await repository.lockVenue(transaction);
    const problems = await findConflicts(transaction, geometry.pois, now);
    if (problems.length > 0) throw new VenueFileError(problems);

    for (const image of images) await mediaRepository.insertMedia(transaction, image);
    await repository.saveGeometry(transaction, geometry);
    await repository.replacePaths(transaction, geometry.paths);
    const retiredPoiIds = await repository.replacePois(transaction, geometry.pois);
    const editedLandmarkIds = await repository.replaceLandmarks(transaction, landmarks);

    const { name, pois, paths } = geometry;
    return [
      `Imported ${name} (POIs: ${pois.length}, paths: ${paths.length}, landmarks: ${landmarks.length})`,
      ...retiredPoiIds.map((id) => `POI "${id}" is not in the file, and was retired`),
      ...editedLandmarkIds.map((id) => `Landmark "${id}" was edited by staff, and was kept`),
      ...formatReachabilityReport(createReachabilityReport(geometry)),
    ];
  });
}

/** The changes that would break records which refer to a POI. */
async function findConflicts(
  transaction: Transaction,
  mapPois: MapPoi[],
  now: Date,
): Promise<string[]> {
  const typeById = new Map(mapPois.map((poi) => [poi.id, poi.type]));
  const storedPois = await repository.listPois(transaction);
  const ticketedPois = await repository.listTicketedPois(transaction, now);
  return [
    ...storedPois
      .filter(({ id, type }) => typeById.has(id) && typeById.get(id) !== type)
      .map(({ id, type }) =>
        formatFeatureProblem(id, `type cannot change from "${type}"; use a new id`),
      ),
    ...ticketedPois
      .filter(({ poiId }) => !typeById.has(poiId))
      .map(({ poiId, eventName }) =>
        formatFeatureProblem(poiId, `is missing, but tickets for "${eventName}" refer to it`),
      ),
  ];
}
