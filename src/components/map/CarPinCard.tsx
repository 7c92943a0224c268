import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Illustration } from '@/components/ui/Illustration';
import { WrappingRow } from '@/components/ui/WrappingRow';
import { describeCarLocation, toCarMarker } from '@/domain/map/carPin';
import { focusOnPoints, focusOnVenue } from '@/domain/map/focus';
import { joinFacts } from '@/domain/text';
import { formatElapsedTime } from '@/domain/venueTime';
import { useVenue } from '@/hooks/map/useVenue';
import { useWalkingOrigin } from '@/hooks/map/useWalkingOrigin';
import { useWalkToCar } from '@/hooks/map/useWalkToCar';
import { useNow } from '@/hooks/useNow';
import type { CarPin } from '@/types/map';
import { MapPreview } from './MapPreview';
import { WalkFigures } from './WalkFigures';

export function CarPinCard({ pin, isSynced }: { pin: CarPin; isSynced: boolean }): ReactElement {
  const { venue } = useVenue();
  const walk = useWalkToCar(pin);
  const age = formatElapsedTime(Date.parse(pin.pinnedAt), useNow());
  return (
    <Card isFeatured className="">
      <MapPreview markers={[toCarMarker(venue, pin, true)]} focus={focusOnPoints([pin])} />
      <WrappingRow className="gap-y-1 p-4">
        <View className="grow basis-2/3">
          <AppText role="heading" variant="title">
            {describeCarLocation(venue, pin)}
          </AppText>
          <AppText variant="label" color="secondary">
            {joinFacts(`Pinned ${age}`, !isSynced && 'Saved on this phone')}
          </AppText>
        </View>
        {walk && <WalkFigures walk={walk} variant="instruction" />}
      </WrappingRow>
    </Card>
  );
}

export function NoCarPinCard(): ReactElement {
  const { venue } = useVenue();
  const { origin } = useWalkingOrigin();
  return (
    <Card isFeatured className="">
      <MapPreview
        markers={[]}
        focus={origin?.source === 'position' ? focusOnPoints([origin]) : focusOnVenue(venue)}
      />
      <View className="flex-row items-center gap-3 p-4">
        <Illustration name="car" size={44} />
        <View className="flex-1">
          <AppText role="heading" variant="headline">
            Remember where you parked
          </AppText>
          <AppText variant="label" color="secondary">
            We’ll walk you back, even with no signal.
          </AppText>
        </View>
      </View>
    </Card>
  );
}
