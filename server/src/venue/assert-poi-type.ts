import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../database/database.js';
import { InvalidRequestProblem } from '../http/problem.js';
import { type Poi, pois } from './pois.table.js';

/** Refuses the request field `fieldName` unless `poiId` names a POI of the given type. */
export async function assertPoiType(
  transaction: Transaction,
  fieldName: string,
  poiId: string,
  type: Poi['type'],
): Promise<void> {
  const poiCount = await transaction.$count(pois, and(eq(pois.id, poiId), eq(pois.type, type)));
  if (poiCount === 0) throw new InvalidRequestProblem(`${fieldName}: no ${type} has id ${poiId}`);
}
