import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import type { Stand } from '@/types/food';

export function StandBadge({ stand }: { stand: Stand }): ReactElement {
  return stand.open ? (
    <Badge label="Open" tone="success" />
  ) : (
    <Badge label="Closed" tone="neutral" />
  );
}
