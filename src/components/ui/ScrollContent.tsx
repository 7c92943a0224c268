import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { RefreshControl, ScrollView, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, SCROLL_BOTTOM_PADDING } from '@/constants/tokens';
import { useRevealFocusedInput } from '@/hooks/useRevealFocusedInput';

interface ScrollContentProps extends Pick<ScrollViewProps, 'onScroll'> {
  children: ReactNode;
  onRefresh?: () => Promise<unknown>;
  /** False when a tab bar or an action bar below already clears the home indicator. */
  hasBottomInset: boolean;
  /** A distance from the top of the content. The view scrolls to it if it lies below the fold. */
  revealedOffset?: number;
}

export function ScrollContent({
  children,
  onRefresh,
  onScroll,
  hasBottomInset,
  revealedOffset = 0,
}: ScrollContentProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);
  useRevealFocusedInput(scrollViewRef, scrollOffsetRef);

  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const overflowHeight = Math.max(0, revealedOffset - viewportHeight);
  useEffect(() => {
    if (overflowHeight > 0) scrollViewRef.current?.scrollTo({ y: overflowHeight, animated: false });
  }, [overflowHeight]);

  function refresh(): void {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onScroll={(event) => {
        scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
        onScroll?.(event);
      }}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      scrollEventThrottle={32}
      contentContainerStyle={{
        flexGrow: 1,
        paddingBottom: SCROLL_BOTTOM_PADDING + (hasBottomInset ? bottom : 0),
      }}
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refresh}
            tintColor={colors.brand}
            colors={[colors.brand]}
          />
        )
      }
    >
      {children}
    </ScrollView>
  );
}
