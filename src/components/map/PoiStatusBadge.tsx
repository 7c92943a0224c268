import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import type { PoiWithStatus } from '@/domain/map/pois';

export function PoiStatusBadge({ poi }: { poi: PoiWithStatus }): ReactElement {
  if (!poi.open) return <Badge label="Closed" tone="neutral" />;
  return poi.full ? <Badge label="Full" tone="danger" /> : <Badge label="Open" tone="success" />;
}
