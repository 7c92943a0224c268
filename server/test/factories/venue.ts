import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { ResponseCache } from '../../src/http/response-cache.js';
import { importVenue } from '../../src/venue/import/import-venue.js';
import { app, clock, database } from '../support/test-server.js';
import { createPoiFeature, createVenueFile } from '../venue/venue-file.factory.js';

export function createLandmarkFeature(id: string, properties: object = {}): object {
  const landmark = { type: 'landmark', order: 1, story: 'Built in 1889.', image: 'landmark.png' };
  return createPoiFeature(id, [30, 5], { ...landmark, ...properties });
}

/** Imports the test venue with `features` added, from a directory that also has landmark.png. */
export async function importFeatures(...features: object[]): Promise<string[]> {
  const directory = await mkdtemp(join(tmpdir(), 'venue-'));
  try {
    const filePath = join(directory, 'venue.geojson');
    await writeFile(filePath, JSON.stringify(createVenueFile(...features)));
    await sharp({ create: { width: 4, height: 4, channels: 3, background: 'green' } }).toFile(
      join(directory, 'landmark.png'),
    );
    return await importVenue(database, filePath, clock.getTime());
  } finally {
    app.get(ResponseCache).clearResponses();
    await rm(directory, { recursive: true });
  }
}
