import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { MapFocus } from '@/domain/map/camera';
import { getGroundLevel } from '@/domain/map/levels';
import type { SceneMarker } from '@/domain/map/scene';
import { useMapScene } from '@/hooks/map/useMapScene';
import { useVenueMap } from '@/hooks/map/useVenue';
import { VenueMap } from './VenueMap';

const NO_INSETS = { top: 0, bottom: 0 };

/** A still picture of the ground level, for the top of a card. */
export function MapPreview({
  markers,
  focus,
}: {
  markers: SceneMarker[];
  focus: MapFocus;
}): ReactElement {
  const venue = useVenueMap();
  const scene = useMapScene({ level: getGroundLevel(venue), markers });
  return (
    <View pointerEvents="none" className="h-52">
      <VenueMap scene={scene} focus={focus} focusKey={0} insets={NO_INSETS} />
    </View>
  );
}
