import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { TransferForm } from '@/components/transfers/TransferForm';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { SignedOutState } from '@/components/ui/SignedOutState';
import { CardListSkeleton } from '@/components/ui/Skeleton';
import { getTransferRefusal } from '@/domain/transfers';
import { useUser } from '@/hooks/account/useSession';
import { useTicketsQuery } from '@/hooks/tickets/useTicketsQuery';
import { useNow } from '@/hooks/useNow';

export default function TransferTicketScreen(): ReactElement {
  const { ticketId } = useLocalSearchParams<{ ticketId: string }>();
  const router = useRouter();
  const user = useUser();
  const nowMs = useNow();
  const ticketsQuery = useTicketsQuery();

  const tickets = ticketsQuery.data ?? [];
  const ticket = tickets.find(({ id }) => id === ticketId);
  const refusal = ticket && getTransferRefusal(ticket, nowMs);
  if (user && ticket && !refusal) {
    const choices = tickets.filter(
      (each) => each.event.id === ticket.event.id && !getTransferRefusal(each, nowMs),
    );
    return <TransferForm ticket={ticket} choices={choices} senderEmail={user.email} />;
  }

  return (
    <Screen title="Transfer">
      {user ? (
        <QueryBoundary query={ticketsQuery} skeleton={<CardListSkeleton count={3} />}>
          {() => (
            <EmptyState
              illustration="ticket"
              title="This ticket can’t be sent"
              message={refusal ?? 'It isn’t in your account.'}
              action={{ label: 'View my tickets', onPress: () => router.dismissTo('/tickets') }}
            />
          )}
        </QueryBoundary>
      ) : (
        <SignedOutState
          illustration="ticket"
          title="Sign in to transfer tickets"
          message="Send them to family and friends by email."
        />
      )}
    </Screen>
  );
}
