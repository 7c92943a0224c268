import { useRouter } from 'expo-router';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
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
  const pickedMeters = isPicked ? progress.metersFromStart : null;
  const pickedPoint = useMemo(
    () => (pickedMeters === null ? null : getPointAlongRoute(route, pickedMeters)),
    [pickedMeters, route],
  );
  const markers = useMemo(
    () => [target.marker, ...getOriginMarkers(pickedPoint)],
    [pickedPoint, target.marker],
  );
  const routePoints = getRemainingPoints(route, progress.metersFromStart);
  // The camera fits this instead of routePoints, because each new zoom redraws the whole map.
  const legStartIndex = route.steps[guidance.stepIndex - 1]?.pointIndex ?? 0;
  const routeLeg = useMemo(() => route.points.slice(legStartIndex), [legStartIndex, route]);
  const scene = useMapScene({
    level,
    markers,
    routePoints,
    routeLeg: guidance.hasArrived ? undefined : routeLeg,
  });
  // Recenter alternates between following the visitor and showing the whole route.
  const [recenterCount, setRecenterCount] = useState(0);
  const recenter = useCallback(() => setRecenterCount((count) => count + 1), []);
  const isFollowing = recenterCount % 2 === 1;
  const [nextStep, ...laterSteps] = route.steps.slice(guidance.stepIndex + 1);

  function renderPreview(): ReactElement | undefined {
    if (guidance.hasArrived) {
      return (
        target.tourStop && (
          <AppText color="secondary" className="pb-3.5">
            {target.tourStop.story}
          </AppText>
        )
      );
    }
    return (
      <>
        <Divider />
        <RuledRows>
          <AccessibleOnlyRow />
          {nextStep && <RouteStepRow step={nextStep} />}
        </RuledRows>
      </>
    );
  }

  return (
    <MapLayout
      scene={scene}
      focus={focusOnPoints(isFollowing ? [pickedPoint ?? origin] : routeLeg)}
      focusKey={recenterCount}
      onRecenter={recenter}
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
        <RouteSummary
          target={target}
          guidance={guidance}
          isManual={isPicked || !position || isAccuracyPoor(position.accuracyMeters)}
          onCompleteStep={onCompleteStep}
        />
      }
      preview={renderPreview()}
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
