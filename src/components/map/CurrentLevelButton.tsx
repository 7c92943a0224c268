import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, type ReactElement, useState } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { SelectableRow } from '@/components/ui/SelectableRow';
import { WrappingRow } from '@/components/ui/WrappingRow';
import { colors, shadows } from '@/constants/tokens';
import { resolveLevel } from '@/domain/map/levels';
import { isAccuracyPoor } from '@/domain/routing';
import { useCurrentLevel, usePositionSelector } from '@/hooks/map/usePosition';
import { useVenueMap } from '@/hooks/map/useVenue';
import { useOriginSelector } from '@/hooks/map/useWalkingOrigin';

/** Shows and edits the level that the visitor is on. A picked start carries its own level. */
export const CurrentLevelButton = memo(function CurrentLevelButton({
  onChange,
}: {
  onChange?: (level: number) => void;
}): ReactElement | null {
  const venue = useVenueMap();
  const { level, confirmLevel } = useCurrentLevel();
  const startsAtPosition = useOriginSelector(({ origin }) => origin?.source === 'position');
  const [isOpen, setIsOpen] = useState(false);
  const outsideLevels = usePositionSelector((position) =>
    isOpen && position && !isAccuracyPoor(position.accuracyMeters)
      ? venue.levels.filter((option) => resolveLevel(venue, position, option) !== option)
      : [],
  );
  if (venue.levels.length < 2 || !startsAtPosition) return null;

  return (
    <>
      <Pressable
        role="button"
        aria-label={`You’re on Level ${level}`}
        accessibilityHint="Changes your level"
        onPress={() => setIsOpen(true)}
        className="min-h-11 shrink justify-center active:opacity-70"
      >
        <View
          style={shadows.floating}
          className="min-h-9 flex-row items-center gap-1 rounded-full bg-card pl-3.5 pr-2.5"
        >
          <AppText
            variant="labelStrong"
            color="secondary"
            maxFontSizeMultiplier={1.4}
            className="shrink"
          >
            You’re on L{level}
          </AppText>
          <ChevronDown size={16} color={colors.secondary} />
        </View>
      </Pressable>
      <ModalSheet
        isVisible={isOpen}
        title="Which level are you on?"
        message="Your phone can’t tell floors apart. Routes start from the level you choose."
        onClose={() => setIsOpen(false)}
      >
        {venue.levels.map((option) => {
          const isOutside = outsideLevels.includes(option);
          return (
            <SelectableRow
              key={option}
              isSelected={option === level}
              isDisabled={isOutside}
              onPress={() => {
                confirmLevel(option);
                onChange?.(option);
                setIsOpen(false);
              }}
            >
              <WrappingRow className="flex-1">
                <AppText variant="bodyStrong" color={isOutside ? 'tertiary' : 'primary'}>
                  Level {option}
                </AppText>
                {isOutside && (
                  <AppText variant="label" color="tertiary">
                    Not where you are
                  </AppText>
                )}
              </WrappingRow>
            </SelectableRow>
          );
        })}
      </ModalSheet>
    </>
  );
});
