import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { colors, shadows } from '@/constants/tokens';
import { insertNonBreakingSpaces } from '@/domain/map/instructionText';
import type { Guidance } from '@/domain/routing';
import { useFormatDistance } from '@/hooks/map/useFormatDistance';
import { useAdapters } from '@/hooks/useDependencies';
import { MANEUVER_ICONS } from './icons';

// Closer than this, GPS cannot tell a distance from none.
const MIN_SHOWN_METERS = 5;

export function TurnBanner({ guidance }: { guidance: Guidance }): ReactElement {
  const { haptics } = useAdapters();
  const formatDistance = useFormatDistance();
  const { step, metersToStep, hasArrived } = guidance;
  const Icon = MANEUVER_ICONS[step.maneuver];
  const distanceText =
    metersToStep < MIN_SHOWN_METERS ? 'Now' : `In ${formatDistance(metersToStep)}`;
  const instruction = hasArrived ? 'You’ve arrived' : step.instruction;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(instruction);
    if (hasArrived) haptics.signalSuccess();
    else haptics.signalSelection();
  }, [haptics, hasArrived, instruction]);

  return (
    <View
      testID="turn-banner"
      accessible
      style={shadows.floating}
      className={`min-h-20 flex-row items-center gap-3 rounded-card px-4 py-3 ${hasArrived ? 'bg-success' : 'bg-brand'}`}
    >
      <View className="h-12 w-12 items-center justify-center rounded-full bg-card/20">
        <Icon size={26} color={colors.inverse} />
      </View>
      <View className="flex-1 gap-0.5">
        {!hasArrived && (
          <AppText variant="bodyStrong" color="inverse" isTabular maxFontSizeMultiplier={1.5}>
            {distanceText}
          </AppText>
        )}
        <AppText variant="instruction" color="inverse" maxFontSizeMultiplier={1.5}>
          {insertNonBreakingSpaces(instruction)}
        </AppText>
        {step.detail ? (
          <AppText
            variant={hasArrived ? 'bodyStrong' : 'label'}
            color="inverse"
            maxFontSizeMultiplier={1.5}
          >
            {step.detail}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}
