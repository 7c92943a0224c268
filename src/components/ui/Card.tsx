import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { shadows } from '@/constants/tokens';

interface CardProps {
  children: ReactNode;
  /** Padding and layout classes. Replaces the default padding. */
  className?: string;
  isFeatured?: boolean;
  onPress?: () => void;
  label?: string;
}

export function Card({
  children,
  className = 'p-4',
  isFeatured = false,
  onPress,
  label,
}: CardProps): ReactElement {
  const style = isFeatured ? shadows.raised : shadows.card;
  const cardClassName = `overflow-hidden bg-card ${isFeatured ? 'rounded-sheet' : 'rounded-card'} ${className}`;
  if (!onPress) {
    return (
      <View style={style} className={cardClassName}>
        {children}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={style}
      className={`${cardClassName} active:opacity-80`}
    >
      {children}
    </Pressable>
  );
}
