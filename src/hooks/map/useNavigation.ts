import { useEffect, useEffectEvent, useState } from 'react';
import {
  advanceNavigation,
  completeStep,
  getReachedPoint,
  type Navigation,
} from '@/domain/map/navigation';
import type { Destination } from '@/domain/routing';
import { useIsScreenVisible } from '@/hooks/useAppStatus';
import { useAdapters } from '@/hooks/useDependencies';
import { useCurrentLevel, usePosition } from './usePosition';
import { useRoutingGraph } from './useRoutingGraph';
import { usePickOrigin, useWalkingOrigin } from './useWalkingOrigin';

interface NavigationControls {
  /** Null until there is a start point. */
  navigation: Navigation | null;
  completeCurrentStep: () => void;
}

/** Plans a route to `destination`, which must be memoized, and follows the visitor along it. */
export function useNavigation(destination: Destination): NavigationControls {
  const { display } = useAdapters();
  const isVisible = useIsScreenVisible();
  const graph = useRoutingGraph();
  const { position } = usePosition();
  const { confirmLevel } = useCurrentLevel();
  const { knownOrigin } = useWalkingOrigin();
  const pickOrigin = usePickOrigin();
  const [storedNavigation, setNavigation] = useState<Navigation | null>(null);

  const navigation = advanceNavigation(storedNavigation, {
    graph,
    destination,
    origin: knownOrigin,
    position,
  });
  if (navigation !== storedNavigation) setNavigation(navigation);

  const isGuiding = isVisible && navigation?.result.status === 'found';
  useEffect(() => (isGuiding ? display.keepAwake('route') : undefined), [display, isGuiding]);

  // Without a position, the next walk starts where this one ended.
  const keepReachedPoint = useEffectEvent(() => {
    if (navigation?.origin.source === 'picked' && navigation.progress.metersFromStart > 0) {
      pickOrigin({ ...getReachedPoint(navigation), level: navigation.level });
    }
  });
  useEffect(() => () => keepReachedPoint(), []);

  return {
    navigation,
    completeCurrentStep: () => {
      if (!navigation) return;
      const nextNavigation = completeStep(navigation);
      setNavigation(nextNavigation);
      confirmLevel(nextNavigation.level);
    },
  };
}
