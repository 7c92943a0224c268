import type { ReactElement } from 'react';
import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { getMinutesToPost, MAX_COUNTDOWN_MINUTES } from '@/domain/racing/raceTiming';
import { useNow } from '@/hooks/useNow';
import type { RaceSummary } from '@/types/racing';

const STATUS_BADGES: Record<RaceSummary['status'], BadgeProps> = {
  upcoming: { label: 'Upcoming', tone: 'brand' },
  off: { label: 'They’re off', tone: 'warning' },
  official: { label: 'Official', tone: 'success' },
  cancelled: { label: 'Cancelled', tone: 'danger' },
};

export function RaceStatusBadge({ race }: { race: RaceSummary }): ReactElement {
  const minutesToPost = getMinutesToPost(race, useNow());
  if (race.status === 'upcoming' && minutesToPost <= MAX_COUNTDOWN_MINUTES) {
    return <Badge label={`${minutesToPost} min to post`} tone="warning" />;
  }
  return <Badge {...STATUS_BADGES[race.status]} />;
}
