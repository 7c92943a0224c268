import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { describeCarDetails, describeCarLocation } from '@/domain/map/carPin';
import { joinFacts } from '@/domain/text';
import { useVenueMap } from '@/hooks/map/useVenue';
import { useWalkToCar } from '@/hooks/map/useWalkToCar';
import type { CarPin } from '@/types/map';
import { MarkerSummary } from './MarkerSummary';

export function CarSummary({ pin, onClose }: { pin: CarPin; onClose: () => void }): ReactElement {
  const router = useRouter();
  const venue = useVenueMap();
  return (
    <MarkerSummary
      title="My car"
      subtitle={joinFacts(describeCarLocation(venue, pin), describeCarDetails(pin))}
      walk={useWalkToCar(pin)}
      onRoute={() => router.push('/map/route?to=car')}
      onClose={onClose}
    />
  );
}
