import type { ComponentType } from 'react';
import type { Annotations } from '@/domain/map/annotations';
import type { MapCamera, MapInsets, Size } from '@/domain/map/camera';
import type { MapScene, ScenePosition } from '@/domain/map/scene';
import type { LatLng } from '@/domain/routing';

export interface MapRendererProps {
  scene: MapScene;
  position: ScenePosition | null;
  /** The markers and labels of `scene` that fit at the zoom of `camera`. */
  annotations: Annotations;
  /** The renderer animates to each new value. */
  camera: MapCamera;
  viewport: Size;
  insets: MapInsets;
  /** Called when a gesture starts, and with its result when it ends. */
  onCameraChange: (camera: MapCamera) => void;
  onPress: (point: LatLng) => void;
}

export interface MapRenderers {
  /** Needs the network. Null when the build has no key for it. */
  OnlineRenderer: ComponentType<MapRendererProps & { onLoad: () => void }> | null;
  OfflineRenderer: ComponentType<MapRendererProps>;
}

export const CAMERA_ANIMATION_MS = 350;
