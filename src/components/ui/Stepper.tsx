import type { LucideIcon } from 'lucide-react-native';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { colors } from '@/constants/tokens';
import { useAdapters } from '@/hooks/useDependencies';
import { AppText } from './AppText';

interface StepperProps {
  /** Completes the buttons' labels: "Add one ticket". */
  itemName: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ itemName, value, min, max, onChange }: StepperProps): ReactElement {
  const { haptics } = useAdapters();
  function changeValue(nextValue: number): void {
    haptics.signalSelection();
    AccessibilityInfo.announceForAccessibility(String(nextValue));
    onChange(nextValue);
  }

  return (
    <View className="flex-row items-center rounded-input bg-muted">
      <StepButton
        icon={Minus}
        label={`Remove one ${itemName}`}
        isDisabled={value <= min}
        onPress={() => changeValue(value - 1)}
      />
      <AppText variant="bodyStrong" isTabular className="min-w-4 text-center">
        {value}
      </AppText>
      <StepButton
        icon={Plus}
        label={`Add one ${itemName}`}
        isDisabled={value >= max}
        onPress={() => changeValue(value + 1)}
      />
    </View>
  );
}

interface StepButtonProps {
  icon: LucideIcon;
  label: string;
  isDisabled: boolean;
  onPress: () => void;
}

function StepButton({ icon: Icon, label, isDisabled, onPress }: StepButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className="h-11 w-11 items-center justify-center rounded-input active:bg-tintBorder"
    >
      <Icon size={18} color={isDisabled ? colors.borderStrong : colors.brand} />
    </Pressable>
  );
}
