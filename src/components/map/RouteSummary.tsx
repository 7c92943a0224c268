import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { formatWalkingTime } from '@/domain/map/formatDistance';
import { insertNonBreakingSpaces } from '@/domain/map/instructionText';
import { isAvailable } from '@/domain/map/pois';
import type { Guidance } from '@/domain/routing';
import { useFormatDistance } from '@/hooks/map/useFormatDistance';
import type { RouteTarget } from '@/hooks/map/useRouteTarget';
import { useTour } from '@/hooks/map/useTour';
import { useGoBack } from '@/hooks/useGoBack';

interface RouteSummaryProps {
  target: RouteTarget;
  guidance: Guidance;
  /** No accurate position moves the steps on, so the visitor does. */
  isManual: boolean;
  onCompleteStep: () => void;
}

export function RouteSummary({
  target,
  guidance,
  isManual,
  onCompleteStep,
}: RouteSummaryProps): ReactElement {
  const endRoute = useGoBack('/map');
  const formatDistance = useFormatDistance();
  const { stops, setVisited } = useTour();
  const { destination, marker, poi, tourStop, note } = target;
  const { remaining, hasArrived, levelToConfirm } = guidance;

  return (
    <View className="gap-3 pb-3.5">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          {tourStop && (
            <AppText variant="overline" color="tertiary">
              Stop {tourStop.stopNumber} of {stops.length}
            </AppText>
          )}
          <AppText role="heading" variant={hasArrived ? 'title' : 'display'} isTabular>
            {hasArrived ? marker.name : formatWalkingTime(remaining)}
          </AppText>
          {!hasArrived && (
            <AppText variant="label" color="secondary" isTabular>
              {formatDistance(remaining.meters)} to {insertNonBreakingSpaces(destination.name)}
            </AppText>
          )}
          {note ? (
            <AppText variant="label" color="secondary">
              {note}
            </AppText>
          ) : null}
        </View>
        <Button
          label="End"
          variant={hasArrived && !tourStop ? 'primary' : 'muted'}
          onPress={endRoute}
          className="min-w-24"
        />
      </View>
      {poi && !isAvailable(poi) && (
        <Notice tone="warning" message={`It’s ${poi.open ? 'full' : 'closed'} right now.`} />
      )}
      {levelToConfirm !== null && (
        <Button label={`I’m on Level ${levelToConfirm}`} icon={Check} onPress={onCompleteStep} />
      )}
      {levelToConfirm === null && isManual && !hasArrived && (
        <Button label="Next step" variant="tint" onPress={onCompleteStep} />
      )}
      {tourStop && (
        <Button
          label="Mark visited"
          icon={Check}
          variant={hasArrived ? 'primary' : 'outline'}
          onPress={() => setVisited(tourStop.poiId, true)}
        />
      )}
    </View>
  );
}
