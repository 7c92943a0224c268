import { useRouter } from 'expo-router';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import type { ReactElement } from 'react';
import { InboxList } from '@/components/notifications/InboxList';
import { IconButton } from '@/components/ui/IconButton';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { SignedOutState } from '@/components/ui/SignedOutState';
import { CardListSkeleton } from '@/components/ui/Skeleton';
import { useUser } from '@/hooks/account/useSession';
import { useInboxQuery } from '@/hooks/notifications/useInbox';
import { useTransfersQuery } from '@/hooks/transfers/useTransferQueries';

export default function InboxScreen(): ReactElement {
  const router = useRouter();
  const user = useUser();
  const inboxQuery = useInboxQuery();
  const transfersQuery = useTransfersQuery();
  return (
    <Screen
      title="Inbox"
      headerRight={
        <IconButton
          icon={ScanQrCode}
          label="Open the scanner"
          onPress={() => router.push('/transfers/scan')}
        />
      }
      onRefresh={
        user ? () => Promise.all([inboxQuery.refetch(), transfersQuery.refetch()]) : undefined
      }
    >
      {user ? (
        <QueryBoundary query={inboxQuery} skeleton={<CardListSkeleton />}>
          {(notifications) => <InboxList notifications={notifications} />}
        </QueryBoundary>
      ) : (
        <SignedOutState
          illustration="inbox"
          title="Sign in to see your inbox"
          message="Tickets sent to you, order updates and replies from staff arrive here."
        />
      )}
    </Screen>
  );
}
