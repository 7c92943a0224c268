import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { PriceLine } from '@/components/ui/PriceLine';
import { Divider } from '@/components/ui/RowGroup';
import { formatMoney } from '@/domain/money';

interface PriceSummaryProps {
  /** The price lines above the tax. */
  children: ReactNode;
  taxCents: number;
  totalCents: number;
}

export function PriceSummary({ children, taxCents, totalCents }: PriceSummaryProps): ReactElement {
  return (
    <Card className="gap-2 p-4">
      {children}
      <PriceLine label="Tax" cents={taxCents} />
      <Divider />
      <View accessible className="flex-row justify-between gap-4">
        <AppText variant="headline">Total</AppText>
        <AppText variant="headline" isTabular>
          {formatMoney(totalCents)}
        </AppText>
      </View>
    </Card>
  );
}
