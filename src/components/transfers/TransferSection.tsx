import { useRouter } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { formatEmail } from '@/domain/email';
import { formatCount, joinFacts } from '@/domain/text';
import { formatTransferTime } from '@/domain/transfers';
import { usePendingTransfers, useTransfersQuery } from '@/hooks/transfers/useTransferQueries';

/** The end of My tickets: what the visitor has sent, and the way to receive in person. */
export function TransferSection(): ReactElement {
  const router = useRouter();
  const pendingTransfers = usePendingTransfers('sender');
  const acceptedTransfers =
    useTransfersQuery().data?.filter(({ state }) => state === 'accepted') ?? [];
  return (
    <>
      <SectionHeading title="Transfers" />
      <RowGroup>
        {[...pendingTransfers, ...acceptedTransfers].map(
          ({ id, state, event, tickets, toEmail, expiresAt }) => (
            <ListRow
              key={id}
              icon={state === 'pending' ? Clock : CircleCheck}
              title={`${formatCount(tickets.length, 'ticket')} to ${formatEmail(toEmail)}`}
              subtitle={joinFacts(
                event.name,
                state === 'pending'
                  ? `Pending until ${formatTransferTime(expiresAt)}`
                  : 'Transferred',
              )}
              onPress={() => router.push(`/transfers/${id}`)}
            />
          ),
        )}
        <ListRow
          icon={ScanQrCode}
          title="Scan a transfer code"
          subtitle="Accept tickets from a friend’s phone"
          onPress={() => router.push('/transfers/scan')}
        />
      </RowGroup>
    </>
  );
}
