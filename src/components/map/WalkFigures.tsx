import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { formatWalkingTime } from '@/domain/map/formatDistance';
import type { Walk } from '@/domain/routing';
import { useFormatDistance } from '@/hooks/map/useFormatDistance';

interface WalkFiguresProps {
  walk: Walk;
  variant?: 'instruction' | 'bodyStrong';
}

export function WalkFigures({ walk, variant = 'bodyStrong' }: WalkFiguresProps): ReactElement {
  const formatDistance = useFormatDistance();
  return (
    // The large figures can wrap to the start of a line, and the small ones end a list row.
    <View className={variant === 'instruction' ? 'items-start' : 'items-end'}>
      <AppText variant={variant} isTabular>
        {formatWalkingTime(walk)}
      </AppText>
      <AppText variant="caption" color="tertiary" isTabular>
        {formatDistance(walk.meters)}
      </AppText>
    </View>
  );
}
