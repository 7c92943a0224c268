import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { type ComponentType, type ReactElement, useEffect } from 'react';

export interface VideoPlayerProps {
  url: string;
  /** Turning false pauses playback. */
  isVisible: boolean;
  onReady: () => void;
  onError: () => void;
}

/** Fills its parent and starts playing on mount, with the system's controls and fullscreen. */
export type VideoPlayer = ComponentType<VideoPlayerProps>;

export function ExpoVideoPlayer({
  url,
  isVisible,
  onReady,
  onError,
}: VideoPlayerProps): ReactElement {
  const player = useVideoPlayer(url);
  const { status } = useEvent(player, 'statusChange', { status: player.status });

  useEffect(() => player.play(), [player]);

  useEffect(() => {
    if (!isVisible) player.pause();
  }, [isVisible, player]);

  useEffect(() => {
    if (status === 'readyToPlay') onReady();
    if (status === 'error') onError();
  }, [onError, onReady, status]);

  return (
    <VideoView
      player={player}
      playsInline
      contentFit="contain"
      fullscreenOptions={{ enable: true, orientation: 'landscape' }}
      // Android's default SurfaceView does not follow a screen transition.
      surfaceType="textureView"
      style={{ width: '100%', height: '100%' }}
    />
  );
}
