import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { TicketGroupList } from '@/components/tickets/TicketGroupList';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { SignedOutState } from '@/components/ui/SignedOutState';
import { CardListSkeleton } from '@/components/ui/Skeleton';
import { TextLink } from '@/components/ui/TextLink';
import { SECOND_MS } from '@/constants/time';
import { useUser } from '@/hooks/account/useSession';
import { useTicketsQuery } from '@/hooks/tickets/useTicketsQuery';

const POLL_INTERVAL_MS = 15 * SECOND_MS;

export default function MyTicketsScreen(): ReactElement {
  const router = useRouter();
  const user = useUser();
  const ticketsQuery = useTicketsQuery(POLL_INTERVAL_MS);
  return (
    <Screen
      isTab
      title="My tickets"
      headerRight={<TextLink label="Browse events" onPress={() => router.push('/events')} />}
      onRefresh={user ? ticketsQuery.refetch : undefined}
    >
      {user ? (
        <QueryBoundary query={ticketsQuery} skeleton={<CardListSkeleton count={2} picture="top" />}>
          {(tickets) => <TicketGroupList tickets={tickets} />}
        </QueryBoundary>
      ) : (
        <SignedOutState
          illustration="ticket"
          title="Your tickets live here"
          message="Sign in to buy tickets, send them to friends and get through the gate with no signal."
        />
      )}
    </Screen>
  );
}
