import { writeFile } from 'node:fs/promises';
import { readVenueSource } from '../venue/import/read-venue-source.js';
import { toVenueResponse } from '../venue/venue.mapper.js';
import { getFileArgument } from './get-file-argument.js';
import { runCommand } from './run-command.js';

const SNAPSHOT_URL = new URL('../../../src/constants/venue.generated.json', import.meta.url);

// The snapshot equals GET /venue after an import of the same file, so a new install gets a 304.
await runCommand(async () => {
  const { geometry, landmarks } = await readVenueSource(getFileArgument('generate:venue-snapshot'));
  await writeFile(SNAPSHOT_URL, `${JSON.stringify(toVenueResponse(geometry, landmarks))}\n`);
});
