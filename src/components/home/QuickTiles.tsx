import { type Href, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Illustration } from '@/components/ui/Illustration';
import type { IllustrationName } from '@/constants/illustrations';
import { useIsWageringOffered } from '@/hooks/racing/useIsWageringOffered';

const TILES: { label: string; illustration: IllustrationName; href: Href }[] = [
  { label: 'Map', illustration: 'map', href: '/map' },
  { label: 'Order', illustration: 'hotDog', href: '/food' },
  { label: 'Wager', illustration: 'horseRacing', href: '/races/wager' },
  { label: 'Report', illustration: 'bellhopBell', href: '/requests/new' },
];

export function QuickTiles(): ReactElement {
  const router = useRouter();
  const isWageringOffered = useIsWageringOffered();
  const tiles = TILES.filter(({ href }) => isWageringOffered || href !== '/races/wager');
  return (
    <View className="mt-1.5 flex-row flex-wrap gap-2.5">
      {tiles.map(({ label, illustration, href }) => (
        <Pressable
          key={label}
          role="button"
          onPress={() => router.navigate(href)}
          className="min-w-[20%] grow items-center gap-0.5 rounded-card border border-tintBorder bg-card px-1 py-2.5 active:bg-tint"
        >
          <Illustration name={illustration} size={42} />
          <AppText variant="labelStrong">{label}</AppText>
        </Pressable>
      ))}
    </View>
  );
}
