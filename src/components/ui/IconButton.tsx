import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { type ColorName, colors, shadows } from '@/constants/tokens';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  /** A white disc with a shadow, for use over artwork or the map. */
  isFloating?: boolean;
  color?: ColorName;
}

/** A disc of 36 in a touch target of 44. */
export function IconButton({
  icon: Icon,
  label,
  onPress,
  isFloating = false,
  color = 'primary',
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="h-11 w-11 items-center justify-center active:opacity-70"
    >
      <View
        style={isFloating && shadows.floating}
        className={`h-9 w-9 items-center justify-center rounded-full ${isFloating ? 'bg-card' : 'bg-divider'}`}
      >
        <Icon size={20} color={colors[color]} />
      </View>
    </Pressable>
  );
}
