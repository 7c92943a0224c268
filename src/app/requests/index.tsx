import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { RequestList } from '@/components/requests/RequestList';
import { RequestsSignedOutState } from '@/components/requests/RequestsSignedOutState';
import { Button } from '@/components/ui/Button';
import { NextPageButton } from '@/components/ui/NextPageButton';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { CardListSkeleton } from '@/components/ui/Skeleton';
import { useUser } from '@/hooks/account/useSession';
import { useRequests } from '@/hooks/requests/useRequests';

export default function MyRequestsScreen(): ReactElement {
  const router = useRouter();
  const user = useUser();
  const query = useRequests();
  // The empty state has its own button. Reporting also works while the list cannot load.
  const hasReportAction = user && query.data?.length !== 0;
  return (
    <Screen
      title="My requests"
      onRefresh={user ? query.refetch : undefined}
      actions={
        hasReportAction && (
          <Button label="Report an issue" onPress={() => router.push('/requests/new')} />
        )
      }
    >
      {user ? (
        <QueryBoundary query={query} skeleton={<CardListSkeleton count={3} picture="left" />}>
          {(entries) => (
            <>
              <RequestList entries={entries} />
              <NextPageButton label="Show older requests" query={query} />
            </>
          )}
        </QueryBoundary>
      ) : (
        <RequestsSignedOutState />
      )}
    </Screen>
  );
}
