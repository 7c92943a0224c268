import { type Href, useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Illustration } from '@/components/ui/Illustration';
import type { IllustrationName } from '@/constants/illustrations';
import { GUTTER } from '@/constants/tokens';
import { useIsWageringOffered } from '@/hooks/racing/useIsWageringOffered';

const TILES: { label: string; illustration: IllustrationName; href: Href }[] = [
  { label: 'Map', illustration: 'map', href: '/map' },
  { label: 'Order', illustration: 'hotDog', href: '/food' },
  { label: 'Wager', illustration: 'horseRacing', href: '/races/wager' },
  { label: 'Report', illustration: 'bellhopBell', href: '/requests/new' },
];

// A tile's padding and border, and the gap to the next tile.
const TILE_SPACING = 20;

/** One row, or two columns when large text makes a label wider than its share of the row. */
export function QuickTiles(): ReactElement {
  const router = useRouter();
  const isWageringOffered = useIsWageringOffered();
  const tiles = TILES.filter(({ href }) => isWageringOffered || href !== '/races/wager');
  const [labelWidth, setLabelWidth] = useState(0);
  const rowWidth = useWindowDimensions().width - 2 * GUTTER;
  const isOneRow = (labelWidth + TILE_SPACING) * tiles.length <= rowWidth;
  return (
    <View className="mt-1.5 flex-row flex-wrap gap-2.5">
      {tiles.map(({ label, illustration, href }) => (
        <Pressable
          key={label}
          role="button"
          onPress={() => router.navigate(href)}
          className={`grow items-center gap-0.5 rounded-card border border-tintBorder bg-card px-1 py-2.5 active:bg-tint ${isOneRow ? 'min-w-[20%]' : 'basis-2/5'}`}
        >
          <Illustration name={illustration} size={42} />
          <AppText
            variant="labelStrong"
            onLayout={({ nativeEvent: { layout } }) =>
              setLabelWidth((previous) => Math.max(previous, layout.width))
            }
          >
            {label}
          </AppText>
        </Pressable>
      ))}
    </View>
  );
}
