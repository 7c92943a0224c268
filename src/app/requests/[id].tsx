import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { QueuedRequestActions } from '@/components/requests/QueuedRequestActions';
import { RequestDetail } from '@/components/requests/RequestDetail';
import { RequestsSignedOutState } from '@/components/requests/RequestsSignedOutState';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { CardListSkeleton } from '@/components/ui/Skeleton';
import { useUser } from '@/hooks/account/useSession';
import { useRequest } from '@/hooks/requests/useRequests';

export default function RequestScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const user = useUser();
  const query = useRequest(id);
  const queuedRequest = query.data?.queued;
  return (
    <Screen
      title="Request"
      onRefresh={user ? query.refetch : undefined}
      actions={queuedRequest && <QueuedRequestActions request={queuedRequest} />}
    >
      {user ? (
        <QueryBoundary query={query} skeleton={<CardListSkeleton count={2} picture="left" />}>
          {(entry) => (entry ? <RequestDetail entry={entry} /> : <MissingRequestState />)}
        </QueryBoundary>
      ) : (
        <RequestsSignedOutState />
      )}
    </Screen>
  );
}

function MissingRequestState(): ReactElement {
  const router = useRouter();
  return (
    <EmptyState
      illustration="magnifyingGlass"
      title="We can’t find that request"
      message="It may belong to another account."
      action={{ label: 'My requests', onPress: () => router.dismissTo('/requests') }}
    />
  );
}
