import { type ReactElement, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { colors, fonts } from '@/constants/tokens';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { WrappingRow } from './WrappingRow';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Shown opposite the label, such as "Optional" or a character count. */
  hint?: string;
  errorMessage?: string;
}

export function TextField({
  label,
  hint,
  errorMessage,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const focusBorder = isFocused ? 'border-brand' : 'border-borderStrong';
  return (
    <View className="gap-1.5">
      <WrappingRow>
        <AppText variant="labelStrong" color="secondary" className="shrink">
          {label}
        </AppText>
        {hint ? (
          <AppText variant="label" color="tertiary" isTabular>
            {hint}
          </AppText>
        ) : null}
      </WrappingRow>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.tertiary}
        maxFontSizeMultiplier={2}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={{ fontFamily: fonts.regular, fontSize: 16, color: colors.primary }}
        className={`rounded-input border-[1.5px] bg-card px-4 py-3 outline-none ${inputProps.multiline ? 'min-h-28' : 'min-h-[52px]'} ${errorMessage ? 'border-danger' : focusBorder}`}
        {...inputProps}
      />
      {errorMessage ? <FieldError message={errorMessage} /> : null}
    </View>
  );
}
