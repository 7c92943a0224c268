import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { AccessibleOnlyRow } from '@/components/map/AccessibleOnlyRow';
import { CurrentLevelButton } from '@/components/map/CurrentLevelButton';
import { ExploreLinks } from '@/components/map/ExploreLinks';
import { ExploreSummary } from '@/components/map/ExploreSummary';
import { FilterChips } from '@/components/map/FilterChips';
import { LevelSelector } from '@/components/map/LevelSelector';
import { MapLayout } from '@/components/map/MapLayout';
import { MapNotice } from '@/components/map/MapNotice';
import { PoiSearchModal } from '@/components/map/PoiSearchModal';
import { SelectionSummary } from '@/components/map/SelectionSummary';
import { StartPointRow } from '@/components/map/StartPointRow';
import { Divider, RuledRows } from '@/components/ui/RowGroup';
import { getOriginMarkers } from '@/domain/map/origin';
import { useMapScene } from '@/hooks/map/useMapScene';
import { useMapSelection } from '@/hooks/map/useMapSelection';
import { useMapView } from '@/hooks/map/useMapView';
import { useCurrentLevel } from '@/hooks/map/usePosition';
import { useOriginSelector } from '@/hooks/map/useWalkingOrigin';
import { useHardwareBack } from '@/hooks/useHardwareBack';

export default function MapScreen(): ReactElement {
  const view = useMapView(useCurrentLevel().level);
  const pickedOrigin = useOriginSelector(({ origin }) =>
    origin?.source === 'picked' ? origin : null,
  );
  const startsAtPosition = useOriginSelector(({ origin }) => origin?.source === 'position');
  const { filters, markers, selection, nearestFailure, select, showMarker, toggleFilter } =
    useMapSelection(view);
  const scene = useMapScene({
    level: view.level,
    markers: [...getOriginMarkers(pickedOrigin), ...markers],
  });
  // The prompt already says what is wrong with the position, and needs the room.
  const isPrompting = selection?.kind === 'origin' || selection?.kind === 'nearest';
  const [isSearching, setIsSearching] = useState(false);
  useHardwareBack(selection ? () => select(null) : undefined);

  return (
    <>
      <MapLayout
        isTab
        scene={scene}
        focus={view.focus}
        focusKey={view.focusKey}
        onPress={(_point, marker) =>
          select(
            marker && markers.some(({ id }) => id === marker.id)
              ? { kind: 'marker', id: marker.id }
              : null,
          )
        }
        onRecenter={() => select({ kind: 'origin' })}
        subjectKey={JSON.stringify(selection)}
        header={
          <>
            <FilterChips filters={filters} onToggle={toggleFilter} />
            <View pointerEvents="box-none" className="gap-2 px-5">
              <View pointerEvents="box-none" className="flex-row items-start gap-1">
                <CurrentLevelButton onChange={view.showLevel} />
                <LevelSelector level={view.level} onChange={view.showLevel} />
              </View>
              {!isPrompting && <MapNotice />}
            </View>
          </>
        }
        summary={
          selection ? (
            <SelectionSummary
              selection={selection}
              nearestFailure={nearestFailure}
              onClose={() => select(null)}
            />
          ) : (
            <ExploreSummary
              onSearch={() => setIsSearching(true)}
              onFindNearest={(type) => select({ kind: 'nearest', type })}
            />
          )
        }
        preview={!selection && <ExploreLinks />}
      >
        {(!selection || selection.kind === 'marker') && (
          <>
            <Divider />
            <RuledRows>
              <AccessibleOnlyRow subtitle="Step-free routes and accessible restrooms" />
              {!startsAtPosition && <StartPointRow />}
            </RuledRows>
          </>
        )}
      </MapLayout>
      {isSearching && (
        <PoiSearchModal onSelect={showMarker} onClose={() => setIsSearching(false)} />
      )}
    </>
  );
}
