import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
  useBottomSheet,
} from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { Pressable, View } from 'react-native';
import { colors, radii, shadows } from '@/constants/tokens';
import { getSnapPoints } from '@/domain/map/snapPoints';
import { useHardwareBack } from '@/hooks/useHardwareBack';

export const SHEET_HANDLE_HEIGHT = 24;

interface MapSheetProps {
  collapsedHeight: number;
  availableHeight: number;
  bottomInset: number;
  subjectKey?: string;
  children: ReactNode;
}

export function MapSheet({
  collapsedHeight,
  availableHeight,
  bottomInset,
  subjectKey,
  children,
}: MapSheetProps): ReactElement {
  const sheetRef = useRef<BottomSheet>(null);
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const [contentHeight, setContentHeight] = useState(0);
  const [isExpanded, setIsExpanded] = useState(false);
  const snapPoints = useMemo(
    () => getSnapPoints({ collapsedHeight, contentHeight, availableHeight }),
    [availableHeight, collapsedHeight, contentHeight],
  );

  // The sheet keeps its index when the snap points change, even an index that no longer exists.
  useEffect(() => {
    sheetRef.current?.collapse();
  }, [snapPoints.length, subjectKey]);
  useHardwareBack(isExpanded ? () => sheetRef.current?.collapse() : undefined);

  function handleChange(index: number): void {
    setIsExpanded(index > 0);
    // Scrolling is locked below the highest snap point, so an offset would hide the summary.
    if (index === 0) scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <BottomSheet
      ref={sheetRef}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      animateOnMount={false}
      // The default makes the sheet one element, which hides its content from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backgroundComponent={SheetBackground}
      handleComponent={snapPoints.length > 1 ? SheetHandle : SheetTopMargin}
      onChange={handleChange}
    >
      <BottomSheetScrollView
        ref={scrollViewRef}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ paddingBottom: bottomInset }}
        onContentSizeChange={(_width, height) => {
          // A screen that is covered reports a size of zero.
          if (height > 0) setContentHeight(SHEET_HANDLE_HEIGHT + height);
        }}
      >
        {children}
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const corners = { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet };
  return (
    <View
      pointerEvents="none"
      style={[style, shadows.actionBar, corners, { backgroundColor: colors.card }]}
    />
  );
}

function SheetTopMargin(): ReactElement {
  return <View style={{ height: SHEET_HANDLE_HEIGHT }} />;
}

/** Also a button, because a screen reader cannot drag. Only the expanded sheet scrolls. */
function SheetHandle(): ReactElement {
  const { animatedIndex, collapse, expand } = useBottomSheet();
  return (
    <Pressable
      role="button"
      aria-label="Show more or less"
      hitSlop={10}
      onPress={() => (Math.round(animatedIndex.get()) > 0 ? collapse() : expand())}
      style={{ height: SHEET_HANDLE_HEIGHT }}
      className="items-center justify-center active:opacity-60"
    >
      <View className="h-1 w-10 rounded-full bg-borderStrong" />
    </Pressable>
  );
}
