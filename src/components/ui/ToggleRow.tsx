import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useAdapters } from '@/hooks/useDependencies';
import { ListRow } from './ListRow';

interface ToggleRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch. */
export function ToggleRow({ isOn, onChange, ...rowProps }: ToggleRowProps): ReactElement {
  const { haptics } = useAdapters();
  return (
    <Pressable
      role="switch"
      aria-label={rowProps.title}
      aria-checked={isOn}
      onPress={() => {
        haptics.signalSelection();
        onChange(!isOn);
      }}
      className="active:opacity-70"
    >
      <ListRow
        {...rowProps}
        trailing={
          <View
            className={`h-7 w-12 rounded-full p-0.5 ${isOn ? 'items-end bg-brand' : 'items-start bg-borderStrong'}`}
          >
            <View className="h-6 w-6 rounded-full bg-card" />
          </View>
        }
      />
    </Pressable>
  );
}
