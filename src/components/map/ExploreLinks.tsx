import { type Href, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Illustration } from '@/components/ui/Illustration';
import type { IllustrationName } from '@/constants/illustrations';

const LINKS: { label: string; illustration: IllustrationName; href: Href }[] = [
  { label: 'Parking', illustration: 'parking', href: '/map/parking' },
  { label: 'My car', illustration: 'car', href: '/map/car' },
  { label: 'Tour', illustration: 'classicalBuilding', href: '/map/tour' },
];

export function ExploreLinks(): ReactElement {
  const router = useRouter();
  return (
    <View className="-mt-2 flex-row flex-wrap gap-2 pb-7">
      {LINKS.map(({ label, illustration, href }) => (
        <Pressable
          key={label}
          role="button"
          onPress={() => router.push(href)}
          className="min-h-11 grow flex-row items-center justify-center gap-1.5 rounded-input border border-tintBorder px-1.5 active:bg-tint"
        >
          <Illustration name={illustration} size={22} />
          <AppText variant="labelStrong">{label}</AppText>
        </Pressable>
      ))}
    </View>
  );
}
