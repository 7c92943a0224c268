import Search from 'lucide-react-native/icons/search';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { BackButton } from '@/components/ui/ScreenHeader';
import type { MarkerKind } from '@/constants/mapStyle';
import { focusOnVenue } from '@/domain/map/focus';
import { getGroundLevel, resolveLevel } from '@/domain/map/levels';
import { toPoiMarker } from '@/domain/map/pois';
import { describePosition, isFarFromVenue, type LatLng, type LevelPoint } from '@/domain/routing';
import { useMapScene } from '@/hooks/map/useMapScene';
import { useMapView } from '@/hooks/map/useMapView';
import { useVenue } from '@/hooks/map/useVenue';
import { LevelSelector } from './LevelSelector';
import { MapLayout } from './MapLayout';
import { PoiSearchModal } from './PoiSearchModal';
import { SheetPrompt } from './SheetPrompt';

interface PointPickerProps {
  title: string;
  /** Shown until a point is chosen. */
  hint: string;
  confirmLabel: string;
  markerKind: MarkerKind;
  hasLevels: boolean;
  onConfirm: (point: LevelPoint) => void;
  /** A further way to choose, shown until a point is chosen. */
  children?: ReactNode;
}

export function PointPicker({
  title,
  hint,
  confirmLabel,
  markerKind,
  hasLevels,
  onConfirm,
  children,
}: PointPickerProps): ReactElement {
  const { venue, pois } = useVenue();
  const view = useMapView(getGroundLevel(venue), focusOnVenue(venue));
  const [point, setPoint] = useState<LevelPoint | null>(null);
  const [isSearching, setIsSearching] = useState(false);
  const gateMarkers = pois.filter((poi) => poi.type === 'gate').map((poi) => toPoiMarker(poi));
  const pointMarkers = point
    ? [{ ...point, id: 'picked', kind: markerKind, name: 'Here', isSelected: true }]
    : [];
  const scene = useMapScene({ level: view.level, markers: [...pointMarkers, ...gateMarkers] });

  function pickPoint({ lat, lng }: LatLng, level: number): void {
    setPoint({ lat, lng, level: resolveLevel(venue, { lat, lng }, level) });
  }

  return (
    <>
      <MapLayout
        scene={scene}
        focus={view.focus}
        focusKey={view.focusKey}
        onPress={(pressedPoint) => pickPoint(pressedPoint, view.level)}
        onRecenter={() =>
          point ? view.showPoints(point.level, [point]) : view.showLevel(view.level)
        }
        header={
          <View pointerEvents="box-none" className="flex-row pl-4 pr-5">
            <BackButton isFloating />
            {hasLevels && <LevelSelector level={view.level} onChange={view.showLevel} />}
          </View>
        }
        summary={
          <SheetPrompt
            title={title}
            message={point ? (describePosition(pois, point) ?? 'Tap again to move the pin.') : hint}
          >
            {point ? (
              <Button
                label={confirmLabel}
                disabledReason={
                  isFarFromVenue(venue, point) ? 'That is too far from the track.' : undefined
                }
                onPress={() => onConfirm(point)}
              />
            ) : (
              children
            )}
            <Button
              label="Choose from a list"
              icon={Search}
              variant="tint"
              onPress={() => setIsSearching(true)}
            />
          </SheetPrompt>
        }
      />
      {isSearching && (
        <PoiSearchModal
          onSelect={(poi) => {
            pickPoint(poi, poi.level);
            view.showPoints(poi.level, [poi]);
          }}
          onClose={() => setIsSearching(false)}
        />
      )}
    </>
  );
}
