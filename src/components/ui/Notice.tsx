import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { colors, type Tone, tones } from '@/constants/tokens';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { AppText } from './AppText';
import { WrappingRow } from './WrappingRow';

interface NoticeProps {
  message: string;
  tone: Tone;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
}

/** An inline message. A screen reader announces one whose tone is danger. */
export function Notice({ message, tone, icon: Icon = Info, action }: NoticeProps): ReactElement {
  const { text, fill } = tones[tone];
  useAnnouncement(tone === 'danger' ? message : undefined);

  return (
    <View
      style={{ backgroundColor: colors[fill] }}
      className="min-h-11 flex-row items-center gap-2.5 rounded-input px-3.5"
    >
      <Icon size={16} color={colors[text]} />
      <WrappingRow className="flex-1 gap-y-1 py-[13px]">
        <AppText variant="label" color={text} className="grow basis-2/3">
          {message}
        </AppText>
        {action && (
          <Pressable
            role="button"
            onPress={() => action.onPress()}
            // The margins cancel the padding, which makes the touch target 44 high.
            className="-mx-2 -my-[13px] px-2 py-[13px] active:opacity-60"
          >
            <AppText variant="labelStrong" color={text} className="underline">
              {action.label}
            </AppText>
          </Pressable>
        )}
      </WrappingRow>
    </View>
  );
}
