import type { ReactElement } from 'react';
import type { Schemas } from '../api/types';
import { StatusChip } from '../components/StatusChip';

export function EventStatusChip({ event }: { event: Schemas['StaffEvent'] }): ReactElement {
  if (event.hasEnded) return <StatusChip label="Ended" tone="neutral" />;
  if (!event.onSale) return <StatusChip label="Not on sale" tone="neutral" />;
  if (event.capacity === 0) return <StatusChip label="No tickets yet" tone="warning" />;
  if (event.soldCount === event.capacity) return <StatusChip label="Sold out" tone="brand" />;
  return <StatusChip label="On sale" tone="success" />;
}
