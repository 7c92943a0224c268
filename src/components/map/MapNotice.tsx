import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { StaleDataBanner } from '@/components/ui/StaleDataBanner';
import { isAccuracyPoor } from '@/domain/routing';
import { useFormatDistance } from '@/hooks/map/useFormatDistance';
import { usePositionSelector } from '@/hooks/map/usePosition';
import { useVenue } from '@/hooks/map/useVenue';
import { useOriginSelector } from '@/hooks/map/useWalkingOrigin';
import { AccuracyWarning } from './AccuracyWarning';

/** The one most important notice, because each takes room from the map. */
export function MapNotice(): ReactElement {
  const router = useRouter();
  const { statusQuery } = useVenue();
  const formatDistance = useFormatDistance();
  const hasPoorFix = usePositionSelector(
    (position) => position !== null && isAccuracyPoor(position.accuracyMeters),
  );
  const { distanceAway, isPicked } = useOriginSelector(({ origin, metersAway }) => ({
    distanceAway: metersAway === null ? null : formatDistance(metersAway),
    isPicked: origin?.source === 'picked',
  }));

  if (distanceAway !== null && !isPicked) {
    return (
      <Notice
        tone="brand"
        message={`You’re ${distanceAway} from the track.`}
        action={{ label: 'Drive there', onPress: () => router.push('/map/parking') }}
      />
    );
  }
  if (hasPoorFix && distanceAway === null) {
    return <AccuracyWarning onPickPoint={() => router.push('/map/pick')} />;
  }
  return <StaleDataBanner query={statusQuery} />;
}
