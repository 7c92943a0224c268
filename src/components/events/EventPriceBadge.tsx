import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { getLowestPriceCents } from '@/domain/events';
import { formatShortMoney } from '@/domain/money';
import type { VenueEvent } from '@/types/events';

export function EventPriceBadge({ event }: { event: VenueEvent }): ReactElement {
  if (!event.onSale || event.ticketTypes.length === 0) {
    return <Badge tone="neutral" label="Not on sale" />;
  }
  const priceCents = getLowestPriceCents(event);
  if (priceCents === undefined) return <Badge tone="danger" label="Sold out" />;
  return <Badge tone="brand" label={`From ${formatShortMoney(priceCents)}`} />;
}
