import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors, type Tone, tones } from '@/constants/tokens';
import { AppText } from './AppText';

export interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone, icon: Icon }: BadgeProps): ReactElement {
  const { text, fill } = tones[tone];
  return (
    <View
      style={{ backgroundColor: colors[fill] }}
      className="max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-[3px]"
    >
      {Icon && <Icon size={14} color={colors[text]} />}
      <AppText variant="labelStrong" color={text} isTabular className="shrink">
        {label}
      </AppText>
    </View>
  );
}
