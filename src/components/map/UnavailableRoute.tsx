import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { BackButton } from '@/components/ui/ScreenHeader';
import { focusOnPoints } from '@/domain/map/focus';
import type { RouteResult } from '@/domain/routing';
import { useMapScene } from '@/hooks/map/useMapScene';
import type { RouteTarget } from '@/hooks/map/useRouteTarget';
import { useOriginSelector } from '@/hooks/map/useWalkingOrigin';
import { AccessibleOnlyRow } from './AccessibleOnlyRow';
import { CurrentLevelButton } from './CurrentLevelButton';
import { MapLayout } from './MapLayout';
import { SheetPrompt } from './SheetPrompt';
import { StartPointPrompt } from './StartPointPrompt';
import { StartPointRow } from './StartPointRow';

interface UnavailableRouteProps {
  target: RouteTarget;
  /** Undefined while there is no start point. */
  status: RouteResult['status'] | undefined;
}

/** Shows the destination, and why there is no route to it. */
export function UnavailableRoute({ target, status }: UnavailableRouteProps): ReactElement {
  const router = useRouter();
  const isPicked = useOriginSelector(({ origin }) => origin?.source === 'picked');
  const { destination, marker, poi } = target;
  const scene = useMapScene({ level: marker.level, markers: [marker] });

  function renderPrompt(): ReactElement {
    if (status !== 'no_step_free_route' && status !== 'no_route')
      return <StartPointPrompt destination={poi} />;
    const isStepFreeMissing = status === 'no_step_free_route';
    return (
      <SheetPrompt
        title={isStepFreeMissing ? 'No step-free route' : 'No route right now'}
        message={`Every way to ${destination.name} ${isStepFreeMissing ? 'that is open has stairs' : 'is closed'}. Staff can help you get there.`}
      >
        {isStepFreeMissing && <AccessibleOnlyRow />}
        {isPicked && <StartPointRow />}
        <Button label="Ask staff for help" onPress={() => router.push('/requests/new')} />
      </SheetPrompt>
    );
  }

  return (
    <MapLayout
      scene={scene}
      focus={focusOnPoints([marker])}
      focusKey={0}
      header={
        <View pointerEvents="box-none" className="flex-row justify-between px-4">
          <BackButton isFloating />
          <CurrentLevelButton />
        </View>
      }
      summary={renderPrompt()}
    />
  );
}
