import type { ReactElement } from 'react';
import { useNavigation } from '@/hooks/map/useNavigation';
import type { RouteTarget } from '@/hooks/map/useRouteTarget';
import { ActiveRoute } from './ActiveRoute';
import { UnavailableRoute } from './UnavailableRoute';

export function RouteGuide({ target }: { target: RouteTarget }): ReactElement {
  const { navigation, completeCurrentStep } = useNavigation(target.destination);
  if (navigation?.result.status !== 'found') {
    return <UnavailableRoute target={target} status={navigation?.result.status} />;
  }
  return (
    <ActiveRoute
      target={target}
      navigation={navigation}
      route={navigation.result.route}
      onCompleteStep={completeCurrentStep}
    />
  );
}
