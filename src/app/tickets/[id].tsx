import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { TicketDetail } from '@/components/tickets/TicketDetail';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { SignedOutState } from '@/components/ui/SignedOutState';
import { Skeleton } from '@/components/ui/Skeleton';
import { SECOND_MS } from '@/constants/time';
import { useUser } from '@/hooks/account/useSession';
import { useTicketsQuery } from '@/hooks/tickets/useTicketsQuery';

// Shows "Admitted" soon after the scan. The entry code itself needs no request.
const POLL_INTERVAL_MS = 5 * SECOND_MS;

export default function TicketScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const router = useRouter();
  const user = useUser();
  const ticketsQuery = useTicketsQuery(POLL_INTERVAL_MS);

  const eventId = ticketsQuery.data?.find((ticket) => ticket.id === id)?.event.id;
  const eventTickets = ticketsQuery.data?.filter(({ event }) => event.id === eventId) ?? [];
  if (eventTickets.length > 0) return <TicketDetail tickets={eventTickets} initialTicketId={id} />;

  return (
    <Screen title="Ticket">
      {user ? (
        <QueryBoundary query={ticketsQuery} skeleton={<Skeleton className="h-[480px]" />}>
          {() => (
            <EmptyState
              illustration="ticket"
              title="This ticket isn’t in your account"
              message="It may have been transferred, or belong to another email address."
              action={{ label: 'My tickets', onPress: () => router.dismissTo('/tickets') }}
            />
          )}
        </QueryBoundary>
      ) : (
        <SignedOutState
          illustration="ticket"
          title="Sign in to see this ticket"
          message="Use the email address that bought or received it."
        />
      )}
    </Screen>
  );
}
