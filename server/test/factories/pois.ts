import { randomUUID } from 'node:crypto';
import { getOnlyRow } from '../../src/database/database.js';
import { type Poi, pois } from '../../src/venue/pois.table.js';
import { database } from '../support/test-server.js';

export async function createPoi(values: Partial<Poi> & Pick<Poi, 'type'>): Promise<Poi> {
  const id = `${values.type}-${randomUUID()}`;
  const rows = await database
    .insert(pois)
    .values({ id, name: 'Test location', lat: 38.165, lng: -84.62, level: 1, ...values })
    .returning();
  return getOnlyRow(rows);
}
