import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { type Camera, type MapStyleElement, PROVIDER_GOOGLE } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import {
  createCamera,
  fromGoogleZoom,
  getVisibleCenter,
  type MapCamera,
  MAX_METERS_PER_POINT,
  MIN_METERS_PER_POINT,
  toGoogleZoom,
} from '@/domain/map/camera';
import { fromCoordinate, toCoordinate } from './googleCoordinates';
import { GoogleAnnotations, GooglePosition } from './GoogleMarkers';
import { GoogleBaseLayer, GoogleLines } from './GoogleShapes';
import { CAMERA_ANIMATION_MS, type MapRendererProps } from './mapRenderers';

// The venue's own markers replace Google's.
const MAP_STYLE: MapStyleElement[] = [
  { featureType: 'poi', stylers: [{ visibility: 'off' }] },
  { featureType: 'transit', stylers: [{ visibility: 'off' }] },
];
const ROUTE_Z_INDEX = 100_000;

export function GoogleMapRenderer({
  scene,
  position,
  annotations,
  camera,
  insets,
  onCameraChange,
  onPress,
  onLoad,
}: MapRendererProps & { onLoad: () => void }): ReactElement {
  const mapRef = useRef<MapView>(null);
  const gestureCameraRef = useRef<MapCamera>(null);
  const isMovedByMarkerRef = useRef(false);
  const isMotionReduced = useReducedMotion();
  const [isReady, setIsReady] = useState(false);
  // Google's camera is centered on the area inside mapPadding.
  const { lat, lng } = getVisibleCenter(camera, insets);
  const zoom = toGoogleZoom(camera.metersPerPoint, lat);
  const [initialCamera] = useState(() => createGoogleCamera(lat, lng, zoom));
  const venueLat = scene.base.bounds.southWest.lat;

  useEffect(() => {
    // The map is already where a gesture left it, and an animation would interrupt the next one.
    const isFromGesture = gestureCameraRef.current === camera;
    gestureCameraRef.current = null;
    if (!isReady || isFromGesture) return;
    const googleCamera = createGoogleCamera(lat, lng, zoom);
    if (isMotionReduced) mapRef.current?.setCamera(googleCamera);
    else mapRef.current?.animateCamera(googleCamera, { duration: CAMERA_ANIMATION_MS });
  }, [camera, isMotionReduced, isReady, lat, lng, zoom]);

  async function reportCamera(): Promise<void> {
    // getCamera rejects when the map has unmounted since the gesture.
    const googleCamera = await mapRef.current?.getCamera().catch(() => undefined);
    if (googleCamera?.zoom === undefined) return;
    const center = fromCoordinate(googleCamera.center);
    const metersPerPoint = fromGoogleZoom(googleCamera.zoom, center.lat);
    gestureCameraRef.current = createCamera(center, metersPerPoint, insets);
    onCameraChange(gestureCameraRef.current);
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialCamera={initialCamera}
      // Keeps Google's logo uncovered, as its terms require. Android crashes on it before onMapReady.
      mapPadding={isReady ? { ...insets, left: 0, right: 0 } : undefined}
      paddingAdjustmentBehavior="never"
      customMapStyle={MAP_STYLE}
      userInterfaceStyle="light"
      minZoomLevel={toGoogleZoom(MAX_METERS_PER_POINT, venueLat)}
      maxZoomLevel={toGoogleZoom(MIN_METERS_PER_POINT, venueLat)}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsBuildings={false}
      showsIndoors={false}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={onLoad}
      onRegionChangeStart={(_region, { isGesture }) => {
        if (isGesture) onCameraChange(camera);
      }}
      onRegionChangeComplete={(_region, { isGesture }) => {
        if (isGesture || isMovedByMarkerRef.current) void reportCamera();
        isMovedByMarkerRef.current = false;
      }}
      onMarkerPress={({ nativeEvent }) => {
        // iOS ignores moveOnMarkerPress, and centers the map on the marker.
        isMovedByMarkerRef.current = Platform.OS === 'ios';
        onPress(fromCoordinate(nativeEvent.coordinate));
      }}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') onPress(fromCoordinate(nativeEvent.coordinate));
      }}
    >
      {/* Android ignores a polygon's zIndex and stacks by insertion, so a new level remounts all. */}
      <GoogleBaseLayer
        key={scene.base.level}
        base={scene.base}
        metersPerPoint={camera.metersPerPoint}
      />
      <GoogleLines
        lines={scene.routeLines}
        metersPerPoint={camera.metersPerPoint}
        zIndex={ROUTE_Z_INDEX}
      />
      <GoogleAnnotations annotations={annotations} />
      {position && <GooglePosition position={position} />}
    </MapView>
  );
}

function createGoogleCamera(lat: number, lng: number, zoom: number): Camera {
  return { center: toCoordinate({ lat, lng }), zoom, heading: 0, pitch: 0 };
}
