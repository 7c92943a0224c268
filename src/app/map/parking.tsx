import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { MapPreview } from '@/components/map/MapPreview';
import { ParkingLotCard } from '@/components/map/ParkingLotCard';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { StaleDataBanner } from '@/components/ui/StaleDataBanner';
import { TextLink } from '@/components/ui/TextLink';
import { focusOnPoints } from '@/domain/map/focus';
import { toPoiMarker } from '@/domain/map/pois';
import { useVenue } from '@/hooks/map/useVenue';
import { useWalkingOrigin } from '@/hooks/map/useWalkingOrigin';
import { useWalks } from '@/hooks/map/useWalks';

export default function ParkingScreen(): ReactElement {
  const router = useRouter();
  const { pois, statusQuery } = useVenue();
  const walks = useWalks();
  const isFromSeat = useWalkingOrigin().origin?.source === 'seat';
  const lots = pois.filter((poi) => poi.type === 'parking');
  return (
    <Screen
      title="Parking"
      headerRight={<TextLink label="My car" onPress={() => router.push('/map/car')} />}
      onRefresh={statusQuery.refetch}
    >
      <StaleDataBanner query={statusQuery} />
      {lots.length > 0 ? (
        <Card isFeatured className="">
          <MapPreview markers={lots.map((lot) => toPoiMarker(lot))} focus={focusOnPoints(lots)} />
        </Card>
      ) : (
        <EmptyState
          illustration="parking"
          title="No official lots"
          message="The track hasn’t listed any parking."
          action={{ label: 'Back to the map', onPress: () => router.dismissTo('/map') }}
        />
      )}
      {lots.map((lot) => (
        <ParkingLotCard
          key={lot.id}
          lot={lot}
          walk={isFromSeat ? undefined : walks.get(lot.id)}
          isStatusKnown={statusQuery.data !== undefined}
        />
      ))}
    </Screen>
  );
}
