import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Illustration } from '@/components/ui/Illustration';
import { formatInvitation } from '@/domain/transfers';
import { usePendingTransfers } from '@/hooks/transfers/useTransferQueries';

/** One card for each transfer that waits for the visitor, and nothing when there is none. */
export function IncomingTransferCard(): ReactNode {
  const router = useRouter();
  return usePendingTransfers('recipient').map((transfer) => (
    <Card
      key={transfer.id}
      className="flex-row items-center gap-3 border border-tintBorder px-4 py-3"
      onPress={() => router.push(`/transfers/${transfer.id}`)}
    >
      <Illustration name="ticket" size={40} />
      <View className="flex-1">
        <AppText variant="bodyStrong">{formatInvitation(transfer)}</AppText>
        <AppText variant="label" color="secondary">
          {transfer.event.name}
        </AppText>
      </View>
      <Badge tone="brand" label="View" />
    </Card>
  ));
}
