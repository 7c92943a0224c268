import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Circle } from 'react-native-svg';
import { MAP_COLORS, MARKER_DIAMETERS } from '@/constants/mapStyle';
import { MARKER_IMAGES } from '@/constants/markerImages.generated';
import type { MapRendererProps } from './mapRenderers';
import { SvgAnnotations, SvgMarker } from './SvgAnnotations';
import { toWorldPoint } from './svgGeometry';
import { SvgBaseLayer, SvgLines, SvgTile } from './SvgShapes';
import { useSvgCamera } from './useSvgCamera';

// Android rasterizes an SVG into a bitmap of its own size, so one at full zoom would not fit in
// memory. A sharp tile covers the viewport, over a coarse one of the whole venue for fast gestures.
const OVERSCAN_POINTS = 96;
const BACKDROP_SIZE = { width: 480, height: 480 };

export function SvgMapRenderer(props: MapRendererProps): ReactElement {
  const { scene, position, annotations, camera, viewport } = props;
  const { base, routeLines } = scene;
  const { metersPerPoint } = camera;
  const origin = base.bounds.southWest;
  const northEast = toWorldPoint(origin, base.bounds.northEast);
  const backdropMetersPerPoint = Math.max(northEast.x, -northEast.y, 1) / BACKDROP_SIZE.width;
  const positionPoint = position && toWorldPoint(origin, position);

  const { liveCamera, gesture } = useSvgCamera(props);
  const projection = { origin, viewport, liveCamera };
  // Tiles are placed in world coordinates, so redrawing one never has to reset this transform.
  const worldStyle = useAnimatedStyle(() => {
    const live = liveCamera.get();
    return {
      transform: [
        { scale: 1 / live.metersPerPoint },
        { translateX: -live.x },
        { translateY: -live.y },
      ],
    };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View testID="svg-map" collapsable={false} style={StyleSheet.absoluteFill}>
        <View style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}>
          <Animated.View style={[StyleSheet.absoluteFill, worldStyle]}>
            <SvgTile
              center={{ x: northEast.x / 2, y: northEast.y / 2 }}
              metersPerPoint={backdropMetersPerPoint}
              size={BACKDROP_SIZE}
              viewport={viewport}
            >
              <SvgBaseLayer base={base} origin={origin} metersPerPoint={backdropMetersPerPoint} />
            </SvgTile>
            <SvgTile
              center={toWorldPoint(origin, camera.center)}
              metersPerPoint={metersPerPoint}
              size={{
                width: viewport.width + 2 * OVERSCAN_POINTS,
                height: viewport.height + 2 * OVERSCAN_POINTS,
              }}
              viewport={viewport}
            >
              <SvgBaseLayer base={base} origin={origin} metersPerPoint={metersPerPoint} />
              {positionPoint && (
                <Circle
                  cx={positionPoint.x}
                  cy={positionPoint.y}
                  r={position.accuracyMeters ?? 0}
                  fill={MAP_COLORS.accuracy}
                />
              )}
              <SvgLines lines={routeLines} origin={origin} metersPerPoint={metersPerPoint} />
            </SvgTile>
          </Animated.View>
          <SvgAnnotations annotations={annotations} {...projection} />
          {position && (
            <SvgMarker
              id="position"
              point={position}
              image={MARKER_IMAGES.position}
              diameter={MARKER_DIAMETERS.position}
              {...projection}
            />
          )}
        </View>
      </View>
    </GestureDetector>
  );
}
