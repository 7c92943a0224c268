import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAP_COLORS } from '@/constants/mapStyle';
import { MapSheet, SHEET_HANDLE_HEIGHT } from './MapSheet';
import { VenueMap, type VenueMapProps } from './VenueMap';

// Above this share of the screen, the summary is cut off until the sheet is pulled up.
const MAX_SUMMARY_FRACTION = 0.7;
// The collapsed sheet includes the preview only when this much of the map stays visible.
const MIN_MAP_HEIGHT = 150;
// Fades the labels and markers that lie behind the status bar and the header.
const SCRIM_COLORS = [
  MAP_COLORS.background,
  `${MAP_COLORS.background}D9`,
  `${MAP_COLORS.background}00`,
] as const;

interface MapLayoutProps extends Omit<VenueMapProps, 'insets'> {
  /** Floats over the top of the map. */
  header: ReactNode;
  /** The part of the sheet that always shows. */
  summary: ReactNode;
  /** Follows the summary, and shows with it on a screen that has the room. */
  preview?: ReactNode;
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
  preview,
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
  const [previewHeight, setPreviewHeight] = useState(0);
  const bottomInset = isTab ? 0 : safeArea.bottom;
  const minHeight = SHEET_HANDLE_HEIGHT + summaryHeight + bottomInset;
  const collapsedHeight =
    preview && height - headerHeight - minHeight - previewHeight >= MIN_MAP_HEIGHT
      ? minHeight + previewHeight
      : Math.min(minHeight, height * MAX_SUMMARY_FRACTION);

  return (
    <View
      className="flex-1 overflow-hidden"
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height || height)}
    >
      <VenueMap {...mapProps} insets={{ top: headerHeight, bottom: collapsedHeight }} />
      <LinearGradient
        colors={SCRIM_COLORS}
        pointerEvents="none"
        style={{ position: 'absolute', top: 0, left: 0, right: 0, height: headerHeight }}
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
        availableHeight={height - safeArea.top}
        bottomInset={bottomInset}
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
        {preview ? (
          <View
            className="px-5"
            onLayout={({ nativeEvent }) =>
              setPreviewHeight(nativeEvent.layout.height || previewHeight)
            }
          >
            {preview}
          </View>
        ) : null}
        {children ? <View className={`px-5 ${isTab ? 'pb-8' : 'pb-2'}`}>{children}</View> : null}
      </MapSheet>
    </View>
  );
}
