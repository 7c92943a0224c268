import { useEffect, useMemo } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  getPointAtOffset,
  MAX_METERS_PER_POINT,
  MIN_METERS_PER_POINT,
  type ScreenOffset,
} from '@/domain/map/camera';
import { CAMERA_ANIMATION_MS, type MapRendererProps } from './mapRenderers';
import { fromWorldPoint, toWorldPoint, type WorldPoint } from './svgGeometry';

// A flick carries on as far as this much time at its final speed.
const FLING_SECONDS = 0.12;
const DOUBLE_TAP_DELAY_MS = 220;
const DOUBLE_TAP_ZOOM_FACTOR = 2;
const MAX_TAP_DISTANCE_POINTS = 12;
const MAX_OVERSCROLL_POINTS = 150;

/** The camera in world coordinates. A type alias, because withTiming needs an index signature. */
export type LiveCamera = { x: number; y: number; metersPerPoint: number };

/** Keeps the point at `offset` from the middle of the viewport where it is. */
function zoomAround(camera: LiveCamera, offset: ScreenOffset, factor: number): LiveCamera {
  'worklet';
  const unclamped = camera.metersPerPoint / factor;
  const metersPerPoint = Math.min(MAX_METERS_PER_POINT, Math.max(MIN_METERS_PER_POINT, unclamped));
  const change = camera.metersPerPoint - metersPerPoint;
  return { x: camera.x + offset.x * change, y: camera.y + offset.y * change, metersPerPoint };
}

function panBy({ x, y, metersPerPoint }: LiveCamera, offset: ScreenOffset): LiveCamera {
  'worklet';
  return { x: x - offset.x * metersPerPoint, y: y - offset.y * metersPerPoint, metersPerPoint };
}

/** Gestures move `liveCamera` on the UI thread, and React hears only of their start and end. */
export function useSvgCamera({
  scene,
  camera,
  viewport,
  onCameraChange,
  onPress,
}: MapRendererProps): {
  liveCamera: SharedValue<LiveCamera>;
  gesture: ComposedGesture;
} {
  const { southWest: origin, northEast } = scene.base.bounds;
  const { x, y } = toWorldPoint(origin, camera.center);
  const { metersPerPoint } = camera;
  const liveCamera = useSharedValue<LiveCamera>({ x, y, metersPerPoint });
  const activeGestureCount = useSharedValue(0);
  // Depends on `camera` itself, so that a drag past the venue's edge springs back to equal values.
  const targetCamera = useMemo(
    () => ({ ...toWorldPoint(origin, camera.center), metersPerPoint: camera.metersPerPoint }),
    [camera, origin],
  );

  useEffect(() => {
    if (activeGestureCount.get() > 0) return;
    const timing = { duration: CAMERA_ANIMATION_MS, easing: Easing.out(Easing.cubic) };
    liveCamera.set(withTiming(targetCamera, timing));
  }, [activeGestureCount, liveCamera, targetCamera]);

  function reportCamera(newCamera: LiveCamera): void {
    const center = clampToVenue(newCamera, toWorldPoint(origin, northEast));
    onCameraChange({
      center: fromWorldPoint(origin, center),
      metersPerPoint: newCamera.metersPerPoint,
    });
  }

  function reportPress(pressCamera: LiveCamera, offset: ScreenOffset): void {
    const center = fromWorldPoint(origin, pressCamera);
    onPress(getPointAtOffset({ center, metersPerPoint: pressCamera.metersPerPoint }, offset));
  }

  const getOffset = (viewX: number, viewY: number): ScreenOffset => {
    'worklet';
    return { x: viewX - viewport.width / 2, y: viewY - viewport.height / 2 };
  };
  const startGesture = (): void => {
    'worklet';
    activeGestureCount.set(activeGestureCount.get() + 1);
    scheduleOnRN(reportCamera, liveCamera.get());
  };
  const endGesture = (finalCamera: LiveCamera): void => {
    'worklet';
    activeGestureCount.set(activeGestureCount.get() - 1);
    if (activeGestureCount.get() === 0) scheduleOnRN(reportCamera, finalCamera);
  };

  const pan = Gesture.Pan()
    .withTestId('map-pan')
    .averageTouches(true)
    .onStart(startGesture)
    .onChange(({ changeX, changeY }) => {
      liveCamera.set(panBy(liveCamera.get(), { x: changeX, y: changeY }));
    })
    .onEnd(({ velocityX, velocityY }) => {
      endGesture(
        panBy(liveCamera.get(), { x: velocityX * FLING_SECONDS, y: velocityY * FLING_SECONDS }),
      );
    });
  const pinch = Gesture.Pinch()
    .withTestId('map-pinch')
    .onStart(startGesture)
    .onChange(({ focalX, focalY, scaleChange }) => {
      liveCamera.set(zoomAround(liveCamera.get(), getOffset(focalX, focalY), scaleChange));
    })
    .onEnd(() => {
      endGesture(liveCamera.get());
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_DELAY_MS)
    .maxDistance(2 * MAX_TAP_DISTANCE_POINTS)
    .onStart((event) => {
      const offset = getOffset(event.x, event.y);
      scheduleOnRN(reportCamera, zoomAround(liveCamera.get(), offset, DOUBLE_TAP_ZOOM_FACTOR));
    });
  const tap = Gesture.Tap()
    .withTestId('map-tap')
    .maxDistance(MAX_TAP_DISTANCE_POINTS)
    .onStart((event) => {
      scheduleOnRN(reportPress, liveCamera.get(), getOffset(event.x, event.y));
    });

  const gesture = Gesture.Race(Gesture.Simultaneous(pan, pinch), Gesture.Exclusive(doubleTap, tap));
  return { liveCamera, gesture };
}

/** This renderer draws nothing beyond the venue, so the camera stays close enough to see it. */
function clampToVenue({ x, y, metersPerPoint }: LiveCamera, northEast: WorldPoint): WorldPoint {
  const marginMeters = MAX_OVERSCROLL_POINTS * metersPerPoint;
  return {
    x: Math.min(northEast.x + marginMeters, Math.max(-marginMeters, x)),
    y: Math.min(marginMeters, Math.max(northEast.y - marginMeters, y)),
  };
}
