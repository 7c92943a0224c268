import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Illustration } from '@/components/ui/Illustration';
import { WrappingRow } from '@/components/ui/WrappingRow';
import { formatMoney } from '@/domain/money';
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
          <WrappingRow className="w-full">
            <AppText variant="label" color="tertiary">
              {formatDate(createdAt, 'MMM D, YYYY')}
            </AppText>
            <AppText variant="headline" isTabular>
              {formatMoney(totalCents)}
            </AppText>
          </WrappingRow>
          <AppText variant="bodyStrong">{description}</AppText>
          {taxCents > 0 && (
            <AppText variant="label" color="tertiary">
              Includes {formatMoney(taxCents)} tax
            </AppText>
          )}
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
