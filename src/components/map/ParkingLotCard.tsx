import { useRouter } from 'expo-router';
import CarFront from 'lucide-react-native/icons/car-front';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { WrappingRow } from '@/components/ui/WrappingRow';
import { formatWalkingTime } from '@/domain/map/formatDistance';
import { isAvailable, type PoiWithStatus } from '@/domain/map/pois';
import type { Walk } from '@/domain/routing';
import { useDrivingDirections } from '@/hooks/map/useDrivingDirections';
import { PoiIcon } from './PoiIcon';
import { PoiStatusBadge } from './PoiStatusBadge';

interface ParkingLotCardProps {
  lot: PoiWithStatus;
  walk: Walk | undefined;
  /** False before any status has arrived, when "Open" would be a guess. */
  isStatusKnown: boolean;
}

export function ParkingLotCard({ lot, walk, isStatusKnown }: ParkingLotCardProps): ReactElement {
  const router = useRouter();
  const openDrivingDirections = useDrivingDirections();
  return (
    <Card className="p-4">
      <View role="group" aria-label={lot.name} className="gap-3">
        <View className="flex-row items-center gap-3">
          <PoiIcon type="parking" isClosed={!isAvailable(lot)} />
          <View className="flex-1 gap-0.5">
            <WrappingRow className="gap-y-1">
              <AppText role="heading" variant="headline" className="shrink">
                {lot.name}
              </AppText>
              {isStatusKnown && <PoiStatusBadge poi={lot} />}
            </WrappingRow>
            {lot.description ? (
              <AppText variant="label" color="secondary">
                {lot.description}
              </AppText>
            ) : null}
          </View>
        </View>
        <View className="flex-row flex-wrap gap-2">
          <Button
            label="Drive"
            icon={CarFront}
            variant={isAvailable(lot) ? 'tint' : 'muted'}
            onPress={() => openDrivingDirections(lot)}
            className="grow"
          />
          <Button
            label={walk ? `Walk · ${formatWalkingTime(walk)}` : 'Walk'}
            icon={Footprints}
            variant="muted"
            onPress={() => router.push({ pathname: '/map/route', params: { poiId: lot.id } })}
            className="grow"
          />
        </View>
      </View>
    </Card>
  );
}
