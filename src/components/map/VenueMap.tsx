import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import type { MapRendererProps } from '@/adapters/map/mapRenderers';
import { MAP_COLORS } from '@/constants/mapStyle';
import { findMarkerAt, layoutAnnotations } from '@/domain/map/annotations';
import {
  fitCamera,
  type MapCamera,
  type MapFocus,
  type MapInsets,
  type Size,
  zoomCamera,
} from '@/domain/map/camera';
import type { MapScene, SceneMarker } from '@/domain/map/scene';
import type { LatLng } from '@/domain/routing';
import { useOnlineRenderer } from '@/hooks/map/useOnlineRenderer';
import { usePosition } from '@/hooks/map/usePosition';
import { useAdapters } from '@/hooks/useDependencies';
import { MapControls } from './MapControls';

const MIN_HEIGHT_FOR_CONTROLS = 50;
const MIN_HEIGHT_FOR_ZOOM_BUTTONS = 220;

export interface VenueMapProps {
  scene: MapScene;
  /** The camera follows this until the visitor moves the map, and again when `focusKey` changes. */
  focus: MapFocus;
  focusKey: number;
  insets: MapInsets;
  onPress?: (point: LatLng, marker: SceneMarker | undefined) => void;
  /** Without it the map has no controls. */
  onRecenter?: () => void;
}

/** Fills its parent. */
export function VenueMap(props: VenueMapProps): ReactElement {
  const [viewport, setViewport] = useState<Size | null>(null);
  return (
    <View
      testID="venue-map"
      className="flex-1 overflow-hidden"
      style={{ backgroundColor: MAP_COLORS.background }}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that is covered reports a size of zero.
        if (layout.width > 0) setViewport({ width: layout.width, height: layout.height });
      }}
    >
      {viewport && <MeasuredMap {...props} viewport={viewport} />}
    </View>
  );
}

function MeasuredMap({
  scene,
  focus,
  focusKey,
  insets,
  viewport,
  onPress,
  onRecenter,
}: VenueMapProps & { viewport: Size }): ReactElement {
  const [moved, setMoved] = useState<{ focusKey: number; camera: MapCamera } | null>(null);
  const {
    center: { lat, lng },
    metersPerPoint,
  } = fitCamera(focus, viewport, insets);
  const fittedCamera = useMemo(
    () => ({ center: { lat, lng }, metersPerPoint }),
    [lat, lng, metersPerPoint],
  );
  const camera = moved?.focusKey === focusKey ? moved.camera : fittedCamera;
  const { base, markers, routeLeg } = scene;
  const annotations = useMemo(
    () => layoutAnnotations({ base, markers, routeLeg }, camera.metersPerPoint),
    [base, camera.metersPerPoint, markers, routeLeg],
  );
  const moveCamera = useCallback(
    (newCamera: MapCamera) => setMoved({ focusKey, camera: newCamera }),
    [focusKey],
  );
  const { top, bottom } = insets;
  const zoomBy = useCallback(
    (factor: number) => moveCamera(zoomCamera(camera, factor, { top, bottom })),
    [bottom, camera, moveCamera, top],
  );
  const visibleHeight = viewport.height - top - bottom;

  function handlePress(point: LatLng): void {
    if (!onPress) return;
    // A tap can resize the sheet, which must not move the map under the finger.
    moveCamera(camera);
    onPress(point, findMarkerAt(annotations.markers, point, camera.metersPerPoint));
  }

  return (
    <>
      <View accessible role="img" aria-label={`Map of Level ${base.level}`} className="flex-1">
        <ActiveRenderer
          scene={scene}
          annotations={annotations}
          camera={camera}
          viewport={viewport}
          insets={insets}
          onCameraChange={moveCamera}
          onPress={handlePress}
        />
      </View>
      {onRecenter && visibleHeight > MIN_HEIGHT_FOR_CONTROLS && (
        <View className="absolute right-3" style={{ bottom: bottom + 6 }}>
          <MapControls
            onZoom={visibleHeight > MIN_HEIGHT_FOR_ZOOM_BUTTONS ? zoomBy : undefined}
            onRecenter={onRecenter}
          />
        </View>
      )}
    </>
  );
}

/** Subscribes to the position here, so that a fix does not re-render the screen. */
function ActiveRenderer(props: Omit<MapRendererProps, 'position'>): ReactElement {
  const { OfflineRenderer } = useAdapters().mapRenderers;
  const { OnlineRenderer, onLoad } = useOnlineRenderer();
  const { position } = usePosition();
  return OnlineRenderer ? (
    <OnlineRenderer {...props} position={position} onLoad={onLoad} />
  ) : (
    <OfflineRenderer {...props} position={position} />
  );
}
