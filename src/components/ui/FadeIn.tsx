import type { ReactElement, ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { FadeIn as FadeInAnimation } from 'react-native-reanimated';
import { FADE_DURATION_MS } from '@/constants/tokens';

// Reanimated skips this when the system asks for reduced motion.
const ENTERING_ANIMATION = FadeInAnimation.duration(FADE_DURATION_MS);

interface FadeInProps {
  children: ReactNode;
  style?: ViewStyle;
}

export function FadeIn({ children, style }: FadeInProps): ReactElement {
  return (
    <Animated.View entering={ENTERING_ANIMATION} style={style}>
      {children}
    </Animated.View>
  );
}
