import type { ReactElement } from 'react';
import { Leaderboard } from '@/components/racing/Leaderboard';
import { RaceListSkeleton } from '@/components/racing/RacingSkeletons';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { useContendersQuery } from '@/hooks/racing/useHorseQueries';
import { useVenueSettingsQuery } from '@/hooks/useVenueSettingsQuery';

export default function ContendersScreen(): ReactElement {
  const contendersQuery = useContendersQuery();
  const flagshipRaceName = useVenueSettingsQuery().data?.flagshipRaceName;
  return (
    <Screen
      title={flagshipRaceName ? `${flagshipRaceName} contenders` : 'Contenders'}
      onRefresh={contendersQuery.refetch}
    >
      <QueryBoundary query={contendersQuery} skeleton={<RaceListSkeleton />}>
        {(horses) => <Leaderboard horses={horses} />}
      </QueryBoundary>
    </Screen>
  );
}
