import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactElement, useState } from 'react';
import { Notice } from '@/components/ui/Notice';
import { colors, FADE_DURATION_MS, radii } from '@/constants/tokens';
import type { RequestEntry } from '@/domain/requests';
import { useRequestPhotoSource } from '@/hooks/requests/useRequestPhotoSource';

export function RequestPhoto({ entry }: { entry: RequestEntry }): ReactElement | null {
  const source = useRequestPhotoSource(entry);
  const [failedUri, setFailedUri] = useState<string>();
  const [aspectRatio, setAspectRatio] = useState(4 / 3);
  if (!source) return null;
  if (source.uri === failedUri) {
    const action = { label: 'Retry', onPress: () => setFailedUri(undefined) };
    return (
      <Notice tone="neutral" icon={ImageOff} message="Your photo didn’t load." action={action} />
    );
  }
  return (
    <Image
      source={source}
      accessible
      accessibilityLabel="Your photo"
      // The disk cache would keep the photo after sign-out.
      cachePolicy="memory"
      transition={FADE_DURATION_MS}
      onLoad={({ source: { width, height } }) => setAspectRatio(Math.max(width / height, 3 / 4))}
      onError={() => setFailedUri(source.uri)}
      style={{ aspectRatio, borderRadius: radii.card, backgroundColor: colors.divider }}
    />
  );
}
