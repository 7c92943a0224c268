import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { MARKER_DIAMETERS, MARKER_IMAGE_MARGIN } from '@/constants/mapStyle';
import { MARKER_IMAGES } from '@/constants/markerImages.generated';
import type { Size } from '@/domain/map/camera';
import type { LatLng } from '@/domain/routing';
import { getLabelBoxWidth, MapLabelText } from './MapLabelText';
import type { MapRendererProps } from './mapRenderers';
import { getMarkerImage, type MarkerImage } from './markerImages';
import { toWorldPoint } from './svgGeometry';
import type { LiveCamera } from './useSvgCamera';

interface SvgAnnotationsProps extends Pick<MapRendererProps, 'scene' | 'annotations' | 'viewport'> {
  liveCamera: SharedValue<LiveCamera>;
}

/** Views above the SVG, so that they keep their size during a pinch. */
export function SvgAnnotations({
  scene,
  annotations,
  viewport,
  liveCamera,
}: SvgAnnotationsProps): ReactElement {
  const projection = { origin: scene.base.bounds.southWest, viewport, liveCamera };

  function renderImage(
    id: string,
    point: LatLng,
    image: MarkerImage,
    diameter: number,
  ): ReactElement {
    const side = diameter + 2 * MARKER_IMAGE_MARGIN;
    const size = { width: side, height: side };
    return (
      <AnchoredView key={id} testID={`marker-${id}`} point={point} size={size} {...projection}>
        <Image source={image.full} accessibilityLabel="" style={size} />
      </AnchoredView>
    );
  }

  return (
    <>
      {annotations.labels.map((label) => (
        <AnchoredView
          key={label.id}
          point={label}
          size={{ width: getLabelBoxWidth(label), height: label.height }}
          offsetY={label.offsetY}
          {...projection}
        >
          <MapLabelText label={label} />
        </AnchoredView>
      ))}
      {[...annotations.markers]
        .reverse()
        .map((marker) =>
          renderImage(marker.id, marker, getMarkerImage(marker), MARKER_DIAMETERS[marker.size]),
        )}
      {scene.position &&
        renderImage('position', scene.position, MARKER_IMAGES.position, MARKER_DIAMETERS.position)}
    </>
  );
}

interface AnchoredViewProps {
  point: LatLng;
  size: Size;
  offsetY?: number;
  origin: LatLng;
  viewport: Size;
  liveCamera: SharedValue<LiveCamera>;
  testID?: string;
  children: ReactNode;
}

function AnchoredView({
  point,
  size,
  offsetY = 0,
  origin,
  viewport,
  liveCamera,
  testID,
  children,
}: AnchoredViewProps): ReactElement {
  const { x, y } = toWorldPoint(origin, point);
  const animatedStyle = useAnimatedStyle(() => {
    const camera = liveCamera.get();
    return {
      transform: [
        { translateX: (x - camera.x) / camera.metersPerPoint },
        { translateY: (y - camera.y) / camera.metersPerPoint },
      ],
    };
  });
  const left = (viewport.width - size.width) / 2;
  const top = (viewport.height - size.height) / 2 + offsetY;
  return (
    <Animated.View
      testID={testID}
      style={[{ position: 'absolute', left, top, ...size }, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}
