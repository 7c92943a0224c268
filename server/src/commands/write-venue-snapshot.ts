import { mkdir, rm, writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { getMediaPath } from '../media/media-path.js';
import { readVenueSource, type VenueSource } from '../venue/import/read-venue-source.js';
import { toVenueResponse } from '../venue/venue.mapper.js';
import { getFileArgument } from './get-file-argument.js';
import { runCommand } from './run-command.js';

const APP_URL = new URL('../../../', import.meta.url);
const SNAPSHOT_URL = new URL('src/constants/venue.generated.json', APP_URL);
const IMAGE_MODULE_URL = new URL('src/constants/landmarkImages.generated.ts', APP_URL);
const IMAGE_DIRECTORY = 'assets/landmarks/';
// The width of a tour card on a phone with three pixels a point.
const IMAGE_WIDTH_PIXELS = 1080;

async function writeLandmarkImages(images: VenueSource['images']): Promise<void> {
  const directoryUrl = new URL(IMAGE_DIRECTORY, APP_URL);
  await rm(directoryUrl, { recursive: true, force: true });
  await mkdir(directoryUrl);
  const lines = [
    '// Written by `npm run generate:venue-snapshot --prefix server`. Keyed by `imageUrl`.',
    'export const LANDMARK_IMAGES: Partial<Record<string, number>> = {',
  ];
  // Landmarks that share a picture share its id.
  for (const [id, content] of new Map(images.map((image) => [image.id, image.content]))) {
    const resizedContent = await sharp(content)
      .resize({ width: IMAGE_WIDTH_PIXELS, withoutEnlargement: true })
      .webp()
      .toBuffer();
    await writeFile(new URL(`${id}.webp`, directoryUrl), resizedContent);
    lines.push(`  '${getMediaPath(id)}': require<number>('../../${IMAGE_DIRECTORY}${id}.webp'),`);
  }
  await writeFile(IMAGE_MODULE_URL, `${lines.join('\n')}\n};\n`);
}

// The snapshot equals GET /venue after an import of the same file, so a new install gets a 304.
await runCommand(async () => {
  const { geometry, landmarks, images } = await readVenueSource(
    getFileArgument('generate:venue-snapshot'),
  );
  await writeFile(SNAPSHOT_URL, `${JSON.stringify(toVenueResponse(geometry, landmarks))}\n`);
  await writeLandmarkImages(images);
});
