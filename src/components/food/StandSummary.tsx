import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { StatRow } from '@/components/ui/StatRow';
import { getWalkingMinutes } from '@/domain/routing';
import { useReturnEstimator } from '@/hooks/food/useReturnEstimator';
import { useWalks } from '@/hooks/map/useWalks';
import type { Stand } from '@/types/food';
import { ReturnEstimateStrip } from './ReturnEstimateStrip';

export function StandSummary({ stand }: { stand: Stand }): ReactElement {
  const walk = useWalks().get(stand.id);
  const estimate = useReturnEstimator()(stand, walk);
  if (!stand.open) {
    return <Notice tone="warning" message={`${stand.name} is not taking orders right now.`} />;
  }
  const locationStat = walk
    ? { label: 'Walk', value: `${getWalkingMinutes(walk)} min` }
    : { label: 'Level', value: String(stand.level) };
  return (
    <Card className="">
      <StatRow stats={[locationStat, { label: 'Wait', value: `${stand.waitMinutes} min` }]} />
      {estimate && <ReturnEstimateStrip estimate={estimate} />}
    </Card>
  );
}
