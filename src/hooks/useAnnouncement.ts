import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * A screen reader speaks each new `message`, unless the screen is covered. Use this instead of
 * aria-live, which iOS ignores.
 */
export function useAnnouncement(message: string | undefined): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (message && isFocused) AccessibilityInfo.announceForAccessibility(message);
  }, [isFocused, message]);
}
