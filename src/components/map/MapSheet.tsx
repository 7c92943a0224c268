import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
  useBottomSheet,
} from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useEffect, useMemo, useRef } from 'react';
import { Pressable, View } from 'react-native';
import { colors, radii, shadows } from '@/constants/tokens';

export const SHEET_HANDLE_HEIGHT = 24;
const EXPANDED_HEIGHT_FRACTIONS = [0.56, 0.95];
const MIN_SNAP_DISTANCE = 60;

interface MapSheetProps {
  collapsedHeight: number;
  maxHeight: number;
  bottomInset: number;
  isExpandable: boolean;
  subjectKey?: string;
  children: ReactNode;
}

export function MapSheet({
  collapsedHeight,
  maxHeight,
  bottomInset,
  isExpandable,
  subjectKey,
  children,
}: MapSheetProps): ReactElement {
  const sheetRef = useRef<BottomSheet>(null);
  const snapPoints = useMemo(() => {
    const expandedHeights = EXPANDED_HEIGHT_FRACTIONS.map(
      (fraction) => fraction * maxHeight,
    ).filter((height) => isExpandable && height > collapsedHeight + MIN_SNAP_DISTANCE);
    return [collapsedHeight, ...expandedHeights];
  }, [collapsedHeight, isExpandable, maxHeight]);

  useEffect(() => {
    sheetRef.current?.collapse();
  }, [isExpandable, subjectKey]);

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
      handleComponent={isExpandable ? SheetHandle : SheetTopMargin}
    >
      <BottomSheetScrollView
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ paddingBottom: bottomInset }}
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

/** Also a button, because a screen reader cannot drag. */
function SheetHandle(): ReactElement {
  const { animatedIndex, collapse, snapToIndex } = useBottomSheet();
  return (
    <Pressable
      role="button"
      aria-label="Show more or less"
      hitSlop={10}
      onPress={() => (Math.round(animatedIndex.get()) > 0 ? collapse() : snapToIndex(1))}
      style={{ height: SHEET_HANDLE_HEIGHT }}
      className="items-center justify-center active:opacity-60"
    >
      <View className="h-1 w-10 rounded-full bg-borderStrong" />
    </Pressable>
  );
}
