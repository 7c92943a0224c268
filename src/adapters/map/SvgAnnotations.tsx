import { Image } from 'expo-image';
import { memo, type ReactElement, type ReactNode } from 'react';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { MARKER_DIAMETERS, MARKER_IMAGE_MARGIN } from '@/constants/mapStyle';
import type { Annotations } from '@/domain/map/annotations';
import type { Size } from '@/domain/map/camera';
import type { LatLng } from '@/domain/routing';
import { getLabelBoxWidth, MapLabelText } from './MapLabelText';
import { getMarkerImage, type MarkerImage } from './markerImages';
import { toWorldPoint } from './svgGeometry';
import type { LiveCamera } from './useSvgCamera';

/** What maps a coordinate to the screen. */
interface Projection {
  origin: LatLng;
  viewport: Size;
  liveCamera: SharedValue<LiveCamera>;
}

/** Views above the SVG, so that they keep their size during a pinch. */
export const SvgAnnotations = memo(function SvgAnnotations({
  annotations,
  ...projection
}: Projection & { annotations: Annotations }): ReactElement {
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
      {[...annotations.markers].reverse().map((marker) => (
        <SvgMarker
          key={marker.id}
          id={marker.id}
          point={marker}
          image={getMarkerImage(marker)}
          diameter={MARKER_DIAMETERS[marker.size]}
          {...projection}
        />
      ))}
    </>
  );
});

interface SvgMarkerProps extends Projection {
  id: string;
  point: LatLng;
  image: MarkerImage;
  diameter: number;
}

export function SvgMarker({ id, image, diameter, ...anchorProps }: SvgMarkerProps): ReactElement {
  const side = diameter + 2 * MARKER_IMAGE_MARGIN;
  const size = { width: side, height: side };
  return (
    <AnchoredView testID={`marker-${id}`} size={size} {...anchorProps}>
      <Image source={image.full} accessibilityLabel="" style={size} />
    </AnchoredView>
  );
}

interface AnchoredViewProps extends Projection {
  point: LatLng;
  size: Size;
  offsetY?: number;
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
