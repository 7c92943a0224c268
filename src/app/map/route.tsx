import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RouteGuide } from '@/components/map/RouteGuide';
import { EmptyState, type EmptyStateProps } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { type RouteParams, useRouteTarget } from '@/hooks/map/useRouteTarget';
import { useGoBack } from '@/hooks/useGoBack';

function getMissingTargetState(to: RouteParams['to']): EmptyStateProps {
  if (to === 'tour') {
    return {
      illustration: 'trophy',
      title: 'Tour complete',
      message: 'You’ve seen every landmark that’s open. Enjoy the races.',
    };
  }
  if (to === 'car') {
    return {
      illustration: 'car',
      title: 'No car pinned',
      message: 'Pin it when you park, and we’ll walk you back.',
    };
  }
  return {
    illustration: 'compass',
    title: 'We can’t find that place',
    message: 'It isn’t on the track’s current map.',
  };
}

export default function RouteScreen(): ReactElement {
  const params = useLocalSearchParams<RouteParams>();
  const target = useRouteTarget(params);
  const goBack = useGoBack('/map');
  if (target) return <RouteGuide target={target} />;
  return (
    <Screen title={params.to === 'tour' ? 'Tour' : 'Route'}>
      <EmptyState
        {...getMissingTargetState(params.to)}
        action={{ label: 'Done', onPress: goBack }}
      />
    </Screen>
  );
}
