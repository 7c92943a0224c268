import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { type ColorName, colors, textStyles } from '@/constants/tokens';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof textStyles;
  color?: ColorName;
  /** Equal-width digits, for money, odds and times. */
  isTabular?: boolean;
}

const MAX_FONT_SCALE = 2;

export function AppText({
  variant = 'body',
  color = 'primary',
  isTabular = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        textStyles[variant],
        { color: colors[color] },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...textProps}
    />
  );
}
