import { createContentId } from '../common/content-id.js';
import { getMediaPath } from '../media/media-path.js';
import { venueContentSchema, type VenueResponse } from './venue.dto.js';
import type { Landmark, VenueGeometry } from './venue.table.js';

/** `landmarks` must be in tour order. */
export function toVenueResponse(geometry: VenueGeometry, landmarks: Landmark[]): VenueResponse {
  // Parsing fixes the key order, so the database and a venue file give the same version.
  const content = venueContentSchema.parse({
    ...geometry,
    landmarks: landmarks.map((landmark) => ({
      ...landmark,
      imageUrl: getMediaPath(landmark.imageId),
    })),
  });
  return { ...content, version: createContentId(JSON.stringify(content)) };
}
