import { fileURLToPath } from 'node:url';
import { importVenue } from '../../src/venue/import/import-venue.js';
import { StaffVenueService } from '../../src/venue/staff-venue.service.js';
import { venueMaps } from '../../src/venue/venue.table.js';
import type { SeedContext } from './seed-context.js';

export const SAMPLE_VENUE_PATH = fileURLToPath(new URL('larkspur-downs.geojson', import.meta.url));

export async function seedVenue({ app, database, now }: SeedContext): Promise<void> {
  if ((await database.$count(venueMaps)) > 0) return;
  await importVenue(database, SAMPLE_VENUE_PATH, now);

  const venue = app.get(StaffVenueService);
  await venue.updatePoi('lot-b', { open: true, full: true });
  await venue.updatePoi('restroom-garden', { open: false });
}
