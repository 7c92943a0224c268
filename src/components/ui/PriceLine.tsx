import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatMoney } from '@/domain/money';
import { AppText } from './AppText';

interface PriceLineProps {
  label: string;
  cents: number;
}

export function PriceLine({ label, cents }: PriceLineProps): ReactElement {
  return (
    <View accessible className="flex-row justify-between gap-4">
      <AppText variant="label" color="secondary" isTabular className="flex-1">
        {label}
      </AppText>
      <AppText variant="label" color="secondary" isTabular>
        {formatMoney(cents)}
      </AppText>
    </View>
  );
}
