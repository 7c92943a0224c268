import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { type IllustrationName, ILLUSTRATIONS } from '@/constants/illustrations';

interface IllustrationProps {
  name: IllustrationName;
  size: number;
}

export function Illustration({ name, size }: IllustrationProps): ReactElement {
  return (
    <Image
      source={ILLUSTRATIONS[name]}
      accessibilityLabel=""
      style={{ width: size, height: size }}
    />
  );
}
