import { formatFeatureProblem } from './venue-file.error.js';
import type { VenueFile } from './venue-file.schema.js';

/** Checks the rules that involve more than one feature. */
export function findReferenceProblems(file: VenueFile): string[] {
  const hasGate = file.pois.some((poi) => poi.properties.type === 'gate');
  return [
    ...(hasGate ? [] : ['features: at least one POI of type "gate" is required']),
    ...(file.paths.length > 0 ? [] : ['features: at least one path is required']),
    ...findDuplicateIds(file),
    ...findDuplicateTourOrders(file),
    ...findUnknownPathIds(file),
    ...findUnknownPoiIds(file),
  ];
}

function findDuplicateIds({ pois, paths, connectors, areas, labels, trees }: VenueFile): string[] {
  const seenIds = new Set<string>();
  const problems: string[] = [];
  for (const { id } of [...pois, ...paths, ...connectors, ...areas, ...labels, ...trees]) {
    if (seenIds.has(id)) problems.push(formatFeatureProblem(id, 'id is not unique'));
    seenIds.add(id);
  }
  return problems;
}

function findDuplicateTourOrders(file: VenueFile): string[] {
  const poiIdByOrder = new Map<number, string>();
  const problems: string[] = [];
  for (const { id, properties } of file.pois) {
    if (properties.type !== 'landmark') continue;
    const otherId = poiIdByOrder.get(properties.order);
    if (otherId) {
      problems.push(formatFeatureProblem(id, `order ${properties.order} is used by "${otherId}"`));
    }
    poiIdByOrder.set(properties.order, id);
  }
  return problems;
}

function findUnknownPathIds(file: VenueFile): string[] {
  const levelByPathId = new Map(file.paths.map((path) => [path.id, path.properties.level]));
  return file.pois.flatMap(({ id, properties: { pathId, level } }) =>
    pathId === undefined || levelByPathId.get(pathId) === level
      ? []
      : [formatFeatureProblem(id, `pathId "${pathId}" is not a path on level ${level}`)],
  );
}

function findUnknownPoiIds(file: VenueFile): string[] {
  const poiIds = new Set(file.pois.map((poi) => poi.id));
  return file.areas.flatMap(({ id, properties: { poiId } }) =>
    poiId === undefined || poiIds.has(poiId)
      ? []
      : [formatFeatureProblem(id, `poiId "${poiId}" is not a POI`)],
  );
}
