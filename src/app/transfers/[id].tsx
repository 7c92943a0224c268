import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ClosedTransfer, UnavailableTransfer } from '@/components/transfers/ClosedTransfer';
import { IncomingTransfer } from '@/components/transfers/IncomingTransfer';
import { OutgoingTransfer } from '@/components/transfers/OutgoingTransfer';
import { QueryPlaceholder } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { CardListSkeleton } from '@/components/ui/Skeleton';
import { StaleDataBanner } from '@/components/ui/StaleDataBanner';
import { getTransferState } from '@/domain/transfers';
import { useTicketSync } from '@/hooks/transfers/useTransferMutations';
import { useTransferQuery } from '@/hooks/transfers/useTransferQueries';
import { useNow } from '@/hooks/useNow';
import { isNotFoundError } from '@/services/apiError';

export default function TransferScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const nowMs = useNow();
  const transferQuery = useTransferQuery(id);
  const transfer = transferQuery.data;
  useTicketSync(transfer?.state);

  if (isNotFoundError(transferQuery.error)) {
    return <UnavailableTransfer reason="This link doesn’t lead to an open transfer." />;
  }
  if (!transfer) {
    const skeleton = (
      <View className="gap-2.5">
        <CardListSkeleton count={1} picture="top" />
        <CardListSkeleton count={2} />
      </View>
    );
    return (
      <Screen title="Transfer">
        <QueryPlaceholder query={transferQuery} skeleton={skeleton} />
      </Screen>
    );
  }

  const state = getTransferState(transfer, nowMs);
  if (state !== 'pending') return <ClosedTransfer transfer={transfer} state={state} />;
  const PendingTransfer = transfer.viewerRole === 'sender' ? OutgoingTransfer : IncomingTransfer;
  return <PendingTransfer transfer={transfer} banner={<StaleDataBanner query={transferQuery} />} />;
}
