import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Divider } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenModal } from '@/components/ui/ScreenModal';
import { TextField } from '@/components/ui/TextField';
import {
  describePoi,
  isAvailable,
  matchesSearch,
  type PoiWithStatus,
  sortByWalk,
} from '@/domain/map/pois';
import { useVenue } from '@/hooks/map/useVenue';
import { useWalks } from '@/hooks/map/useWalks';
import { PoiIcon } from './PoiIcon';
import { PoiStatusBadge } from './PoiStatusBadge';
import { WalkFigures } from './WalkFigures';

interface PoiSearchModalProps {
  onSelect: (poi: PoiWithStatus) => void;
  onClose: () => void;
}

/** Every POI as a list, which is also how a screen reader reaches what the map draws. */
export function PoiSearchModal({ onSelect, onClose }: PoiSearchModalProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const { pois } = useVenue();
  const walks = useWalks();
  const [searchText, setSearchText] = useState('');
  // Sorted once, so that rows do not move under the finger as the visitor walks.
  const [initialWalks] = useState(walks);
  const matches = sortByWalk(pois, initialWalks).filter((poi) => matchesSearch(poi, searchText));

  function renderPoi({ item: poi }: { item: PoiWithStatus }): ReactElement {
    const walk = walks.get(poi.id);
    return (
      <ListRow
        title={poi.name}
        subtitle={describePoi(poi)}
        leading={<PoiIcon type={poi.type} isClosed={!isAvailable(poi)} />}
        trailing={
          isAvailable(poi) ? walk && <WalkFigures walk={walk} /> : <PoiStatusBadge poi={poi} />
        }
        onPress={() => {
          onClose();
          onSelect(poi);
        }}
      />
    );
  }

  return (
    <ScreenModal label="Places" onDismiss={onClose}>
      <Screen title="Places" isScrollable={false} onBack={onClose}>
        <TextField
          label="Search"
          placeholder="Section, food, ATM"
          value={searchText}
          onChangeText={setSearchText}
          maxLength={100}
          autoCorrect={false}
          returnKeyType="search"
          clearButtonMode="while-editing"
        />
        <View className="flex-1">
          <FlashList
            data={matches}
            keyExtractor={(poi) => poi.id}
            renderItem={renderPoi}
            ItemSeparatorComponent={Divider}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            maintainVisibleContentPosition={{ disabled: true }}
            showsVerticalScrollIndicator={false}
            contentContainerStyle={{ paddingBottom: bottom }}
            ListEmptyComponent={
              <EmptyState
                illustration="magnifyingGlass"
                title="No places match"
                message="Try a section number, or a word like restroom or ATM."
                action={{
                  label: 'Clear search',
                  variant: 'outline',
                  onPress: () => setSearchText(''),
                }}
              />
            }
          />
        </View>
      </Screen>
    </ScreenModal>
  );
}
