import { useIsFocused } from 'expo-router';
import { type RefObject, useEffect } from 'react';
import { Keyboard, type ScrollView, TextInput } from 'react-native';

// Leaves room for the error message under an input.
const MARGIN = 32;

/** iOS does not scroll to a multiline input when the keyboard shrinks the scroll view over it. */
export function useRevealFocusedInput(
  scrollViewRef: RefObject<ScrollView | null>,
  scrollOffsetRef: RefObject<number>,
): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return undefined;
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const scrollView = scrollViewRef.current;
      const viewport = scrollView?.getNativeScrollRef();
      const input = TextInput.State.currentlyFocusedInput();
      viewport?.measureInWindow((_x, viewportTop, _width, viewportHeight) => {
        input?.measureInWindow((_inputX, inputTop, _inputWidth, inputHeight) => {
          const overflow = inputTop + inputHeight + MARGIN - (viewportTop + viewportHeight);
          if (overflow > 0) scrollView?.scrollTo({ y: scrollOffsetRef.current + overflow });
        });
      });
    });
    return () => subscription.remove();
  }, [isFocused, scrollOffsetRef, scrollViewRef]);
}
