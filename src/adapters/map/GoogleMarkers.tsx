import { memo, type ReactElement, useRef } from 'react';
import { Platform, View } from 'react-native';
import { Circle, type MapMarker, type MapMarkerProps, Marker } from 'react-native-maps';
import { MAP_COLORS } from '@/constants/mapStyle';
import { MARKER_IMAGES } from '@/constants/markerImages.generated';
import type { Annotations, LabelAnnotation, MarkerAnnotation } from '@/domain/map/annotations';
import type { ScenePosition } from '@/domain/map/scene';
import { toCoordinate } from './googleCoordinates';
import { getLabelBoxWidth, MapLabelText } from './MapLabelText';
import { getMarkerImage, type MarkerImage } from './markerImages';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const Z_INDEXES = { label: 1, dot: 2, regular: 3, large: 4, position: 5 };
// Shapes are ordered apart from markers. This lies between the base layer and the route.
const ACCURACY_Z_INDEX = 99_999;

/** Android's marker has no `icon`. On iOS `image` makes a view, which would need tracksViewChanges. */
function getImageProps({ byDensity }: MarkerImage): Pick<MapMarkerProps, 'icon' | 'image'> {
  return Platform.OS === 'ios' ? { icon: byDensity } : { image: byDensity };
}

export const GoogleAnnotations = memo(function GoogleAnnotations({
  annotations,
}: {
  annotations: Annotations;
}): ReactElement {
  return (
    <>
      {annotations.labels.map((label) => (
        <GoogleLabel key={`${label.id}:${label.text}`} label={label} />
      ))}
      {annotations.markers.map((marker) => (
        // Android reads a marker's zIndex only when it is created.
        <GoogleMarker key={`${marker.id}:${marker.size}`} marker={marker} />
      ))}
    </>
  );
});

function GoogleMarker({ marker }: { marker: MarkerAnnotation }): ReactElement {
  return (
    <Marker
      coordinate={toCoordinate(marker)}
      {...getImageProps(getMarkerImage(marker))}
      anchor={CENTER_ANCHOR}
      zIndex={Z_INDEXES[marker.size]}
      tracksViewChanges={false}
    />
  );
}

function GoogleLabel({ label }: { label: LabelAnnotation }): ReactElement {
  const markerRef = useRef<MapMarker>(null);
  // An anchor must lie inside the view, so the view extends up to mirror the text's offset.
  const height = label.height + 2 * label.offsetY;
  return (
    <Marker
      ref={markerRef}
      coordinate={toCoordinate(label)}
      anchor={CENTER_ANCHOR}
      zIndex={Z_INDEXES.label}
      tracksViewChanges={false}
    >
      {/* Android sizes the bitmap from the first native child, and clips it if that is flattened. */}
      <View
        collapsable={false}
        onLayout={() => markerRef.current?.redraw()}
        style={{ width: getLabelBoxWidth(label), height, justifyContent: 'flex-end' }}
      >
        <MapLabelText label={label} />
      </View>
    </Marker>
  );
}

export function GooglePosition({ position }: { position: ScenePosition }): ReactElement {
  return (
    <>
      {position.accuracyMeters !== null && (
        <Circle
          center={toCoordinate(position)}
          radius={position.accuracyMeters}
          fillColor={MAP_COLORS.accuracy}
          strokeColor={MAP_COLORS.accuracy}
          zIndex={ACCURACY_Z_INDEX}
        />
      )}
      <Marker
        coordinate={toCoordinate(position)}
        {...getImageProps(MARKER_IMAGES.position)}
        anchor={CENTER_ANCHOR}
        zIndex={Z_INDEXES.position}
        tracksViewChanges={false}
      />
    </>
  );
}
