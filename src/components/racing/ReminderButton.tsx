import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { colors } from '@/constants/tokens';
import type { Reminder } from '@/hooks/racing/useReminder';

interface ReminderButtonProps {
  reminder: Reminder;
  label: string;
}

export function ReminderButton({
  reminder: { isSet, toggle },
  label,
}: ReminderButtonProps): ReactElement {
  const Icon = isSet ? BellRing : Bell;
  const color = isSet ? 'inverse' : 'brand';
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isSet}
      onPress={toggle}
      className="min-h-11 justify-center active:opacity-70"
    >
      <View
        className={`min-h-9 flex-row items-center gap-1.5 rounded-full border px-3 ${isSet ? 'border-brand bg-brand' : 'border-tintBorder bg-card'}`}
      >
        <Icon size={16} color={colors[color]} />
        <AppText variant="labelStrong" color={color}>
          {label}
        </AppText>
      </View>
    </Pressable>
  );
}
