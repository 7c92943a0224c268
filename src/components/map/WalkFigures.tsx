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
    <View className="items-end">
      <AppText variant={variant} isTabular>
        {formatWalkingTime(walk)}
      </AppText>
      <AppText variant="caption" color="tertiary" isTabular>
        {formatDistance(walk.meters)}
      </AppText>
    </View>
  );
}
