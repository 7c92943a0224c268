import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { colors } from '@/constants/tokens';
import { useAdapters } from '@/hooks/useDependencies';

interface SelectableRowProps {
  children: ReactNode;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  isDisabled?: boolean;
}

export function SelectableRow({
  children,
  isSelected,
  onPress,
  role = 'radio',
  isDisabled = false,
}: SelectableRowProps): ReactElement {
  const { haptics } = useAdapters();
  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => {
        haptics.signalSelection();
        onPress();
      }}
      className={`min-h-[52px] flex-row items-center gap-3 rounded-card border-[1.5px] px-4 py-3 active:opacity-80 ${isSelected ? 'border-brand bg-selected' : 'border-divider bg-card'}`}
    >
      {children}
      {!isDisabled && <SelectionMark isSelected={isSelected} isRadio={role === 'radio'} />}
    </Pressable>
  );
}

function SelectionMark({
  isSelected,
  isRadio,
}: {
  isSelected: boolean;
  isRadio: boolean;
}): ReactElement {
  return (
    <View
      className={`h-[22px] w-[22px] items-center justify-center ${isRadio ? 'rounded-full' : 'rounded-md'} ${isSelected ? 'bg-brand' : 'border-[1.5px] border-borderStrong bg-card'}`}
    >
      {isSelected && isRadio && <View className="h-2 w-2 rounded-full bg-card" />}
      {isSelected && !isRadio && <Check size={16} color={colors.inverse} />}
    </View>
  );
}
