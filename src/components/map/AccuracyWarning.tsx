import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { isAccuracyPoor } from '@/domain/routing';
import { useFormatDistance } from '@/hooks/map/useFormatDistance';
import { usePosition } from '@/hooks/map/usePosition';
import { useWalkingOrigin } from '@/hooks/map/useWalkingOrigin';

export function AccuracyWarning({ onPickPoint }: { onPickPoint: () => void }): ReactElement | null {
  const { position } = usePosition();
  const { metersAway } = useWalkingOrigin();
  const formatDistance = useFormatDistance();
  if (!position || metersAway !== null || !isAccuracyPoor(position.accuracyMeters)) return null;

  const error = position.accuracyMeters === null ? 'well' : formatDistance(position.accuracyMeters);
  return (
    <Notice
      tone="warning"
      icon={TriangleAlert}
      message={`Weak GPS. You may be ${error} off.`}
      action={{ label: 'Pick a point', onPress: onPickPoint }}
    />
  );
}
