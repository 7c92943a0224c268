import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { TicketGroupList } from '@/components/tickets/TicketGroupList';
import { IncomingTransferCard } from '@/components/transfers/IncomingTransferCard';
import { TransferSection } from '@/components/transfers/TransferSection';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { SignedOutState } from '@/components/ui/SignedOutState';
import { CardListSkeleton } from '@/components/ui/Skeleton';
import { TextLink } from '@/components/ui/TextLink';
import { SECOND_MS } from '@/constants/time';
import { useUser } from '@/hooks/account/useSession';
import { useTicketsQuery } from '@/hooks/tickets/useTicketsQuery';
import { useTransfersQuery } from '@/hooks/transfers/useTransferQueries';

const POLL_INTERVAL_MS = 15 * SECOND_MS;

export default function MyTicketsScreen(): ReactElement {
  const router = useRouter();
  const user = useUser();
  const ticketsQuery = useTicketsQuery(POLL_INTERVAL_MS);
  const transfersQuery = useTransfersQuery(POLL_INTERVAL_MS);
  return (
    <Screen
      isTab
      title="My tickets"
      headerRight={<TextLink label="Browse events" onPress={() => router.push('/events')} />}
      onRefresh={
        user ? () => Promise.all([ticketsQuery.refetch(), transfersQuery.refetch()]) : undefined
      }
    >
      {user ? (
        <QueryBoundary query={ticketsQuery} skeleton={<CardListSkeleton count={2} picture="top" />}>
          {(tickets) => (
            <>
              <IncomingTransferCard />
              <TicketGroupList tickets={tickets} />
              <TransferSection />
            </>
          )}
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
