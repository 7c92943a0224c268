import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAP_COLORS } from '@/constants/mapStyle';
import { MapSheet, SHEET_HANDLE_HEIGHT } from './MapSheet';
import { VenueMap, type VenueMapProps } from './VenueMap';

// With very large text the summary scrolls instead of covering the map.
const MAX_COLLAPSED_SHEET_FRACTION = 0.55;
// Keeps the status bar legible over labels and markers.
const STATUS_BAR_SCRIM_COLORS = [
  MAP_COLORS.background,
  `${MAP_COLORS.background}D9`,
  `${MAP_COLORS.background}00`,
] as const;

interface MapLayoutProps extends Omit<VenueMapProps, 'insets'> {
  /** Floats over the top of the map. */
  header: ReactNode;
  /** The part of the sheet that always shows. */
  summary: ReactNode;
  /** The part of the sheet that shows when it is pulled up. */
  children?: ReactNode;
  /** The sheet collapses when this changes. */
  subjectKey?: string;
  isTab?: boolean;
}

/** A full-screen map, whose camera keeps clear of the header and the sheet. */
export function MapLayout({
  header,
  summary,
  children,
  subjectKey,
  isTab = false,
  ...mapProps
}: MapLayoutProps): ReactElement {
  const safeArea = useSafeAreaInsets();
  const window = useWindowDimensions();
  const [height, setHeight] = useState(window.height);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [summaryHeight, setSummaryHeight] = useState(0);
  const bottomInset = isTab ? 0 : safeArea.bottom;
  const collapsedHeight = Math.min(
    SHEET_HANDLE_HEIGHT + summaryHeight + bottomInset,
    height * MAX_COLLAPSED_SHEET_FRACTION,
  );

  return (
    <View
      className="flex-1 overflow-hidden"
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height || height)}
    >
      <VenueMap {...mapProps} insets={{ top: headerHeight, bottom: collapsedHeight }} />
      <LinearGradient
        colors={STATUS_BAR_SCRIM_COLORS}
        pointerEvents="none"
        style={{ position: 'absolute', top: 0, left: 0, right: 0, height: safeArea.top * 1.5 }}
      />
      <View
        pointerEvents="box-none"
        className="absolute left-0 right-0 top-0 gap-1"
        style={{ paddingTop: safeArea.top + 4 }}
        onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height || headerHeight)}
      >
        {header}
      </View>
      <MapSheet
        collapsedHeight={collapsedHeight}
        maxHeight={height - safeArea.top}
        bottomInset={bottomInset}
        isExpandable={Boolean(children)}
        subjectKey={subjectKey}
      >
        <View
          className="px-5"
          onLayout={({ nativeEvent }) =>
            setSummaryHeight(nativeEvent.layout.height || summaryHeight)
          }
        >
          {summary}
        </View>
        {children ? <View className="px-5 pb-8">{children}</View> : null}
      </MapSheet>
    </View>
  );
}
