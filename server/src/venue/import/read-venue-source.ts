import { readFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import sharp from 'sharp';
import { createContentId } from '../../common/content-id.js';
import type { NewMedia } from '../../media/media.table.js';
import type { Landmark, VenueGeometry } from '../venue.table.js';
import { convertVenueFile } from './convert-venue-file.js';
import { formatFeatureProblem, VenueFileError } from './venue-file.error.js';

const MAX_IMAGE_WIDTH_PIXELS = 1600;

export interface VenueSource {
  geometry: VenueGeometry;
  /** In tour order. */
  landmarks: Landmark[];
  images: (NewMedia & { id: string })[];
}

/** Reads a venue file and the images that it names. Throws `VenueFileError`. */
export async function readVenueSource(filePath: string): Promise<VenueSource> {
  const { landmarks, ...geometry } = convertVenueFile(await readJson(filePath));
  const source: VenueSource = { geometry, landmarks: [], images: [] };
  const problems: string[] = [];
  for (const { imagePath, ...landmark } of landmarks) {
    try {
      const image = await readImage(join(dirname(filePath), imagePath));
      source.images.push(image);
      source.landmarks.push({ ...landmark, imageId: image.id });
    } catch (error) {
      problems.push(formatFeatureProblem(landmark.poiId, `image "${imagePath}": ${String(error)}`));
    }
  }
  if (problems.length > 0) throw new VenueFileError(problems);
  return source;
}

async function readJson(filePath: string): Promise<unknown> {
  try {
    // TextDecoder drops the byte order mark that some GIS tools write.
    return JSON.parse(new TextDecoder().decode(await readFile(filePath)));
  } catch (error) {
    throw new VenueFileError([String(error)]);
  }
}

async function readImage(imagePath: string): Promise<NewMedia & { id: string }> {
  const original = await readFile(imagePath);
  const content = await sharp(original)
    .autoOrient()
    .resize({ width: MAX_IMAGE_WIDTH_PIXELS, withoutEnlargement: true })
    .webp({ quality: 90 })
    .toBuffer();
  return { id: createContentId(original), contentType: 'image/webp', content };
}
