import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

interface FactRowProps {
  label: string;
  value: string;
}

export function FactRow({ label, value }: FactRowProps): ReactElement {
  return (
    <View accessible className="min-h-11 flex-row items-center justify-between gap-4 py-2.5">
      <AppText variant="label" color="secondary">
        {label}
      </AppText>
      <AppText variant="bodyStrong" isTabular className="flex-1 text-right">
        {value}
      </AppText>
    </View>
  );
}
