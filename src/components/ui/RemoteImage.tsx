import { Image, type ImageContentFit, type ImageStyle } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { POSTER_IMAGE } from '@/constants/illustrations';
import { colors, FADE_DURATION_MS } from '@/constants/tokens';
import { useAdapters } from '@/hooks/useDependencies';

interface RemoteImageProps {
  /** A path from the API, such as /media/<id>. */
  path: string | null;
  style: ImageStyle;
  contentFit?: ImageContentFit;
  /** A bundled image, shown when there is no picture or it cannot be loaded. */
  fallback?: number;
}

/** A decorative picture from the server. expo-image keeps it on disk for use offline. */
export function RemoteImage({
  path,
  style,
  contentFit = 'cover',
  fallback = POSTER_IMAGE,
}: RemoteImageProps): ReactElement {
  const { apiUrl } = useAdapters();
  const [failedPath, setFailedPath] = useState<string | null>(null);
  return (
    <Image
      source={path && path !== failedPath ? { uri: apiUrl + path } : fallback}
      recyclingKey={path}
      onError={() => setFailedPath(path)}
      accessibilityLabel=""
      contentFit={contentFit}
      transition={FADE_DURATION_MS}
      style={[{ backgroundColor: colors.tintBorder }, style]}
    />
  );
}
