import { MARKER_IMAGES } from '@/constants/markerImages.generated';
import type { MarkerAnnotation } from '@/domain/map/annotations';

export function getMarkerImage({ kind, size, isClosed }: MarkerAnnotation): number {
  return MARKER_IMAGES[`${kind}-${size}-${isClosed ? 'closed' : 'open'}`];
}
