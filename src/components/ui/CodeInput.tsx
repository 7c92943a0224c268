import { type ReactElement, useEffect } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { AppText } from './AppText';
import { FieldError } from './FieldError';

const CELLS_PER_ROW = 6;
const SHAKE_OFFSETS = [-8, 8, -5, 5, 0];

interface CodeInputProps {
  length: number;
  value: string;
  onChange: (digits: string) => void;
  errorMessage?: string;
}

/** One invisible input lies over the cells, so that paste and autofill work. */
export function CodeInput({ length, value, onChange, errorMessage }: CodeInputProps): ReactElement {
  const shakeOffset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: shakeOffset.get() }] }));
  useEffect(() => {
    if (!errorMessage) return;
    const steps = SHAKE_OFFSETS.map((offset) => withTiming(offset, { duration: 50 }));
    shakeOffset.set(withSequence(...steps));
  }, [errorMessage, shakeOffset]);

  function getBorderClassName(index: number): string {
    if (errorMessage) return 'border-danger';
    return index === value.length ? 'border-brand' : 'border-borderStrong';
  }

  return (
    <View className="gap-2">
      <Animated.View style={shakeStyle}>
        <View aria-hidden className="-m-1 flex-row flex-wrap">
          {Array.from({ length }, (_, index) => (
            <View
              key={index}
              style={{ width: `${Math.floor(1000 / CELLS_PER_ROW) / 10}%` }}
              className="p-1"
            >
              <View
                className={`min-h-14 items-center justify-center rounded-input border-[1.5px] bg-card ${getBorderClassName(index)}`}
              >
                <AppText variant="instruction" maxFontSizeMultiplier={1.5}>
                  {value[index]}
                </AppText>
              </View>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={`${length}-digit code`}
          value={value}
          onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, length))}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          caretHidden
          // iOS ignores touches on a view whose opacity is below 0.01.
          style={[StyleSheet.absoluteFill, { opacity: 0.02, color: 'transparent' }]}
        />
      </Animated.View>
      {errorMessage ? <FieldError message={errorMessage} /> : null}
    </View>
  );
}
