import { useRouter } from 'expo-router';
import TicketIcon from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { EventPoster } from '@/components/events/EventPoster';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Divider } from '@/components/ui/RowGroup';
import { useEventsQuery } from '@/hooks/events/useEventQueries';

export function NextEventCard(): ReactElement {
  const router = useRouter();
  const event = useEventsQuery().data?.[0];
  return (
    <Card isFeatured className="">
      {event && (
        <Pressable role="button" onPress={() => router.push(`/events/${event.id}`)}>
          <EventPoster event={event} />
        </Pressable>
      )}
      <Divider />
      <View className="px-4">
        <ListRow icon={TicketIcon} title="My tickets" onPress={() => router.navigate('/tickets')} />
      </View>
    </Card>
  );
}
