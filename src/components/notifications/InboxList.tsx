import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { IncomingTransferCard } from '@/components/transfers/IncomingTransferCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { useMarkReadOnLeave } from '@/hooks/notifications/useInbox';
import { usePendingTransfers } from '@/hooks/transfers/useTransferQueries';
import type { InboxNotification } from '@/types/notifications';
import { NotificationCard } from './NotificationCard';
import { NotificationPrompt } from './NotificationPrompt';

export function InboxList({ notifications }: { notifications: InboxNotification[] }): ReactElement {
  const router = useRouter();
  useMarkReadOnLeave(notifications);
  // A pending transfer has its own card, also when it was sent before the account existed.
  const pendingPaths = usePendingTransfers('recipient').map(({ id }) => `/transfers/${id}`);
  const updates = notifications.filter(({ path }) => !pendingPaths.includes(path));

  return (
    <>
      <NotificationPrompt reason="Get these updates as they happen." />
      <IncomingTransferCard />
      {updates.map((notification) => (
        <NotificationCard key={notification.id} notification={notification} />
      ))}
      {updates.length + pendingPaths.length === 0 && (
        <EmptyState
          illustration="inbox"
          title="Nothing here yet"
          message="Tickets sent to you, order updates and replies from staff arrive here."
          action={{
            label: 'Scan a transfer code',
            variant: 'outline',
            onPress: () => router.push('/transfers/scan'),
          }}
        />
      )}
    </>
  );
}
