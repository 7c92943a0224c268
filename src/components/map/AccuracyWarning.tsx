import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { isAccuracyPoor } from '@/domain/routing';
import { useFormatDistance } from '@/hooks/map/useFormatDistance';
import { usePositionSelector } from '@/hooks/map/usePosition';
import { useOriginSelector } from '@/hooks/map/useWalkingOrigin';

export function AccuracyWarning({ onPickPoint }: { onPickPoint: () => void }): ReactElement | null {
  const formatDistance = useFormatDistance();
  const isFar = useOriginSelector(({ metersAway }) => metersAway !== null);
  const error = usePositionSelector((position) => {
    if (!position || !isAccuracyPoor(position.accuracyMeters)) return null;
    return position.accuracyMeters === null ? 'well' : formatDistance(position.accuracyMeters);
  });
  if (isFar || error === null) return null;

  return (
    <Notice
      tone="warning"
      icon={TriangleAlert}
      message={`Weak GPS. You may be ${error} off.`}
      action={{ label: 'Pick a point', onPress: onPickPoint }}
    />
  );
}
