import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import type { MapRendererProps } from '@/adapters/map/mapRenderers';
import { IconButton } from '@/components/ui/IconButton';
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
import { useAdapters } from '@/hooks/useDependencies';

const ZOOM_BUTTON_FACTOR = 2;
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
  const { OfflineRenderer } = useAdapters().mapRenderers;
  const { OnlineRenderer, onLoad } = useOnlineRenderer();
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
  const annotations = layoutAnnotations(scene, camera.metersPerPoint);
  const moveCamera = (newCamera: MapCamera): void => setMoved({ focusKey, camera: newCamera });

  const rendererProps: MapRendererProps = {
    scene,
    annotations,
    camera,
    viewport,
    insets,
    onCameraChange: moveCamera,
    onPress: (point) => {
      // A tap can resize the sheet, which must not move the map under the finger.
      moveCamera(camera);
      onPress?.(point, findMarkerAt(annotations.markers, point, camera.metersPerPoint));
    },
  };
  const hasZoomButtons = viewport.height - insets.top - insets.bottom > MIN_HEIGHT_FOR_ZOOM_BUTTONS;

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={`Map of Level ${scene.base.level}`}
        className="flex-1"
      >
        {OnlineRenderer ? (
          <OnlineRenderer {...rendererProps} onLoad={onLoad} />
        ) : (
          <OfflineRenderer {...rendererProps} />
        )}
      </View>
      {onRecenter && (
        <View className="absolute right-3" style={{ bottom: insets.bottom + 6 }}>
          {hasZoomButtons && (
            <>
              <IconButton
                isFloating
                icon={Plus}
                label="Zoom in"
                onPress={() => moveCamera(zoomCamera(camera, ZOOM_BUTTON_FACTOR, insets))}
              />
              <IconButton
                isFloating
                icon={Minus}
                label="Zoom out"
                onPress={() => moveCamera(zoomCamera(camera, 1 / ZOOM_BUTTON_FACTOR, insets))}
              />
            </>
          )}
          <IconButton
            isFloating
            icon={LocateFixed}
            color="brand"
            label="Recenter"
            onPress={onRecenter}
          />
        </View>
      )}
    </>
  );
}
