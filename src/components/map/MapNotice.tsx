import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { StaleDataBanner } from '@/components/ui/StaleDataBanner';
import { isAccuracyPoor } from '@/domain/routing';
import { useFormatDistance } from '@/hooks/map/useFormatDistance';
import { usePosition } from '@/hooks/map/usePosition';
import { useVenue } from '@/hooks/map/useVenue';
import { useWalkingOrigin } from '@/hooks/map/useWalkingOrigin';
import { AccuracyWarning } from './AccuracyWarning';

/** The one most important notice, because each takes room from the map. */
export function MapNotice(): ReactElement {
  const router = useRouter();
  const { statusQuery } = useVenue();
  const { position } = usePosition();
  const { origin, metersAway } = useWalkingOrigin();
  const formatDistance = useFormatDistance();

  if (metersAway !== null && origin?.source !== 'picked') {
    return (
      <Notice
        tone="brand"
        message={`You’re ${formatDistance(metersAway)} from the track.`}
        action={{ label: 'Drive there', onPress: () => router.push('/map/parking') }}
      />
    );
  }
  if (position && metersAway === null && isAccuracyPoor(position.accuracyMeters)) {
    return <AccuracyWarning onPickPoint={() => router.push('/map/pick')} />;
  }
  return <StaleDataBanner query={statusQuery} />;
}
