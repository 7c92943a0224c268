import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HEADER_HEIGHT } from '@/constants/tokens';
import { ActionBar } from './ActionBar';
import { AppText } from './AppText';
import { RemoteImage } from './RemoteImage';
import { BackButton } from './ScreenHeader';
import { ScrollContent } from './ScrollContent';

const ARTWORK_ASPECT_RATIO = 390 / 240;

interface ArtworkScreenProps {
  /** Shown in the header once the artwork has scrolled away. */
  title: string;
  imagePath: string | null;
  children: ReactNode;
  /** Floating icon buttons. */
  headerRight?: ReactNode;
  actions?: ReactNode;
  onRefresh?: () => Promise<unknown>;
}

/** A screen that opens with a picture under the status bar. */
export function ArtworkScreen({
  title,
  imagePath,
  children,
  headerRight,
  actions,
  onRefresh,
}: ArtworkScreenProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const artworkHeight = useWindowDimensions().width / ARTWORK_ASPECT_RATIO;
  const [isPastArtwork, setIsPastArtwork] = useState(false);
  const isFocused = useIsFocused();

  return (
    <View className="flex-1 bg-canvas">
      {isFocused && !isPastArtwork && <StatusBar style="light" />}
      <View
        pointerEvents="box-none"
        style={{ paddingTop: top, minHeight: top + HEADER_HEIGHT }}
        className={`absolute inset-x-0 top-0 z-10 flex-row items-center gap-2 px-4 ${isPastArtwork ? 'bg-canvas' : ''}`}
      >
        <BackButton isFloating={!isPastArtwork} />
        <AppText variant="title" numberOfLines={1} aria-hidden className="flex-1 py-1">
          {isPastArtwork ? title : ''}
        </AppText>
        {headerRight}
      </View>
      <ScrollContent
        onRefresh={onRefresh}
        hasBottomInset={!actions}
        onScroll={({ nativeEvent }) =>
          setIsPastArtwork(nativeEvent.contentOffset.y > artworkHeight - top - HEADER_HEIGHT)
        }
      >
        <RemoteImage path={imagePath} style={{ height: artworkHeight }} />
        <View className="grow gap-2.5 px-5 pt-4">{children}</View>
      </ScrollContent>
      {actions ? <ActionBar>{actions}</ActionBar> : null}
    </View>
  );
}
