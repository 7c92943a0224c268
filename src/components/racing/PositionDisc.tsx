import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { formatOrdinal } from '@/domain/racing/raceText';

/** A null `position` is a horse that ran and finished behind the recorded places. */
export function PositionDisc({ position }: { position: number | null }): ReactElement {
  const isFirst = position === 1;
  return (
    <View
      className={`min-h-10 min-w-10 items-center justify-center rounded-full px-1 ${isFirst ? 'bg-warningTint' : 'bg-muted'}`}
    >
      <AppText
        variant="labelStrong"
        color={isFirst ? 'accentText' : 'secondary'}
        maxFontSizeMultiplier={1.4}
      >
        {position === null ? 'Ran' : formatOrdinal(position)}
      </AppText>
    </View>
  );
}
