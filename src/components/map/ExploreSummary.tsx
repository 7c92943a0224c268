import { type Href, useRouter } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Illustration } from '@/components/ui/Illustration';
import type { IllustrationName } from '@/constants/illustrations';
import { colors } from '@/constants/tokens';
import { POI_TYPE_NAMES, type PoiType } from '@/domain/map/pois';
import { useVenueMap } from '@/hooks/map/useVenue';
import { PoiIcon } from './PoiIcon';

const NEAREST_OPTIONS: { type: PoiType; label: string }[] = [
  { type: 'restroom', label: 'Restroom' },
  { type: 'concession', label: 'Food' },
  { type: 'atm', label: 'ATM' },
  { type: 'wager_window', label: 'Wagering' },
];

const LINKS: { label: string; illustration: IllustrationName; href: Href }[] = [
  { label: 'Parking', illustration: 'parking', href: '/map/parking' },
  { label: 'My car', illustration: 'car', href: '/map/car' },
  { label: 'Tour', illustration: 'classicalBuilding', href: '/map/tour' },
];

interface ExploreSummaryProps {
  onSearch: () => void;
  onFindNearest: (type: PoiType) => void;
}

/** The Map tab's sheet while nothing is selected. */
export function ExploreSummary({ onSearch, onFindNearest }: ExploreSummaryProps): ReactElement {
  const router = useRouter();
  const venue = useVenueMap();
  return (
    <View className="gap-2.5 pb-7">
      <Pressable
        role="button"
        onPress={onSearch}
        className="min-h-11 flex-row items-center gap-2.5 rounded-input bg-muted px-3.5 active:bg-divider"
      >
        <Search size={18} color={colors.secondary} />
        <AppText color="secondary" className="flex-1">
          Search {venue.name}
        </AppText>
      </Pressable>
      <View className="flex-row">
        {NEAREST_OPTIONS.map(({ type, label }) => (
          <Pressable
            key={type}
            role="button"
            aria-label={`Nearest ${POI_TYPE_NAMES[type].singular}`}
            onPress={() => onFindNearest(type)}
            className="flex-1 items-center active:opacity-60"
          >
            <PoiIcon type={type} />
            <AppText
              variant="caption"
              color="tertiary"
              maxFontSizeMultiplier={1.2}
              className="mt-1"
            >
              Nearest
            </AppText>
            <AppText variant="labelStrong" maxFontSizeMultiplier={1.2} className="-mt-0.5">
              {label}
            </AppText>
          </Pressable>
        ))}
      </View>
      <View className="flex-row flex-wrap gap-2">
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
    </View>
  );
}
