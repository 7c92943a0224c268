import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Divider, RuledRows } from '@/components/ui/RowGroup';
import { focusOnPoints } from '@/domain/map/focus';
import type { Navigation } from '@/domain/map/navigation';
import { getOriginMarkers } from '@/domain/map/origin';
import { getRemainingPoints } from '@/domain/map/routeLines';
import { getGuidance, getPointAlongRoute, isAccuracyPoor, type Route } from '@/domain/routing';
import { useMapScene } from '@/hooks/map/useMapScene';
import { usePosition } from '@/hooks/map/usePosition';
import type { RouteTarget } from '@/hooks/map/useRouteTarget';
import { AccessibleOnlyRow } from './AccessibleOnlyRow';
import { AccuracyWarning } from './AccuracyWarning';
import { CurrentLevelButton } from './CurrentLevelButton';
import { MapLayout } from './MapLayout';
import { RouteStepRow } from './RouteStepRow';
import { RouteSummary } from './RouteSummary';
import { StartPointRow } from './StartPointRow';
import { TurnBanner } from './TurnBanner';

interface ActiveRouteProps {
  target: RouteTarget;
  navigation: Navigation;
  route: Route;
  onCompleteStep: () => void;
}

export function ActiveRoute({
  target,
  navigation,
  route,
  onCompleteStep,
}: ActiveRouteProps): ReactElement {
  const router = useRouter();
  const { position } = usePosition();
  const { origin, progress, level } = navigation;
  const guidance = getGuidance(route, progress);
  const isPicked = origin.source !== 'position';
  const remainingPoints = getRemainingPoints(route, progress.metersFromStart);
  const currentPoint = isPicked
    ? { ...origin, ...getPointAlongRoute(route, progress.metersFromStart) }
    : origin;
  const scene = useMapScene({
    level,
    markers: [target.marker, ...getOriginMarkers(currentPoint)],
    routePoints: remainingPoints,
  });
  // Recenter alternates between following the visitor and showing the whole route.
  const [recenterCount, setRecenterCount] = useState(0);
  const isFollowing = recenterCount % 2 === 1;
  const [nextStep, ...laterSteps] = route.steps.slice(guidance.stepIndex + 1);

  return (
    <MapLayout
      scene={scene}
      focus={focusOnPoints(isFollowing ? [currentPoint] : [currentPoint, ...remainingPoints])}
      focusKey={recenterCount}
      onRecenter={() => setRecenterCount(recenterCount + 1)}
      subjectKey={`${target.marker.id} ${guidance.hasArrived}`}
      header={
        <View pointerEvents="box-none" className="gap-1.5 px-3">
          <TurnBanner guidance={guidance} />
          {!isPicked && <AccuracyWarning onPickPoint={() => router.push('/map/pick')} />}
          <View pointerEvents="box-none" className="flex-row">
            <CurrentLevelButton />
          </View>
        </View>
      }
      summary={
        <>
          <RouteSummary
            target={target}
            guidance={guidance}
            isManual={isPicked || !position || isAccuracyPoor(position.accuracyMeters)}
            onCompleteStep={onCompleteStep}
          />
          {!guidance.hasArrived && (
            <>
              <Divider />
              <AccessibleOnlyRow />
              <Divider />
              {nextStep && <RouteStepRow step={nextStep} />}
            </>
          )}
        </>
      }
    >
      {!guidance.hasArrived && (laterSteps.length > 0 || isPicked) && (
        <>
          <Divider />
          <RuledRows>
            {laterSteps.map((step) => (
              <RouteStepRow key={`${step.pointIndex} ${step.maneuver}`} step={step} />
            ))}
            {isPicked && <StartPointRow />}
          </RuledRows>
        </>
      )}
    </MapLayout>
  );
}
