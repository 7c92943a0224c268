import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { colors } from '@/constants/tokens';
import { insertNonBreakingSpaces } from '@/domain/map/instructionText';
import type { RouteStep } from '@/domain/routing';
import { useFormatDistance } from '@/hooks/map/useFormatDistance';
import { MANEUVER_ICONS } from './icons';

export const RouteStepRow = memo(function RouteStepRow({
  step,
}: {
  step: RouteStep;
}): ReactElement {
  const formatDistance = useFormatDistance();
  const Icon = MANEUVER_ICONS[step.maneuver];
  // The length of a level change stands for its waiting time, and is no distance to walk.
  const hasDistance = step.meters > 0 && step.targetLevel === null;
  return (
    <View accessible className="min-h-14 flex-row items-center gap-3 py-2.5">
      <View className="h-9 w-9 items-center justify-center rounded-full bg-tint">
        <Icon size={18} color={colors.brand} />
      </View>
      <View className="flex-1">
        <AppText>{insertNonBreakingSpaces(step.instruction)}</AppText>
        {step.detail ? (
          <AppText variant="label" color="tertiary">
            {step.detail}
          </AppText>
        ) : null}
      </View>
      {hasDistance && (
        <AppText variant="label" color="secondary" isTabular>
          {formatDistance(step.meters)}
        </AppText>
      )}
    </View>
  );
});
