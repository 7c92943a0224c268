import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Illustration } from '@/components/ui/Illustration';
import { colors } from '@/constants/tokens';
import { joinFacts } from '@/domain/text';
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
          {joinFacts(transfer.event.name, 'Ready to accept')}
        </AppText>
      </View>
      <ChevronRight size={18} color={colors.tertiary} />
    </Card>
  ));
}
