import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Modal, View } from 'react-native';

interface ScreenModalProps {
  label: string;
  children: ReactNode;
  /** Android's back button and VoiceOver's escape gesture. */
  onDismiss: () => void;
}

/**
 * A native modal that is hidden while its screen is covered. It would otherwise stay above the
 * screen that a link, a push or a 401 opens, and iOS presents only one modal at a time.
 */
export function ScreenModal({ label, children, onDismiss }: ScreenModalProps): ReactElement | null {
  const isFocused = useIsFocused();
  if (!isFocused) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onDismiss}
    >
      <View className="flex-1" onAccessibilityEscape={onDismiss}>
        {children}
      </View>
    </Modal>
  );
}
