import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

interface StatRowProps {
  stats: { label: string; value: string }[];
}

/** Key figures side by side, each under its label. */
export function StatRow({ stats }: StatRowProps): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-y-2 py-3.5">
      {stats.map(({ label, value }) => (
        <View key={label} accessible className="min-w-[30%] grow items-center gap-0.5 px-3">
          <AppText variant="overline" color="tertiary">
            {label}
          </AppText>
          <AppText variant="display" isTabular className="text-center">
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}
