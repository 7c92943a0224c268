import { MARKER_IMAGES } from '@/constants/markerImages.generated';
import type { MarkerAnnotation } from '@/domain/map/annotations';

export interface MarkerImage {
  /** Has its size on screen as its intrinsic size. */
  byDensity: number;
  /** For a view that sets its own size. */
  full: number;
}

export function getMarkerImage({ kind, size, isClosed }: MarkerAnnotation): MarkerImage {
  return MARKER_IMAGES[`${kind}-${size}-${isClosed ? 'closed' : 'open'}`];
}
