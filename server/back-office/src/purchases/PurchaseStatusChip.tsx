import type { ReactElement } from 'react';
import type { Schemas } from '../api/types';
import { StatusChip } from '../components/StatusChip';
import type { Tone } from '../theme/tokens';

type Purchase = Schemas['StaffPurchaseSummary'];

export const PURCHASE_STATES: Record<Purchase['state'], { label: string; tone: Tone }> = {
  pending: { label: 'In checkout', tone: 'warning' },
  paid: { label: 'Paid', tone: 'success' },
  failed: { label: 'Not paid', tone: 'neutral' },
  refunded: { label: 'Refunded', tone: 'brand' },
};

export function PurchaseStatusChip({ purchase }: { purchase: Purchase }): ReactElement {
  if (purchase.state === 'refunded' && !purchase.isSettled)
    return <StatusChip label="Refund on its way" tone="warning" />;
  return <StatusChip {...PURCHASE_STATES[purchase.state]} />;
}
