import { type ReactElement, type ReactNode, useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { FADE_DURATION_MS } from '@/constants/tokens';

interface FadeInProps {
  children: ReactNode;
  style?: ViewStyle;
}

/** Reanimated skips the animation when the system asks for reduced motion. */
export function FadeIn({ children, style }: FadeInProps): ReactElement {
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withTiming(1, { duration: FADE_DURATION_MS })), [opacity]);
  return <Animated.View style={[style, fadeStyle]}>{children}</Animated.View>;
}
