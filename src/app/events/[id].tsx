import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EventDetail } from '@/components/events/EventDetail';
import { QueryPlaceholder } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { CardListSkeleton } from '@/components/ui/Skeleton';
import { StaleDataBanner } from '@/components/ui/StaleDataBanner';
import { useEventQuery } from '@/hooks/events/useEventQueries';
import { isNotFoundError } from '@/services/apiError';

export default function EventScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const eventQuery = useEventQuery(id);
  // The cached list can hold an event that staff have removed since.
  if (!eventQuery.data || isNotFoundError(eventQuery.error)) {
    return (
      <Screen title="Event">
        <QueryPlaceholder
          query={eventQuery}
          skeleton={
            <View className="gap-2.5">
              <CardListSkeleton count={1} picture="top" />
              <CardListSkeleton count={3} />
            </View>
          }
        />
      </Screen>
    );
  }
  return (
    <EventDetail
      event={eventQuery.data}
      banner={<StaleDataBanner query={eventQuery} />}
      onRefresh={eventQuery.refetch}
    />
  );
}
