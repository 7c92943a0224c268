import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ArtworkScreen } from '@/components/ui/ArtworkScreen';
import { Notice } from '@/components/ui/Notice';
import { PageHeading } from '@/components/ui/PageHeading';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { formatEventSchedule } from '@/domain/events';
import { formatTime } from '@/domain/venueTime';
import { useTicketSelection } from '@/hooks/events/useTicketSelection';
import { useNow } from '@/hooks/useNow';
import type { VenueEvent } from '@/types/events';
import { CheckoutActions } from './CheckoutActions';
import { QuantityCard } from './QuantityCard';
import { TicketTypeRow } from './TicketTypeRow';

interface EventDetailProps {
  event: VenueEvent;
  banner: ReactNode;
  onRefresh: () => Promise<unknown>;
}

export function EventDetail({ event, banner, onRefresh }: EventDetailProps): ReactElement {
  const nowMs = useNow();
  const selection = useTicketSelection(event);
  return (
    <ArtworkScreen
      title={event.name}
      imagePath={event.imageUrl}
      onRefresh={onRefresh}
      actions={event.onSale && <CheckoutActions event={event} selection={selection} />}
    >
      <PageHeading title={event.name} subtitle={formatEventSchedule(event, nowMs)} />
      {banner}
      {!event.onSale && <Notice tone="brand" message="Tickets for this event are not on sale." />}
      <View role="radiogroup" aria-label="Ticket type" className="gap-2.5">
        {event.ticketTypes.map((ticketType) => (
          <TicketTypeRow
            key={ticketType.id}
            ticketType={ticketType}
            isOnSale={event.onSale}
            isSelected={event.onSale && ticketType.id === selection.ticketType?.id}
            onPress={() => selection.selectTicketType(ticketType.id)}
          />
        ))}
      </View>
      {event.onSale && <QuantityCard selection={selection} />}
      <SectionHeading title="About the day" />
      <AppText color="secondary">
        {`${event.description} The first race is at ${formatTime(event.startsAt)}.`.trim()}
      </AppText>
    </ArtworkScreen>
  );
}
