import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType, ReactElement } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { type ColorName, colors } from '@/constants/tokens';
import { AppText } from './AppText';

const VARIANTS = {
  primary: { className: 'bg-brand active:bg-brandPressed', color: 'inverse' },
  outline: { className: 'border-[1.5px] border-tintBorder bg-card active:bg-tint', color: 'brand' },
  neutral: { className: 'border border-borderStrong bg-card active:bg-muted', color: 'primary' },
  tint: { className: 'bg-tint active:bg-tintBorder', color: 'brandPressed' },
  muted: { className: 'bg-muted active:bg-divider', color: 'primary' },
  danger: { className: 'bg-danger active:opacity-90', color: 'inverse' },
  text: { className: 'active:bg-tint', color: 'brand' },
} satisfies Record<string, { className: string; color: ColorName }>;

export interface ButtonIconProps {
  size: number;
  color: string;
}

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: ComponentType<ButtonIconProps>;
  trailingIcon?: LucideIcon;
  /** Shown at the right edge, such as a total. */
  detail?: string;
  isLoading?: boolean;
  /** Disables the button, and is shown under it. */
  disabledReason?: string;
  /** Layout classes, such as flex-1. */
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  trailingIcon: TrailingIcon,
  detail,
  isLoading = false,
  disabledReason,
  className,
}: ButtonProps): ReactElement {
  const { className: variantClassName, color } = VARIANTS[variant];
  return (
    <View className={className}>
      <Pressable
        role="button"
        aria-label={detail ? `${label}, ${detail}` : label}
        aria-busy={isLoading}
        accessibilityHint={disabledReason}
        disabled={isLoading || disabledReason !== undefined}
        onPress={() => onPress()}
        className={`min-h-12 flex-row items-center justify-center gap-2 rounded-button px-4 py-2 active:scale-[0.97] ${variantClassName} ${disabledReason === undefined ? '' : 'opacity-50'}`}
      >
        {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
        {Icon && !isLoading && (
          <View>
            <Icon size={18} color={colors[color]} />
          </View>
        )}
        <AppText
          variant="bodyStrong"
          color={color}
          className={detail ? 'flex-1' : 'shrink text-center'}
        >
          {label}
        </AppText>
        {detail ? (
          <AppText variant="bodyStrong" color={color} isTabular>
            {detail}
          </AppText>
        ) : null}
        {TrailingIcon && (
          <View>
            <TrailingIcon size={18} color={colors[color]} />
          </View>
        )}
      </Pressable>
      {disabledReason ? (
        <AppText variant="caption" color="secondary" className="mt-1.5 text-center">
          {disabledReason}
        </AppText>
      ) : null}
    </View>
  );
}
