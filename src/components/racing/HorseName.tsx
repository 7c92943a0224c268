import type { ReactElement } from 'react';
import { AppText, type AppTextProps } from '@/components/ui/AppText';
import type { RaceEntry } from '@/types/racing';

/** Struck through when the entry is scratched. */
export function HorseName({
  entry,
  ...textProps
}: AppTextProps & { entry: RaceEntry }): ReactElement {
  return (
    <AppText
      color={entry.scratched ? 'tertiary' : 'primary'}
      style={entry.scratched && { textDecorationLine: 'line-through' }}
      {...textProps}
    >
      {entry.horseName}
    </AppText>
  );
}
