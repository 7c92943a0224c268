import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EventPoster } from '@/components/events/EventPoster';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { Divider, RowGroup, RuledRows } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { formatCount, joinFacts } from '@/domain/text';
import { type EventTickets, formatSeat, formatSection, groupTickets } from '@/domain/tickets';
import { formatDate } from '@/domain/venueTime';
import { useNow } from '@/hooks/useNow';
import type { Ticket } from '@/types/tickets';
import { TicketStatusBadge } from './TicketStatusBadge';

export function TicketGroupList({ tickets }: { tickets: Ticket[] }): ReactElement {
  const router = useRouter();
  const { upcoming, past } = groupTickets(tickets, useNow());
  return (
    <>
      {upcoming.length === 0 && (
        <EmptyState
          illustration="ticket"
          title={past.length === 0 ? 'No tickets yet – browse events' : 'No upcoming tickets'}
          message="Tickets you buy or receive appear here, ready for the gate."
          action={{ label: 'Find a race day', onPress: () => router.push('/events') }}
        />
      )}
      {upcoming.map((group) => (
        <UpcomingEventCard key={group.event.id} {...group} />
      ))}
      {past.length > 0 && (
        <>
          <SectionHeading title="Past" />
          <RowGroup>
            {past.map((group) => (
              <PastEventRow key={group.event.id} {...group} />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}

function UpcomingEventCard({ event, tickets }: EventTickets): ReactElement {
  const router = useRouter();
  return (
    <Card isFeatured className="mb-1">
      <EventPoster event={event} />
      <Divider />
      <View className="px-4">
        <RuledRows>
          {tickets.map((ticket) => (
            <ListRow
              key={ticket.id}
              title={formatSection(ticket.section)}
              subtitle={formatSeat(ticket)}
              trailing={<TicketStatusBadge ticket={ticket} />}
              onPress={() => router.push(`/tickets/${ticket.id}`)}
            />
          ))}
        </RuledRows>
      </View>
    </Card>
  );
}

function PastEventRow({ event, tickets }: EventTickets): ReactElement {
  const router = useRouter();
  return (
    <ListRow
      leading={
        <RemoteImage path={event.imageUrl} style={{ width: 64, height: 46, borderRadius: 10 }} />
      }
      title={event.name}
      subtitle={joinFacts(
        formatDate(event.startsAt, 'MMM D, YYYY'),
        formatCount(tickets.length, 'ticket'),
      )}
      onPress={() => router.push(`/tickets/${tickets[0]?.id}`)}
    />
  );
}
