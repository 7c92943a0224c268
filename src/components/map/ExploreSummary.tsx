import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { colors } from '@/constants/tokens';
import { POI_TYPE_NAMES, type PoiType } from '@/domain/map/pois';
import { useVenueMap } from '@/hooks/map/useVenue';
import { PoiIcon } from './PoiIcon';

// In pairs, so that large text wraps them into two even rows.
const NEAREST_OPTION_PAIRS: { type: PoiType; label: string }[][] = [
  [
    { type: 'restroom', label: 'Restroom' },
    { type: 'concession', label: 'Food' },
  ],
  [
    { type: 'wager_window', label: 'Wagering' },
    { type: 'atm', label: 'ATM' },
  ],
];

interface ExploreSummaryProps {
  onSearch: () => void;
  onFindNearest: (type: PoiType) => void;
}

/** The Map tab's sheet while nothing is selected. */
export function ExploreSummary({ onSearch, onFindNearest }: ExploreSummaryProps): ReactElement {
  const venue = useVenueMap();
  return (
    <View className="gap-2.5 pb-5">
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
      <View className="flex-row flex-wrap gap-y-2">
        {NEAREST_OPTION_PAIRS.map((pair, index) => (
          <View key={index} className="grow flex-row">
            {pair.map(({ type, label }) => (
              <Pressable
                key={type}
                role="button"
                aria-label={`Nearest ${POI_TYPE_NAMES[type].singular}`}
                onPress={() => onFindNearest(type)}
                className="min-w-[68px] grow items-center px-1 active:opacity-60"
              >
                <PoiIcon type={type} />
                <AppText variant="caption" color="tertiary" className="mt-1">
                  Nearest
                </AppText>
                <AppText variant="labelStrong" className="-mt-0.5">
                  {label}
                </AppText>
              </Pressable>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}
