import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryPlaceholder } from '@/components/ui/QueryBoundary';
import type { RaceCardQuery } from '@/hooks/racing/useRaceQueries';
import { RaceDetailSkeleton } from './RacingSkeletons';

interface MissingRaceProps {
  query: RaceCardQuery;
  title: string;
  message: string;
}

/** Stands in for a race that `query` has not loaded yet, or that its card does not have. */
export function MissingRace({ query, title, message }: MissingRaceProps): ReactElement {
  const router = useRouter();
  // A cached card can be older than the race.
  if (!query.data || (!query.isFetchedAfterMount && query.isFetching) || query.isError) {
    return <QueryPlaceholder query={query} skeleton={<RaceDetailSkeleton />} />;
  }
  return (
    <EmptyState
      illustration="checkeredFlag"
      title={title}
      message={message}
      action={{ label: 'See the races', onPress: () => router.dismissTo('/races') }}
    />
  );
}
