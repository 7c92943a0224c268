import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Illustration } from '@/components/ui/Illustration';
import { formatMoney } from '@/domain/money';
import { joinFacts } from '@/domain/text';
import { formatDate } from '@/domain/venueTime';
import type { Purchase } from '@/types/api';

export function PurchaseCard({ purchase }: { purchase: Purchase }): ReactElement {
  const { kind, description, createdAt, totalCents, taxCents, state, refundReason } = purchase;
  return (
    <Card>
      <View accessible className="flex-row gap-3">
        <View className="h-11 w-11 items-center justify-center rounded-input bg-tint">
          <Illustration name={kind === 'food' ? 'hotDog' : 'ticket'} size={30} />
        </View>
        <View className="flex-1 items-start gap-1">
          <View className="w-full flex-row gap-3">
            <AppText variant="bodyStrong" className="flex-1">
              {description}
            </AppText>
            <AppText variant="bodyStrong" isTabular>
              {formatMoney(totalCents)}
            </AppText>
          </View>
          <AppText variant="label" color="tertiary">
            {joinFacts(
              formatDate(createdAt, 'MMM D, YYYY'),
              taxCents > 0 && `Includes ${formatMoney(taxCents)} tax`,
            )}
          </AppText>
          {state === 'refunded' && <Badge tone="warning" label="Refunded" />}
          {refundReason ? (
            <AppText variant="label" color="secondary">
              {refundReason}
            </AppText>
          ) : null}
        </View>
      </View>
    </Card>
  );
}
