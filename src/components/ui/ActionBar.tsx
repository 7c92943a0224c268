import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shadows } from '@/constants/tokens';

const MIN_BOTTOM_PADDING = 16;

export function ActionBar({ children }: { children: ReactNode }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      style={[shadows.actionBar, { paddingBottom: Math.max(bottom, MIN_BOTTOM_PADDING) }]}
      className="gap-2.5 bg-card px-5 pt-4"
    >
      {children}
    </View>
  );
}
