import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import type { VenueEvent } from '@/types/events';
import { EventPoster } from './EventPoster';
import { EventPriceBadge } from './EventPriceBadge';

export function EventList({ events }: { events: VenueEvent[] }): ReactNode {
  const router = useRouter();
  if (events.length === 0) {
    return (
      <EmptyState
        illustration="calendar"
        title="No events scheduled"
        message="The next race days appear here as soon as they are announced."
        action={{ label: 'Read the news', onPress: () => router.dismissTo('/news') }}
      />
    );
  }
  return events.map((event) => (
    <Card
      key={event.id}
      isFeatured
      className="mb-1"
      onPress={() => router.push(`/events/${event.id}`)}
    >
      <EventPoster event={event} trailing={<EventPriceBadge event={event} />} />
    </Card>
  ));
}
