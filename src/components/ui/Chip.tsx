import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode, Ref } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { colors, shadows } from '@/constants/tokens';
import { useAdapters } from '@/hooks/useDependencies';
import { AppText } from './AppText';

interface ChipProps {
  label: string;
  /** Omitted for a chip that is a plain button. */
  isSelected?: boolean;
  onPress: () => void;
  icon?: LucideIcon;
  /** `radio` when one chip of the row is selected, `checkbox` when several can be. */
  role?: 'radio' | 'checkbox';
}

export function Chip({
  label,
  isSelected,
  onPress,
  icon: Icon,
  role = 'radio',
}: ChipProps): ReactElement {
  const { haptics } = useAdapters();
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => {
        haptics.signalSelection();
        onPress();
      }}
      className="min-h-11 justify-center active:opacity-70"
    >
      <View
        style={shadows.card}
        className={`min-h-9 flex-row items-center gap-1.5 rounded-full border px-3.5 ${isSelected ? 'border-brand bg-brand' : 'border-divider bg-card'}`}
      >
        {Icon && <Icon size={16} color={isSelected ? colors.inverse : colors.secondary} />}
        <AppText variant="labelStrong" color={isSelected ? 'inverse' : 'secondary'}>
          {label}
        </AppText>
      </View>
    </Pressable>
  );
}

interface ChipRowProps {
  children: ReactNode;
  ref?: Ref<ScrollView>;
}

/** Scrolls sideways. It brings its own gutter, so place it outside padded content. */
export function ChipRow({ children, ref }: ChipRowProps): ReactElement {
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName="gap-2 px-5"
    >
      {children}
    </ScrollView>
  );
}
