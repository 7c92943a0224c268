import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { shadows } from '@/constants/tokens';
import { useVenueMap } from '@/hooks/map/useVenue';
import { useAdapters } from '@/hooks/useDependencies';

interface LevelSelectorProps {
  level: number;
  onChange: (level: number) => void;
}

/** Chooses the level that the map shows. */
export function LevelSelector({ level, onChange }: LevelSelectorProps): ReactElement | null {
  const { haptics } = useAdapters();
  const { levels } = useVenueMap();
  if (levels.length < 2) return null;
  return (
    <View
      role="radiogroup"
      aria-label="Level shown"
      style={shadows.floating}
      className="ml-auto max-w-[70%] flex-row flex-wrap rounded-button bg-card"
    >
      {levels.map((option) => (
        <Pressable
          key={option}
          role="radio"
          aria-label={`Show Level ${option}`}
          aria-checked={option === level}
          onPress={() => {
            haptics.signalSelection();
            onChange(option);
          }}
          className="h-11 w-11 p-1 active:opacity-70"
        >
          <View
            className={`flex-1 items-center justify-center rounded-[10px] ${option === level ? 'bg-selected' : 'bg-card'}`}
          >
            <AppText
              variant="labelStrong"
              color={option === level ? 'brandPressed' : 'secondary'}
              maxFontSizeMultiplier={1.4}
            >
              L{option}
            </AppText>
          </View>
        </Pressable>
      ))}
    </View>
  );
}
