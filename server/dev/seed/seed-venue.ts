import { readFile } from 'node:fs/promises';
import { pois } from '../../src/venue/pois.table.js';
import type { SeedContext } from './seed-context.js';

export async function seedVenue({ database }: SeedContext): Promise<void> {
  const text = await readFile(new URL('larkspur-downs.geojson', import.meta.url), 'utf8');
  for (const { id, properties, geometry } of JSON.parse(text).features) {
    if (properties.kind !== 'poi') continue;
    const [lng, lat] = geometry.coordinates;
    const { type, name, level = 1 } = properties;
    await database.insert(pois).values({ id, type, name, level, lat, lng }).onConflictDoNothing();
  }
}
